import { useStore } from 'zustand';
import { getSessionProgress } from '../../services/sessions/sessionProgress.js';
import { useIsOnline } from '../useIsOnline.js';
import { useProfile } from '../useProfile.js';
import { useServices } from '../useServices.js';

/** Returns the live result of `getSessionProgress` for `session`. */
export function useSessionProgress(session) {
  const { account, localRecordings, uploads } = useServices();
  return getSessionProgress({
    session,
    recording: useStore(localRecordings.store, () => localRecordings.get(session.id)),
    upload: useStore(uploads.store, () => uploads.getState(session.id)),
    profile: useProfile(),
    isOnline: useIsOnline(),
    isSignInRequired: useStore(account.store, (state) => state.isSignInRequired),
  });
}
