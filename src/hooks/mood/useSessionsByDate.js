import { getInstant, getLocalDate } from 'afterword-functions/domain/localDates';
import { useMemo } from 'react';
import { addMonths } from '../../services/mood/moodHistory.js';
import { useTimeZone } from '../useProfile.js';
import { useRecords } from '../useRecords.js';

/** Returns a map from each day of `month` (`YYYY-MM`) that has sessions to those sessions. */
export function useSessionsByDate(month) {
  const sessions = useRecords('sessions');
  const timeZone = useTimeZone();
  return useMemo(() => {
    const [startAt, endAt] = [month, addMonths(month, 1)].map((value) =>
      getInstant({ localDate: `${value}-01`, timeZone }).toISOString(),
    );
    const sessionsByDate = new Map();
    for (const session of sessions ?? []) {
      if (session.recordedAt < startAt || session.recordedAt >= endAt) continue;
      const localDate = getLocalDate(session.recordedAt, timeZone);
      sessionsByDate.set(localDate, [...(sessionsByDate.get(localDate) ?? []), session]);
    }
    return sessionsByDate;
  }, [sessions, month, timeZone]);
}
