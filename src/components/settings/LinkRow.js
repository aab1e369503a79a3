import { useRouter } from 'expo-router';
import { ListRow } from '../ui/index.js';

/** A ListRow that opens the route `href`. */
export function LinkRow({ href, ...props }) {
  const router = useRouter();
  return <ListRow onPress={() => router.push(href)} {...props} />;
}
