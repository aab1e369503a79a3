/** ADTS is the streamable AAC container that Android records. Each frame has its own header. */

export const ADTS_FRAME_SAMPLE_COUNT = 1024;

const HEADER_LENGTH = 7;
const SAMPLE_RATES_HZ = [
  96_000, 88_200, 64_000, 48_000, 44_100, 32_000, 24_000, 22_050, 16_000, 12_000, 11_025, 8_000,
];

/** Returns the length of the frame at `offset`, or null when no whole frame starts there. */
function getFrameLength(bytes, offset) {
  if (offset + HEADER_LENGTH > bytes.length) return null;
  const hasSyncWord = bytes[offset] === 0xff && (bytes[offset + 1] & 0xf6) === 0xf0;
  const length =
    ((bytes[offset + 3] & 0x03) << 11) | (bytes[offset + 4] << 3) | (bytes[offset + 5] >> 5);
  return hasSyncWord && length > HEADER_LENGTH && offset + length <= bytes.length ? length : null;
}

/**
 * Returns the offset of each leading whole frame, followed by the end offset of the last one.
 * Parsing ends at a truncated frame, so the frame count is the array length minus 1.
 */
export function findAdtsFrameOffsets(bytes, maxFrameCount = Infinity) {
  const offsets = [0];
  while (offsets.length <= maxFrameCount) {
    const length = getFrameLength(bytes, offsets.at(-1));
    if (length === null) break;
    offsets.push(offsets.at(-1) + length);
  }
  return offsets;
}

/** Returns the stream parameters in the header of the frame at `offset`. */
export function parseAdtsHeader(bytes, offset) {
  return {
    sampleRateHz: SAMPLE_RATES_HZ[(bytes[offset + 2] >> 2) & 0x0f] ?? null,
    channelCount: ((bytes[offset + 2] & 0x01) << 2) | (bytes[offset + 3] >> 6),
    sampleCount: ((bytes[offset + 6] & 0x03) + 1) * ADTS_FRAME_SAMPLE_COUNT,
  };
}
