import { useAction } from './useAction.js';
import { useServices } from './useServices.js';

/** Returns the `refresh` prop of Screen and ListScreen: pulling down syncs the journal. */
export function useRefresh() {
  const { sync } = useServices();
  const [onRefresh, isRefreshing] = useAction(sync.syncNow);
  return { onRefresh, isRefreshing };
}
