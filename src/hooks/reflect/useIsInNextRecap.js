import { findCurrentOccurrence } from 'afterword-functions/domain/appointments';
import { getRecapPeriod } from 'afterword-functions/domain/recap';
import { useMemo } from 'react';
import { useNow } from '../useNow.js';
import { useTimeZone } from '../useProfile.js';
import { useRecords } from '../useRecords.js';

/** Returns whether a "Bring this up" mark still applies. It expires with the next appointment. */
export function useIsInNextRecap(bringUpAt) {
  const appointments = useRecords('appointments');
  const now = useNow();
  const timeZone = useTimeZone();
  return useMemo(() => {
    if (bringUpAt === null || appointments === undefined) return false;
    const occurrence = findCurrentOccurrence({ appointments, now, timeZone });
    if (occurrence === null) return true;
    return bringUpAt >= getRecapPeriod({ appointments, occurrence, timeZone }).startAt;
  }, [bringUpAt, appointments, now, timeZone]);
}
