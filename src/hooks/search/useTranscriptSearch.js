import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { createTranscriptScan } from '../../services/search/createTranscriptScan.js';
import { useRecords } from '../useRecords.js';
import { useServices } from '../useServices.js';

const DEBOUNCE_MS = 250;

/**
 * Scans the transcripts on this phone once `terms` stop changing. Returns the scan's `matches`,
 * `status` and `scanNextPage`, and `missingCount`, the transcripts that are only on the server.
 */
export function useTranscriptSearch(terms) {
  const { records, transcripts, clock, logger } = useServices();
  const sessions = useRecords('sessions') ?? [];
  const sessionIds = useStore(transcripts.store, (state) => state.cachedIds);
  const scan = useMemo(
    () => createTranscriptScan({ records, transcripts, clock, logger, sessionIds, terms }),
    [records, transcripts, clock, logger, sessionIds, terms],
  );
  useEffect(() => {
    if (terms.length === 0) return;
    const timer = setTimeout(scan.scanNextPage, DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      scan.cancel();
    };
  }, [scan, terms]);

  const missingSessions = sessions.filter(
    ({ id, status }) => status === 'ready' && !sessionIds.includes(id),
  );
  return {
    ...useStore(scan.store),
    scanNextPage: scan.scanNextPage,
    missingCount: missingSessions.length,
  };
}
