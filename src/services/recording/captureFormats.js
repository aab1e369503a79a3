import {
  ADTS_FRAME_SAMPLE_COUNT,
  findAdtsFrameOffsets,
} from 'afterword-functions/domain/audio/adts';
import { encodeMulaw } from 'afterword-functions/domain/audio/mulaw';
import {
  createWavFile,
  MULAW_ENCODING,
  parseWavHeader,
} from 'afterword-functions/domain/audio/wav';
import { SAMPLE_RATE_HZ } from 'afterword-functions/domain/limits';

const PCM_FRAME_LENGTH = 2;

/** AAC allows 6,144 bits a channel in one frame, and the header has up to 9 bytes. */
const MAX_ADTS_FRAME_LENGTH = 777;

/**
 * How each capture format becomes chunks. A frame is the smallest unit that can be cut out: 1,024
 * samples in ADTS, one in WAV.
 *
 * - `diskBytesPerSec`: the capture file plus its chunks.
 * - `findDataOffset(bytes)`: where audio starts in the file, or null while its header is incomplete.
 * - `takeFrames(bytes, maxFrameCount)`: the leading whole frames, encoded for a chunk, and the
 *   number of capture bytes that they took.
 */
export const CAPTURE_FORMATS = {
  aac: {
    framesPerSec: SAMPLE_RATE_HZ / ADTS_FRAME_SAMPLE_COUNT,
    maxFrameLength: MAX_ADTS_FRAME_LENGTH,
    diskBytesPerSec: 8_300,
    findDataOffset: () => 0,
    takeFrames(bytes, maxFrameCount) {
      const offsets = findAdtsFrameOffsets(bytes, maxFrameCount);
      const byteCount = offsets.at(-1);
      return { frameCount: offsets.length - 1, byteCount, audioBytes: bytes.slice(0, byteCount) };
    },
    createChunk: (audioBytes) => audioBytes,
  },
  wav: {
    framesPerSec: SAMPLE_RATE_HZ,
    maxFrameLength: PCM_FRAME_LENGTH,
    diskBytesPerSec: 48_000,
    findDataOffset: (bytes) => parseWavHeader(bytes)?.dataOffset ?? null,
    takeFrames(bytes, maxFrameCount) {
      const frameCount = Math.min(Math.floor(bytes.length / PCM_FRAME_LENGTH), maxFrameCount);
      const byteCount = frameCount * PCM_FRAME_LENGTH;
      return { frameCount, byteCount, audioBytes: encodeMulaw(bytes.subarray(0, byteCount)) };
    },
    createChunk: (audioBytes) => createWavFile(audioBytes, MULAW_ENCODING),
  },
};
