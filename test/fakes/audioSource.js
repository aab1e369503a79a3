import {
  ADTS_FRAME_SAMPLE_COUNT,
  findAdtsFrameOffsets,
} from '../../functions/domain/audio/adts.js';
import { createWavFile, PCM_ENCODING } from '../../functions/domain/audio/wav.js';
import { SAMPLE_RATE_HZ } from '../../functions/domain/limits.js';

const IOS_HEADER_LENGTH = 4096;
const FORMAT_END_OFFSET = 36;

export const SILENT_ADTS_FRAME = Uint8Array.of(
  ...[0xff, 0xf1, 0x60, 0x40, 0x01, 0x7f, 0xfc],
  ...[0x01, 0x18, 0x20, 0x07],
);

/** The header that iOS writes while it records: padded by a `FLLR` section, with a data size of 0. */
function createIosWavHeader() {
  const header = new Uint8Array(IOS_HEADER_LENGTH);
  const dataTagOffset = IOS_HEADER_LENGTH - 8;
  const fillerLength = dataTagOffset - FORMAT_END_OFFSET - 8;
  header.set(createWavFile(new Uint8Array(), PCM_ENCODING));
  header.set(new TextEncoder().encode('FLLR'), FORMAT_END_OFFSET);
  new DataView(header.buffer).setUint32(FORMAT_END_OFFSET + 4, fillerLength, true);
  header.set(new TextEncoder().encode('data'), dataTagOffset);
  return header;
}

function describeAdts(bytes) {
  const offsets = findAdtsFrameOffsets(bytes);
  return {
    header: new Uint8Array(),
    framesPerSec: SAMPLE_RATE_HZ / ADTS_FRAME_SAMPLE_COUNT,
    frameCount: offsets.length - 1,
    getOffset: (frameIndex) => offsets[frameIndex],
  };
}

function describePcm(bytes) {
  return {
    header: createIosWavHeader(),
    framesPerSec: SAMPLE_RATE_HZ,
    frameCount: bytes.length / 2,
    getOffset: (frameIndex) => frameIndex * 2,
  };
}

/** Plays `bytes` in a loop: ADTS frames for the format `aac`, or 16-bit PCM samples for `wav`. */
export function createAudioSource({ format, bytes }) {
  const { header, framesPerSec, frameCount, getOffset } =
    format === 'aac' ? describeAdts(bytes) : describePcm(bytes);
  let positionSec = 0;

  /** Returns the next `durationSec` of audio as a list of byte arrays. */
  function readSegments(durationSec) {
    const segments = [];
    let frameIndex = Math.round(positionSec * framesPerSec);
    positionSec += durationSec;
    const endIndex = Math.round(positionSec * framesPerSec);
    while (frameIndex < endIndex) {
      const loopIndex = frameIndex % frameCount;
      const count = Math.min(endIndex - frameIndex, frameCount - loopIndex);
      segments.push(bytes.subarray(getOffset(loopIndex), getOffset(loopIndex + count)));
      frameIndex += count;
    }
    return segments;
  }

  function rewind() {
    positionSec = 0;
  }

  return { format, header, readSegments, rewind };
}
