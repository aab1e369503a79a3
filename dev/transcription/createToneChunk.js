import { createWavFile, MULAW_ENCODING } from 'afterword-functions/domain/audio/wav';
import { SAMPLE_RATE_HZ } from 'afterword-functions/domain/limits';

/** One period of a 4 kHz square wave in μ-law. */
const TONE_PERIOD = Buffer.from([0xa0, 0xa0, 0x20, 0x20]);

/** Returns a valid, audible chunk in the iOS format. */
export function createToneChunk(durationSec) {
  return createWavFile(Buffer.alloc(durationSec * SAMPLE_RATE_HZ, TONE_PERIOD), MULAW_ENCODING);
}
