import { MAX_SESSION_SEC } from 'afterword-functions/domain/limits';
import pLimit from 'p-limit';
import { createRecordingSteps } from './createRecordingSteps.js';
import { getRecordableSec } from './diskSpace.js';
import { updateLimitWarning } from './limitWarning.js';

/**
 * The recording in progress. It lives above the screens, so it continues while the user browses.
 * Commands, timer ticks and recorder events run one at a time.
 *
 * `store` holds `{ status, sessionId, pauseReason, hasGap, isSilent, isNearLimit, hasSaveFailed,
 * canRecordInBackground }`. `status` is `idle`, `recording`, `paused` or `interrupted`, and
 * `pauseReason` is `user`, `storageFull` or `recovered`. The duration changes every second, so it
 * has its own `durationStore`.
 */
export function createRecording(dependencies) {
  const { appState, localRecordings, logger, clock } = dependencies;
  const runExclusively = pLimit(1);
  const serialize =
    (step) =>
    (...args) =>
      runExclusively(step, ...args);
  const runInBackground = (step, ...args) => runExclusively(step, ...args).catch(logger.error);
  const steps = createRecordingSteps(dependencies, {
    onTick() {
      if (runExclusively.activeCount === 0) runInBackground(steps.saveProgress);
    },
    onEnd: (event) => runInBackground(steps.handleCaptureEnd, event),
  });
  // Its own queue, so that a slow notification service never delays the audio.
  const runWarningUpdate = pLimit(1);
  let unsubscribers = [];

  function refreshLimitWarning() {
    const isRecording = steps.store.getState().status === 'recording';
    const progress = { isRecording, ...steps.durationStore.getState() };
    return runWarningUpdate(updateLimitWarning, dependencies, progress).catch(logger.error);
  }

  /** The user can continue a recording whose appointment may still be going on. */
  async function recoverRecordings() {
    const rows = localRecordings.store.getState().recordings.filter((row) => !row.isFinished);
    for (const row of rows) {
      const ageSec = (clock.now() - new Date(row.recordedAt)) / 1000;
      await steps.recover(row.id, { canResume: row === rows.at(-1) && ageSec < MAX_SESSION_SEC });
    }
  }

  function start() {
    runInBackground(recoverRecordings);
    // A recording that was killed has left its warning scheduled.
    refreshLimitWarning();
    unsubscribers = [
      appState.subscribe(() => runInBackground(steps.saveProgress)),
      steps.store.subscribe((state, previous) => {
        if (state.status !== previous.status) refreshLimitWarning();
      }),
    ];
  }

  /** Leaves an open recording unfinished, for the next launch to recover. */
  async function stop() {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    await runExclusively(steps.release);
    await refreshLimitWarning();
  }

  async function discard(sessionId) {
    if (steps.store.getState().sessionId === sessionId) await steps.release();
    await localRecordings.remove(sessionId);
  }

  return {
    store: steps.store,
    durationStore: steps.durationStore,
    getLevelDb: steps.getLevelDb,
    getRecordableSec: () => getRecordableSec(dependencies),
    begin: serialize(steps.begin),
    pause: serialize(steps.pause),
    resume: serialize(steps.resume),
    markMoment: serialize(steps.markMoment),
    saveProgress: serialize(steps.saveProgress),
    finish: serialize(steps.finish),
    discard: serialize(discard),
    start,
    stop,
  };
}
