import { CHUNK_DURATION_SEC, SAMPLE_RATE_HZ } from 'afterword-functions/domain/limits';
import { SAMPLE_DURATION_SEC, SAMPLE_LINES } from '../../dev/sample/sampleLines.js';

/** Above the rounding noise that a decoder adds to digital silence. */
const MIN_AUDIBLE_AMPLITUDE = 0.001;

/**
 * Returns the lines that the sample conversation has at the chunk's position, repeating it for
 * longer sessions. Digital silence gives no segments.
 */
export const scriptedTranscriber = {
  transcribeAudio(samples, { chunkIndex }) {
    if (!samples.some((sample) => Math.abs(sample) > MIN_AUDIBLE_AMPLITUDE)) return [];
    const chunkStartSec = (chunkIndex * CHUNK_DURATION_SEC) % SAMPLE_DURATION_SEC;
    const durationSec = Math.min(samples.length / SAMPLE_RATE_HZ, CHUNK_DURATION_SEC);
    return SAMPLE_LINES.filter(
      ({ startSec }) => startSec >= chunkStartSec && startSec < chunkStartSec + durationSec,
    ).map(({ startSec, endSec, text }) => ({
      startSec: startSec - chunkStartSec,
      endSec: Math.min(endSec - chunkStartSec, durationSec),
      text,
    }));
  },
};
