import { INITIAL_UPLOAD_STATE } from './openUploadStates.js';

const ANALYSIS_COLLECTIONS = ['keyMoments', 'topics', 'topicMentions', 'homework', 'prompts'];

/** Returns `saveResult(task, result)`, which stores what `sendTask` resolved to. */
export function createResultSaver({ uploadStates, records, sync, transcripts, getProfile }) {
  async function saveUpload({ sessionId, chunkIndex }) {
    await uploadStates.addIndex(sessionId, 'uploadedIndexes', chunkIndex);
    if (getProfile().plan !== 'plus') await sync.pull(['profile']);
  }

  async function saveRefusal({ sessionId, profileRevision }) {
    await uploadStates.update(sessionId, { refusedProfileRevision: profileRevision });
    await sync.pull(['profile']);
  }

  const saversByState = {
    // Edits such as a rename have waited in the outbox for the session to exist.
    created: () => void sync.pushNow(),
    uploaded: saveUpload,
    rejected: (task) => uploadStates.addIndex(task.sessionId, 'rejectedIndexes', task.chunkIndex),
    refused: saveRefusal,
    transcribed: (task) =>
      uploadStates.addIndex(task.sessionId, 'transcribedIndexes', task.chunkIndex),
    failed: (task) => uploadStates.addIndex(task.sessionId, 'exhaustedIndexes', task.chunkIndex),
    audioMissing: (task) =>
      uploadStates.removeIndex(task.sessionId, 'uploadedIndexes', task.chunkIndex),
    deleted: (task) => records.purge('sessions', [task.sessionId]),
  };

  /** The results are pulled first, so a session never shows as ready without them. */
  async function saveReadySession(session) {
    await sync.pull(ANALYSIS_COLLECTIONS);
    await records.applyServerRecords('sessions', [session]);
    await uploadStates.update(session.id, { ...INITIAL_UPLOAD_STATE, isComplete: true });
    transcripts.schedulePrefetch();
  }

  return async function saveResult(task, { state, session }) {
    if (session?.status === 'ready') return saveReadySession(session);
    if (session) await records.applyServerRecords('sessions', [session]);
    await saversByState[state]?.(task);
  };
}
