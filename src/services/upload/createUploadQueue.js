import { CHUNK_DURATION_SEC } from 'afterword-functions/domain/limits';
import pLimit from 'p-limit';
import { RequestError } from '../../utils/RequestError.js';
import { createResultSaver } from './createResultSaver.js';
import { createTaskScheduler } from './createTaskScheduler.js';
import { createTaskSender } from './createTaskSender.js';
import { listTasks } from './listTasks.js';
import { openUploadStates } from './openUploadStates.js';

const WAITING_STATES = ['inProgress', 'attemptFailed'];

/**
 * Takes each recording on this phone to `ready`, starting while it is still being recorded. The
 * next requests are derived from stored state, so a restart resumes where the queue stopped.
 *
 * `store` holds `statesById`, an UploadState for each session that has one.
 */
export async function createUploadQueue(dependencies) {
  const { api, records, localRecordings, localStore, getProfile } = dependencies;
  const { network, appState, accountStore, logger } = dependencies;
  const uploadStates = await openUploadStates(localStore);
  const sendTask = createTaskSender(dependencies);
  const saveResult = createResultSaver({ ...dependencies, uploadStates });
  const scheduler = createTaskScheduler({ listTasks: listRunnableTasks, runTask, onError });
  const runExclusively = pLimit(1);
  let unsubscribers = [];
  let isStopped = false;

  function listIncompleteRecordings() {
    return localRecordings.store
      .getState()
      .recordings.filter(({ id }) => !uploadStates.get(id).isComplete)
      .filter(({ id }) => !records.isDeleted('sessions', id));
  }

  function listRunnableTasks() {
    const profile = getProfile();
    const isLoaded = records.getStore('sessions').getState().records !== undefined;
    const canConnect = network.isOnline() && !accountStore.getState().isSignInRequired;
    if (profile === null || !isLoaded || !canConnect) return [];
    const jobs = listIncompleteRecordings().map((recording) => ({
      recording,
      session: records.getLoaded('sessions', recording.id),
      upload: uploadStates.get(recording.id),
    }));
    return listTasks({ jobs, profile });
  }

  /** Runs `write` unless the queue has stopped or the session was deleted during its request. */
  function writeIfCurrent(sessionId, write) {
    return runExclusively(() =>
      isStopped || records.isDeleted('sessions', sessionId) ? null : write(),
    );
  }

  async function runTask(task) {
    const profileRevision = getProfile().revision;
    const result = await sendTask(task);
    await writeIfCurrent(task.sessionId, () => saveResult({ ...task, profileRevision }, result));
    return WAITING_STATES.includes(result.state);
  }

  function onError(error) {
    const isExpected = error instanceof RequestError && (error.isTransient || error.isRefusal);
    if (!isExpected) logger.error(error);
  }

  /**
   * Restarts a session that failed at `failedChunkIndex` (null for the analysis). With `shouldSkip`
   * it continues without that chunk. Rejects when the server cannot be reached.
   */
  async function retry(sessionId, { failedChunkIndex, shouldSkip = false }) {
    const skippedChunkIndex = shouldSkip ? failedChunkIndex : null;
    const { session } = await api.call('retrySession', { sessionId, skippedChunkIndex });
    await writeIfCurrent(sessionId, async () => {
      await records.applyServerRecords('sessions', [session]);
      await uploadStates.update(sessionId, { exhaustedIndexes: [], rejectedIndexes: [] });
      if (failedChunkIndex === null) return;
      await uploadStates.addIndex(sessionId, 'retriedIndexes', failedChunkIndex);
    });
    scheduler.resume();
  }

  /** Returns the seconds of audio on this phone that the server has not counted as usage. */
  function getUnuploadedSec() {
    return listIncompleteRecordings().reduce((totalSec, { id, chunkCount, durationSec }) => {
      const uploadedCount = uploadStates.get(id).uploadedIndexes.length;
      if (uploadedCount === chunkCount) return totalSec;
      return totalSec + Math.max(0, Math.ceil(durationSec) - uploadedCount * CHUNK_DURATION_SEC);
    }, 0);
  }

  function start() {
    const { runPendingTasks, resume } = scheduler;
    unsubscribers = [
      localRecordings.store.subscribe(runPendingTasks),
      uploadStates.store.subscribe(runPendingTasks),
      records.getStore('sessions').subscribe(runPendingTasks),
      records.getStore('profile').subscribe(runPendingTasks),
      accountStore.subscribe(resume),
      network.subscribe(resume),
      appState.subscribe((state) => state === 'active' && resume()),
    ];
    records.load('sessions').then(runPendingTasks, logger.error);
  }

  /** Requests in flight are abandoned, since repeating them is harmless. */
  function stop() {
    isStopped = true;
    scheduler.stop();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    return runExclusively(() => {});
  }

  return {
    store: uploadStates.store,
    getState: uploadStates.get,
    removeState: (sessionId) => runExclusively(() => uploadStates.remove(sessionId)),
    resume: scheduler.resume,
    retry,
    getUnuploadedSec,
    start,
    stop,
  };
}
