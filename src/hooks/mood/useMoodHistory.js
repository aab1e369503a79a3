import { countFaces } from 'afterword-functions/domain/moodTrend';
import { sortNewestFirst } from 'afterword-functions/domain/sorting';
import { useMemo, useState } from 'react';
import { getDefaultPeriod, selectPeriodEntries } from '../../services/mood/moodHistory.js';
import { useToday } from '../useNow.js';

/** The list shows the calendar's month, or while a face is selected, that face over the period. */
export function useMoodHistory(entries) {
  const today = useToday();
  const [period, setPeriod] = useState(() => getDefaultPeriod({ entries, today }));
  const [chosenMonth, setMonth] = useState(null);
  const month = chosenMonth ?? today.slice(0, 7);
  const [pressedFace, setPressedFace] = useState(null);

  const periodEntries = useMemo(
    () => selectPeriodEntries({ entries, period, today }),
    [entries, period, today],
  );
  const faceCounts = useMemo(() => countFaces(periodEntries), [periodEntries]);
  const hasPressedFace = faceCounts.some(({ face, count }) => face === pressedFace && count > 0);
  const selectedFace = hasPressedFace ? pressedFace : null;

  const monthEntries = useMemo(
    () =>
      sortNewestFirst(
        entries.filter((entry) => entry.localDate.startsWith(month)),
        'at',
      ),
    [entries, month],
  );
  const listEntries = useMemo(() => {
    if (selectedFace === null) return monthEntries;
    return sortNewestFirst(
      periodEntries.filter((entry) => entry.face === selectedFace),
      'at',
    );
  }, [monthEntries, periodEntries, selectedFace]);

  return {
    period,
    setPeriod,
    periodEntries,
    faceCounts,
    selectedFace,
    toggleFace: (face) => setPressedFace(face === selectedFace ? null : face),
    month,
    setMonth,
    monthEntries,
    listEntries,
  };
}
