import { sortNewestFirst } from 'afterword-functions/domain/sorting';
import { useStore } from 'zustand';
import { useRecords } from '../../hooks/useRecords.js';
import { useServices } from '../../hooks/useServices.js';
import { SessionRow } from './SessionRow.js';

/** The newest recording of this phone that has stopped and is not ready yet, if there is one. */
export function ProcessingSessionCard() {
  const { localRecordings } = useServices();
  const recordings = useStore(localRecordings.store, (state) => state.recordings);
  const finishedIds = new Set(recordings.filter((row) => row.isFinished).map((row) => row.id));
  const [session] = sortNewestFirst(
    (useRecords('sessions') ?? []).filter(
      ({ id, status }) => status !== 'ready' && finishedIds.has(id),
    ),
    'recordedAt',
  );
  return session ? <SessionRow session={session} /> : null;
}
