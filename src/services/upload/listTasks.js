/**
 * One server request. `chunkIndex` is null unless `kind` is `upload` or `transcribe`.
 *
 * @typedef {object} Task
 * @property {'create' | 'upload' | 'transcribe' | 'finish' | 'analyze'} kind
 * @property {string} sessionId
 * @property {?number} chunkIndex
 */

const ADMISSION_KINDS = ['create', 'upload'];

/** A 402 stands until a later profile says Plus, so an outdated Plus profile causes no loop. */
export function isRefusedForAllowance({ refusedProfileRevision }, profile) {
  if (refusedProfileRevision === null) return false;
  return profile?.plan !== 'plus' || profile.revision === refusedProfileRevision;
}

function getChunkTaskKind({ session, upload }, chunkIndex) {
  const isIn = (indexes) => indexes.includes(chunkIndex);
  if (isIn(upload.transcribedIndexes) || isIn(session.skippedChunkIndexes)) return null;
  if (!isIn(upload.uploadedIndexes)) return isIn(upload.rejectedIndexes) ? null : 'upload';
  // A retry from another phone also ends the failure, so the session's status decides.
  return session.status === 'failed' && isIn(upload.exhaustedIndexes) ? null : 'transcribe';
}

function listSessionTasks(job) {
  const { recording, session } = job;
  const createTask = (kind, chunkIndex = null) => ({ kind, sessionId: recording.id, chunkIndex });
  const isOnServer = session?.revision > 0;
  if (!isOnServer) return [createTask('create')];
  if (['analyzing', 'ready'].includes(session.status)) return [createTask('analyze')];

  const chunkTasks = Array.from({ length: recording.chunkCount }, (_, chunkIndex) =>
    createTask(getChunkTaskKind(job, chunkIndex), chunkIndex),
  ).filter((task) => task.kind !== null);
  const shouldFinish = recording.isFinished && session.chunkCount === null;
  return shouldFinish ? [...chunkTasks, createTask('finish')] : chunkTasks;
}

/**
 * Returns the requests that can be made now, most urgent first. `jobs` are the incomplete
 * recordings as `{ recording, session, upload }`, oldest first.
 *
 * The server spends the free allowance in arrival order, so on the free plan a recording is sent
 * only after all audio of the older ones.
 */
export function listTasks({ jobs, profile }) {
  const tasks = [];
  for (const job of jobs) {
    const isBehindOlder =
      profile.plan !== 'plus' && tasks.some((task) => ADMISSION_KINDS.includes(task.kind));
    const canSendAudio = !isBehindOlder && !isRefusedForAllowance(job.upload, profile);
    tasks.push(
      ...listSessionTasks(job).filter(
        (task) => canSendAudio || !ADMISSION_KINDS.includes(task.kind),
      ),
    );
  }
  return tasks;
}
