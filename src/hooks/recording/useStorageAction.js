import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

/** Returns the Banner action that opens the list of stored audio. */
export function useStorageAction() {
  const { t } = useTranslation();
  const router = useRouter();
  return { label: t('recording.freeUpSpace'), onPress: () => router.push('/settings/storage') };
}
