import { useRefresh } from '../useRefresh.js';
import { useServices } from '../useServices.js';

/** Like `useRefresh`, and also ends the upload queue's backoff. */
export function useSessionRefresh() {
  const { uploads } = useServices();
  const { onRefresh, isRefreshing } = useRefresh();
  return {
    isRefreshing,
    onRefresh() {
      uploads.resume();
      return onRefresh();
    },
  };
}
