import { SAMPLE_RATE_HZ } from '../../domain/limits.js';

/**
 * Creates the production transcriber, which runs Moonshine in process. `loadRecognizer` runs on the
 * first call, and again after a failure.
 */
export function createMoonshineTranscriber({ loadRecognizer }) {
  let recognizer = null;
  return {
    async transcribeAudio(samples) {
      recognizer ??= await loadRecognizer();
      const { lines } = recognizer.transcribe(samples, { sampleRate: SAMPLE_RATE_HZ });
      return lines.map(({ startTime, duration, text }) => ({
        startSec: startTime,
        endSec: startTime + duration,
        text: text.trim(),
      }));
    },
  };
}
