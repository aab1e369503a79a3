import { SAMPLE_RATE_HZ } from '../limits.js';

export const PCM_ENCODING = { formatTag: 1, bitsPerSample: 16 };
export const MULAW_ENCODING = { formatTag: 7, bitsPerSample: 8 };

const RIFF_HEADER_LENGTH = 12;
const SECTION_HEADER_LENGTH = 8;
const FORMAT_LENGTH = 16;
const WAV_HEADER_LENGTH = 44;

function readTag(bytes, offset) {
  return String.fromCharCode(...bytes.subarray(offset, offset + 4));
}

/**
 * Returns `{ formatTag, channelCount, sampleRateHz, bitsPerSample, dataOffset }`, or null when
 * `bytes` do not start with a complete WAV header. The declared sizes are ignored, because iOS
 * leaves them at 0 until the recorder stops: the audio runs from `dataOffset` to the end.
 */
export function parseWavHeader(bytes) {
  if (readTag(bytes, 0) !== 'RIFF' || readTag(bytes, 8) !== 'WAVE') return null;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let format = null;
  let offset = RIFF_HEADER_LENGTH;
  while (offset + SECTION_HEADER_LENGTH <= bytes.length) {
    const tag = readTag(bytes, offset);
    const length = view.getUint32(offset + 4, true);
    const bodyOffset = offset + SECTION_HEADER_LENGTH;
    if (tag === 'data') return format && { ...format, dataOffset: bodyOffset };
    if (tag === 'fmt ' && bodyOffset + FORMAT_LENGTH <= bytes.length) {
      format = {
        formatTag: view.getUint16(bodyOffset, true),
        channelCount: view.getUint16(bodyOffset + 2, true),
        sampleRateHz: view.getUint32(bodyOffset + 4, true),
        bitsPerSample: view.getUint16(bodyOffset + 14, true),
      };
    }
    offset = bodyOffset + length + (length % 2);
  }
  return null;
}

/** Returns the header of a 16 kHz mono WAV file whose samples take `dataLength` bytes. */
export function createWavHeader(dataLength, { formatTag, bitsPerSample }) {
  const bytes = new Uint8Array(WAV_HEADER_LENGTH);
  const view = new DataView(bytes.buffer);
  const encoder = new TextEncoder();
  const bytesPerSample = bitsPerSample / 8;
  bytes.set(encoder.encode('RIFF'), 0);
  view.setUint32(4, WAV_HEADER_LENGTH + dataLength - SECTION_HEADER_LENGTH, true);
  bytes.set(encoder.encode('WAVEfmt '), 8);
  view.setUint32(16, FORMAT_LENGTH, true);
  view.setUint16(20, formatTag, true);
  view.setUint16(22, 1, true);
  view.setUint32(24, SAMPLE_RATE_HZ, true);
  view.setUint32(28, SAMPLE_RATE_HZ * bytesPerSample, true);
  view.setUint16(32, bytesPerSample, true);
  view.setUint16(34, bitsPerSample, true);
  bytes.set(encoder.encode('data'), 36);
  view.setUint32(40, dataLength, true);
  return bytes;
}

/** Returns a 16 kHz mono WAV file of `sampleBytes`, in `PCM_ENCODING` or `MULAW_ENCODING`. */
export function createWavFile(sampleBytes, encoding) {
  const bytes = new Uint8Array(WAV_HEADER_LENGTH + sampleBytes.length);
  bytes.set(createWavHeader(sampleBytes.length, encoding));
  bytes.set(sampleBytes, WAV_HEADER_LENGTH);
  return bytes;
}
