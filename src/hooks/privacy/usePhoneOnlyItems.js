import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useRecords } from '../useRecords.js';
import { useServices } from '../useServices.js';

/** Returns what a sign-out would erase for good, as `[{ kind, count }]`, or undefined at first. */
export function usePhoneOnlyItems() {
  const { outbox, drafts, localRecordings, logger } = useServices();
  const changeCount = useStore(outbox.store, (state) => state.entries.length);
  const draftCount = useStore(drafts.store, (state) => state.drafts?.length);
  const recordings = useStore(localRecordings.store, (state) => state.recordings);
  const sessions = useRecords('sessions');
  useEffect(() => {
    drafts.getAll().catch(logger.error);
  }, [drafts, logger]);
  if (sessions === undefined || draftCount === undefined) return undefined;

  const readyIds = new Set(sessions.filter(({ status }) => status === 'ready').map(({ id }) => id));
  const finishedRecordings = recordings.filter(({ isFinished }) => isFinished);
  const processedCount = finishedRecordings.filter(({ id }) => readyIds.has(id)).length;
  return [
    { kind: 'openRecording', count: recordings.length - finishedRecordings.length },
    { kind: 'unprocessedRecordings', count: finishedRecordings.length - processedCount },
    { kind: 'changes', count: changeCount },
    { kind: 'drafts', count: draftCount },
    { kind: 'processedRecordings', count: processedCount },
  ].filter(({ count }) => count > 0);
}
