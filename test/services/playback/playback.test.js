import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { parseChunk } from '../../../functions/domain/audio/chunks.js';
import { createPlayback } from '../../../src/services/playback/createPlayback.js';
import { createRecordingDevice } from '../../support/recordingDevice.js';

let device;

afterEach(() => device.recording.stop());

async function waitUntil(predicate) {
  while (!predicate()) await waitForNextTask();
}

/** A device with a recording of 130 s, which has three chunks. */
async function openPlayback(format = 'aac') {
  device = createRecordingDevice(format);
  await device.launch();
  const sessionId = await device.recording.begin({ appointmentId: null });
  device.recorder.recordFor(130);
  await device.recording.finish();
  const playback = createPlayback(device);
  playback.start();
  return { playback, sessionId };
}

/** Resolves to the player's file once the chunk `chunkIndex` is playing. */
async function waitForChunk(chunkIndex) {
  await waitUntil(() => device.audioPlayer.playingFile?.uri.includes(`/${chunkIndex}.`));
  return device.audioPlayer.playingFile;
}

async function startPlayback(positionSec) {
  const { playback, sessionId } = await openPlayback();
  playback.play(sessionId, positionSec);
  return { playback, sessionId, file: await waitForChunk(Math.floor(positionSec / 60)) };
}

function listDecryptedPaths() {
  return device.fileSystem.listPaths('cache');
}

test.each(['aac', 'wav'])('%s audio plays from the middle of a chunk', async (format) => {
  const { playback, sessionId } = await openPlayback(format);

  playback.play(sessionId, 100);

  const { uri } = await waitForChunk(1);
  const playedChunk = parseChunk(device.fileSystem.readUri(uri));
  const { audioBytes } = (await device.readChunks(sessionId))[1];
  expect(playedChunk.durationSec).toBeCloseTo(20, 0);
  const tail = audioBytes.subarray(-playedChunk.audioBytes.length);
  expect(Buffer.compare(playedChunk.audioBytes, tail)).toBe(0);
});

test('playback continues across a chunk boundary', async () => {
  const { playback, file } = await startPlayback(58);

  file.finish();
  (await waitForChunk(1)).onProgress({ positionSec: 5, isPlaying: true });

  expect(playback.store.getState()).toMatchObject({ positionSec: 65, isPlaying: true });
});

test('the speed carries over to the next chunk', async () => {
  const { playback, file } = await startPlayback(58);

  playback.setRate(1.5);
  file.finish();

  expect((await waitForChunk(1)).rate).toBe(1.5);
});

test('the end of the recording rewinds and leaves no decrypted file', async () => {
  const { playback, file } = await startPlayback(125);

  file.finish();
  await waitUntil(() => !playback.store.getState().isPlaying);

  expect(playback.store.getState().positionSec).toBe(0);
  expect(listDecryptedPaths()).toEqual([]);
});

test('a pause keeps the position and leaves no decrypted file', async () => {
  const { playback, file } = await startPlayback(0);
  file.onProgress({ positionSec: 12, isPlaying: true });

  playback.pause();

  expect(playback.store.getState()).toMatchObject({ positionSec: 12, isPlaying: false });
  expect(listDecryptedPaths()).toEqual([]);
});

test('of two quick taps only the second plays', async () => {
  const { playback, sessionId } = await openPlayback();

  playback.play(sessionId, 5);
  playback.play(sessionId, 125);

  const file = await waitForChunk(2);
  expect([...device.audioPlayer.openFiles]).toEqual([file]);
});

test('a phone call pauses playback', async () => {
  const { playback, file } = await startPlayback(0);

  file.onProgress({ positionSec: 12, isPlaying: false });

  expect(playback.store.getState().isPlaying).toBe(false);
});

test('the pause that iOS reports at the end of a file is not an interruption', async () => {
  const { playback, file } = await startPlayback(0);

  file.onProgress({ positionSec: 60, isPlaying: false });

  expect(playback.store.getState().isPlaying).toBe(true);
});

test('leaving the app pauses playback', async () => {
  const { playback } = await startPlayback(0);

  device.appState.setState('background');

  expect(playback.store.getState().isPlaying).toBe(false);
});

test('the screen stays awake only while audio plays', async () => {
  const { playback } = await startPlayback(0);
  const wasActive = device.keepAwake.isActive;

  playback.pause();

  expect([wasActive, device.keepAwake.isActive]).toEqual([true, false]);
});

test('nothing plays during a recording', async () => {
  const { playback, sessionId } = await openPlayback();
  await device.recording.begin({ appointmentId: null });

  playback.play(sessionId, 0);

  expect(playback.store.getState().isPlaying).toBe(false);
});

test('a missing chunk fails only when playback reaches it', async () => {
  const { playback, sessionId } = await openPlayback();
  device.fileSystem.removeFile(`${device.localRecordings.getDirectory(sessionId)}/1.chunk`);
  playback.play(sessionId, 0);

  (await waitForChunk(0)).finish();
  await waitUntil(() => !playback.store.getState().isPlaying);

  expect(playback.store.getState().hasFailed).toBe(true);
});

test('a launch removes the decrypted files that a crash left', async () => {
  await startPlayback(125);

  createPlayback(device).start();

  expect(listDecryptedPaths()).toEqual([]);
});
