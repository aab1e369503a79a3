import { MAX_SESSION_SEC } from 'afterword-functions/domain/limits';
import pLimit from 'p-limit';
import { createRecordingSteps } from './createRecordingSteps.js';
import { getRecordableSec } from './diskSpace.js';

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
  let unsubscribe = null;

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
    unsubscribe = appState.subscribe(() => runInBackground(steps.saveProgress));
  }

  /** Leaves an open recording unfinished, for the next launch to recover. */
  function stop() {
    unsubscribe?.();
    return runExclusively(steps.release);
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
