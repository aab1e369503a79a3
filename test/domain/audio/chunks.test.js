import { readSampleAudio } from '../../../dev/sample/readSampleAudio.js';
import { SAMPLE_LINES } from '../../../dev/sample/sampleLines.js';
import { parseChunk, sliceChunk } from '../../../functions/domain/audio/chunks.js';
import { decodeMulaw, encodeMulaw } from '../../../functions/domain/audio/mulaw.js';
import {
  createWavFile,
  MULAW_ENCODING,
  parseWavHeader,
  PCM_ENCODING,
} from '../../../functions/domain/audio/wav.js';
import { createAudioSource, SILENT_ADTS_FRAME } from '../../fakes/audioSource.js';

const createAdts = (frameCount) => Buffer.concat(Array(frameCount).fill(SILENT_ADTS_FRAME));
const createMulawWav = (sampleCount) => createWavFile(new Uint8Array(sampleCount), MULAW_ENCODING);

test.each([
  [0, 0xff, 0],
  [1_000, 0xce, 988],
  [-1_000, 0x4e, -988],
  [32_767, 0x80, 32_124],
  [-32_768, 0x00, -32_124],
])('G.711 encodes sample %d as byte %d, which decodes to %d', (sample, byte, decodedSample) => {
  const mulawBytes = encodeMulaw(new Uint8Array(Int16Array.of(sample).buffer));

  expect([mulawBytes[0], decodeMulaw(mulawBytes)[0]]).toEqual([byte, decodedSample]);
});

test('the audio of an unfinished iOS file starts after its padded header', () => {
  const { header } = createAudioSource({ format: 'wav', bytes: new Uint8Array(2) });

  expect(parseWavHeader(header)).toMatchObject({ ...PCM_ENCODING, dataOffset: 4_096 });
});

test.each([0, 11, 30, 43])('a WAV header cut at byte %d is incomplete', (length) => {
  expect(parseWavHeader(createMulawWav(0).subarray(0, length))).toBeNull();
});

test.each([
  ['aac', 8, createAdts(125)],
  ['wav', 1.5, createMulawWav(24_000)],
])('a %s chunk measures %d seconds', (format, durationSec, bytes) => {
  expect(parseChunk(bytes)).toMatchObject({ format, durationSec });
});

test.each([
  ['no bytes', new Uint8Array(), 'must contain audio'],
  ['text', Buffer.from('not audio at all'), 'received other data at byte 0'],
  ['a truncated frame', createAdts(2).subarray(0, 20), 'received other data at byte 11'],
  ['PCM', createWavFile(new Uint8Array(2), PCM_ENCODING), 'must be 8-bit μ-law'],
  ['44.1 kHz', SILENT_ADTS_FRAME.with(2, 0x50), 'received 1 at 44100 Hz'],
])('a chunk of %s is refused', (_, bytes, message) => {
  expect(() => parseChunk(bytes)).toThrow(message);
});

test.each([
  ['ADTS', createAdts(125), 1.984, 6.016],
  ['WAV', createMulawWav(128_000), 2, 6],
])('a slice of %s starts at the frame that holds the offset', (_, bytes, startSec, durationSec) => {
  const slice = sliceChunk(bytes, 2);

  expect([slice.startSec, parseChunk(slice.bytes).durationSec]).toEqual([startSec, durationSec]);
});

test('a slice beyond the end keeps the last frame', () => {
  expect(parseChunk(sliceChunk(createAdts(3), 60).bytes).durationSec).toBe(0.064);
});

test('the sample conversation lasts five minutes', () => {
  expect(parseChunk(readSampleAudio()).durationSec).toBe(300.032);
});

test('no sample line crosses a chunk boundary', () => {
  const getMinute = (offsetSec) => Math.floor(offsetSec / 60);

  expect(
    SAMPLE_LINES.filter((line) => getMinute(line.startSec) !== getMinute(line.endSec)),
  ).toEqual([]);
});
