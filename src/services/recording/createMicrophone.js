import { MAX_SESSION_SEC } from 'afterword-functions/domain/limits';
import { createCaptureMonitor } from './createCaptureMonitor.js';
import { getRecordableSec, MIN_RECORDABLE_SEC } from './diskSpace.js';

const TICK_INTERVAL_MS = 1_000;

/** The native limit is a backstop for a locked phone. The splitter applies the exact limit. */
const NATIVE_LIMIT_MARGIN_SEC = 5;

function createRecordingError(code, message) {
  return Object.assign(new Error(message), { code });
}

/**
 * Owns the one native capture and what lasts as long as it does: the timer that calls `onTick`
 * and the screen's wake lock. `onEnd` reports an end that `stop` did not cause.
 */
export function createMicrophone(dependencies, { onTick, onEnd }) {
  const { recorder, keepAwake, clock, logger } = dependencies;
  let capture = null;
  let checkCapture = null;
  let timer = null;

  /**
   * Resolves to `{ path, canRecordInBackground }`. Rejects with the `code` `permissionDenied` or
   * `storageFull`, or with the recorder's own error.
   */
  async function prepare() {
    const recordableSec = getRecordableSec(dependencies);
    if (recordableSec < MIN_RECORDABLE_SEC) {
      throw createRecordingError(
        'storageFull',
        `recordableSec must be at least ${MIN_RECORDABLE_SEC}, found ${recordableSec}`,
      );
    }
    if (!(await recorder.requestPermission())) {
      throw createRecordingError('permissionDenied', 'microphone permission is denied');
    }
    capture = await recorder.prepareCapture({ onEnd });
    await capture.selectBuiltInMicrophone().catch(logger.error);
    return capture;
  }

  function start(startSec) {
    capture.start(MAX_SESSION_SEC - startSec + NATIVE_LIMIT_MARGIN_SEC);
    checkCapture = createCaptureMonitor({ startMs: clock.now().getTime(), startSec });
    timer = setInterval(onTick, TICK_INTERVAL_MS);
    keepAwake.setActive(true).catch(logger.error);
  }

  function checkHealth(durationSec) {
    const isRecording = capture.isRecording();
    // A headset that connects during the recording takes over the input.
    if (isRecording) capture.selectBuiltInMicrophone().catch(logger.error);
    const levelDb = capture.getLevelDb();
    return checkCapture({ nowMs: clock.now().getTime(), durationSec, isRecording, levelDb });
  }

  /** Never rejects: the adapter releases the recorder in any case, and its file must be saved. */
  async function stop() {
    if (capture === null) return;
    const stoppedCapture = capture;
    capture = null;
    clearInterval(timer);
    await stoppedCapture.stop().catch(logger.error);
    await keepAwake.setActive(false).catch(logger.error);
  }

  return {
    isOpen: () => capture !== null,
    getLevelDb: () => capture?.getLevelDb() ?? -Infinity,
    prepare,
    start,
    checkHealth,
    stop,
  };
}
