import { SAMPLE_RATE_HZ } from 'afterword-functions/domain/limits';

export const FRAMES_PER_SEC = 100;

const FRAME_LENGTH = SAMPLE_RATE_HZ / FRAMES_PER_SEC;
/** About -46 dBFS. */
const MIN_SPEECH_RMS = 0.005;
const MIN_PAUSE_FRAMES = 50;
const MIN_RANGE_FRAMES = 10;
const PADDING_FRAMES = 20;

function hasSpeechEnergy(samples, frameIndex) {
  const frame = samples.subarray(frameIndex * FRAME_LENGTH, (frameIndex + 1) * FRAME_LENGTH);
  return Math.hypot(...frame) / Math.sqrt(FRAME_LENGTH) >= MIN_SPEECH_RMS;
}

/** Returns `[{ startFrame, endFrame }]` for the audible ranges of `samples`, split at pauses. */
export function detectSpeechRanges(samples) {
  const frameCount = Math.floor(samples.length / FRAME_LENGTH);
  const ranges = [];
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
    if (!hasSpeechEnergy(samples, frameIndex)) continue;
    const lastRange = ranges.at(-1);
    if (lastRange && frameIndex - lastRange.endFrame < MIN_PAUSE_FRAMES) {
      lastRange.endFrame = frameIndex + 1;
    } else {
      ranges.push({ startFrame: frameIndex, endFrame: frameIndex + 1 });
    }
  }
  return ranges
    .filter(({ startFrame, endFrame }) => endFrame - startFrame >= MIN_RANGE_FRAMES)
    .map(({ startFrame, endFrame }) => ({
      startFrame: Math.max(0, startFrame - PADDING_FRAMES),
      endFrame: Math.min(frameCount, endFrame + PADDING_FRAMES),
    }));
}
