import { findCurrentOccurrence } from 'afterword-functions/domain/appointments';
import { useMemo } from 'react';
import { useNow } from '../useNow.js';
import { useTimeZone } from '../useProfile.js';
import { useRecords } from '../useRecords.js';

/** Returns the ongoing or next occurrence, undefined while it loads, or null without one. */
export function useCurrentOccurrence() {
  const appointments = useRecords('appointments');
  const now = useNow();
  const timeZone = useTimeZone();
  return useMemo(
    () => appointments && findCurrentOccurrence({ appointments, now, timeZone }),
    [appointments, now, timeZone],
  );
}
