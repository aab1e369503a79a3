const STALL_TIMEOUT_MS = 5_000;
const SILENCE_TIMEOUT_MS = 10_000;

/** A quiet room measures above this. A muted or occupied microphone measures below it. */
const SILENCE_LEVEL_DB = -80;

/**
 * Detects what the native recorder does not report. It compares the audio with the wall clock,
 * because the monotonic clock and timers can stop while the phone is locked.
 */
export function createCaptureMonitor({ startMs, startSec }) {
  let lastGrowth = { timeMs: startMs, durationSec: startSec };
  let lastSoundMs = startMs;

  /**
   * Returns `{ isInterrupted, isSilent, hasGap }`. `hasGap` is also true for an interruption that
   * began and ended between two checks.
   */
  return function checkCapture({ nowMs, durationSec, isRecording, levelDb }) {
    const addedMs = (durationSec - lastGrowth.durationSec) * 1000;
    const hasStalled = nowMs - lastGrowth.timeMs - addedMs > STALL_TIMEOUT_MS;
    const isInterrupted = !isRecording || (hasStalled && addedMs === 0);
    if (addedMs > 0) lastGrowth = { timeMs: nowMs, durationSec };
    if (levelDb > SILENCE_LEVEL_DB || isInterrupted) lastSoundMs = nowMs;
    return {
      isInterrupted,
      isSilent: nowMs - lastSoundMs >= SILENCE_TIMEOUT_MS,
      hasGap: isInterrupted || hasStalled,
    };
  };
}
