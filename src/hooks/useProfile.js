import { useSyncExternalStore } from 'react';
import { useServices } from './useServices.js';

function subscribeToNothing() {
  return () => {};
}

/** Returns the user's profile, or null when signed out or before it has reached this phone. */
export function useProfile() {
  const { records, getProfile } = useServices();
  return useSyncExternalStore(
    records?.getStore('profile').subscribe ?? subscribeToNothing,
    () => getProfile?.() ?? null,
  );
}

/** Returns the zone in which the user's days begin and end. */
export function useTimeZone() {
  const { locale } = useServices();
  return useProfile()?.timeZone ?? locale.getTimeZone();
}
