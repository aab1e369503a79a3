import { parseChunk } from '../../domain/audio/chunks.js';
import { decodeMulaw } from '../../domain/audio/mulaw.js';
import { MAX_CHUNK_BYTES, MAX_CHUNK_SEC, SAMPLE_RATE_HZ } from '../../domain/limits.js';
import { HttpError } from '../http/HttpError.js';
import { createParameterError } from './processingErrors.js';

const PCM16_FULL_SCALE = 32_768;

/** The AAC decoder withholds its first frame, so a shorter chunk may validly decode to nothing. */
const MIN_DECODABLE_SEC = 1;

function parseBody(bytes) {
  try {
    return parseChunk(bytes);
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
    throw createParameterError(`body ${error.message}`);
  }
}

/** Returns the duration of an uploaded chunk, counted from its samples. Throws for invalid audio. */
export function measureChunkMs(bytes) {
  if (bytes.length > MAX_CHUNK_BYTES) {
    throw new HttpError(
      413,
      'invalid-parameter',
      `body must be at most ${MAX_CHUNK_BYTES} bytes, received ${bytes.length}`,
    );
  }
  const { durationSec } = parseBody(bytes);
  if (durationSec > MAX_CHUNK_SEC) {
    throw createParameterError(
      `body must last at most ${MAX_CHUNK_SEC} s, received ${durationSec}`,
    );
  }
  return Math.max(1, Math.round(durationSec * 1000));
}

async function decodeAdts({ audioBytes, durationSec }) {
  const { default: decodeAac } = await import('@audio/decode-aac');
  const { channelData, sampleRate } = await decodeAac(audioBytes);
  if (channelData.length === 0) {
    if (durationSec < MIN_DECODABLE_SEC) return new Float32Array(0);
    throw new Error(`no ADTS frame of ${durationSec} s could be decoded`);
  }
  // The decoder upsamples 16 kHz streams to 32 kHz. That adds nothing above 8 kHz, so dropping
  // samples needs no low-pass filter.
  const [samples] = channelData;
  const step = sampleRate / SAMPLE_RATE_HZ;
  return new Float32Array(Math.floor(samples.length / step)).map(
    (_, index) => samples[index * step],
  );
}

/** Decodes ADTS or μ-law WAV to 16 kHz mono Float32 samples from -1 to 1. */
export async function decodeChunk(bytes) {
  const chunk = parseChunk(bytes);
  if (chunk.format === 'aac') return decodeAdts(chunk);
  return new Float32Array(decodeMulaw(chunk.audioBytes)).map((sample) => sample / PCM16_FULL_SCALE);
}
