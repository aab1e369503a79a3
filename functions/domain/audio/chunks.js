import { SAMPLE_RATE_HZ } from '../limits.js';
import { ADTS_FRAME_SAMPLE_COUNT, findAdtsFrameOffsets, parseAdtsHeader } from './adts.js';
import { createWavFile, MULAW_ENCODING, parseWavHeader } from './wav.js';

function assertMonoAtSampleRate({ sampleRateHz, channelCount }) {
  if (sampleRateHz !== SAMPLE_RATE_HZ || channelCount !== 1) {
    throw new RangeError(
      `must have 1 channel at ${SAMPLE_RATE_HZ} Hz, received ${channelCount} at ${sampleRateHz} Hz`,
    );
  }
}

function parseWavChunk(bytes, header) {
  const { formatTag, bitsPerSample } = header;
  if (formatTag !== MULAW_ENCODING.formatTag || bitsPerSample !== MULAW_ENCODING.bitsPerSample) {
    throw new RangeError(
      `must be 8-bit μ-law, received WAV format tag ${formatTag} with ${bitsPerSample} bits`,
    );
  }
  assertMonoAtSampleRate(header);
  const audioBytes = bytes.subarray(header.dataOffset);
  return { format: 'wav', audioBytes, durationSec: audioBytes.length / SAMPLE_RATE_HZ };
}

function parseAdtsChunk(bytes) {
  const offsets = findAdtsFrameOffsets(bytes);
  const endOffset = offsets.pop();
  if (endOffset !== bytes.length) {
    throw new RangeError(
      `must be μ-law WAV or whole ADTS frames, received other data at byte ${endOffset}`,
    );
  }
  const headers = offsets.map((offset) => parseAdtsHeader(bytes, offset));
  headers.forEach(assertMonoAtSampleRate);
  const sampleCount = headers.reduce((total, header) => total + header.sampleCount, 0);
  return { format: 'aac', audioBytes: bytes, durationSec: sampleCount / SAMPLE_RATE_HZ };
}

/**
 * Validates a chunk without decoding it. Returns `{ format, durationSec, audioBytes }`: `format` is
 * the file extension, `aac` or `wav`, and `audioBytes` are the ADTS frames or the μ-law samples.
 * Throws a RangeError whose message starts with "must", for the caller to prefix with a name.
 */
export function parseChunk(bytes) {
  const wavHeader = parseWavHeader(bytes);
  const chunk = wavHeader === null ? parseAdtsChunk(bytes) : parseWavChunk(bytes, wavHeader);
  if (chunk.durationSec === 0) throw new RangeError('must contain audio, received 0 samples');
  return chunk;
}

/**
 * Returns `{ bytes, startSec }`: a playable file of the chunk from the frame that contains
 * `offsetSec`, and the start of that frame. The file has at least one frame.
 */
export function sliceChunk(bytes, offsetSec) {
  const { format, audioBytes } = parseChunk(bytes);
  const targetIndex = Math.max(0, Math.floor(offsetSec * SAMPLE_RATE_HZ));
  if (format === 'wav') {
    const sampleIndex = Math.min(targetIndex, audioBytes.length - 1);
    return {
      bytes: createWavFile(audioBytes.subarray(sampleIndex), MULAW_ENCODING),
      startSec: sampleIndex / SAMPLE_RATE_HZ,
    };
  }
  const offsets = findAdtsFrameOffsets(bytes);
  const frameIndex = Math.min(
    Math.floor(targetIndex / ADTS_FRAME_SAMPLE_COUNT),
    offsets.length - 2,
  );
  return {
    bytes: bytes.slice(offsets[frameIndex]),
    startSec: (frameIndex * ADTS_FRAME_SAMPLE_COUNT) / SAMPLE_RATE_HZ,
  };
}
