import { jest } from '@jest/globals';
import { beginRecording } from '../../support/openRecording.js';
import { NOISE_AUDIO } from '../../support/recordingDevice.js';

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'performance'] });
afterEach(() => jest.clearAllTimers());

describe.each(['aac', 'wav'])('splitting %s', (format) => {
  test.each([
    [300, [60, 60, 60, 60, 60]],
    [60.9, [61]],
    [61.1, [60, 1]],
    [0, []],
  ])('%d seconds give chunks of %j seconds', async (durationSec, expectedDurations) => {
    const device = await beginRecording(format);
    device.recorder.recordFor(durationSec);

    await device.recording.finish();

    expect(await device.getChunkDurations()).toEqual(expectedDurations);
  });

  test('chunk boundaries follow recorded time across a pause', async () => {
    const device = await beginRecording(format);
    device.recorder.recordFor(40);
    await device.recording.pause();
    await device.recording.resume();
    device.recorder.recordFor(40);

    await device.recording.finish();

    expect(await device.getChunkDurations()).toEqual([60, 20]);
  });

  test('a power loss at 47:30 with a truncated frame recovers the audio up to the cut', async () => {
    const device = await beginRecording(format);
    await device.recordAndTick(2_845);
    device.recorder.recordFor(5);
    device.fileSystem.appendBytes(device.recorder.getCapturePath(), Uint8Array.of(0xff));

    await device.launch();
    await device.recording.finish();

    expect(device.getRow()).toMatchObject({
      chunkCount: 48,
      durationSec: expect.closeTo(2_850, 0),
    });
  });
});

describe('storage', () => {
  test('the timer makes a chunk available while recording', async () => {
    const device = await beginRecording();
    device.recorder.recordFor(62);
    const nextRow = new Promise((resolve) => device.localRecordings.store.subscribe(resolve));

    jest.advanceTimersByTime(1_000);

    expect((await nextRow).recordings).toMatchObject([{ chunkCount: 1, isFinished: false }]);
  });

  test('only encrypted chunks remain after Stop', async () => {
    const device = await beginRecording();
    await device.recordAndTick(30);

    await device.recording.finish();

    const chunkPath = `document/Recordings/user/${device.sessionId}/0.chunk`;
    const storedBytes = Buffer.from(await device.fileSystem.readBytes(chunkPath));
    expect(device.fileSystem.listPaths('document')).toEqual([chunkPath]);
    expect(storedBytes.includes(NOISE_AUDIO.aac.subarray(0, 32))).toBe(false);
  });

  test('a frame that is half written at a tick is kept', async () => {
    const device = await beginRecording();
    const path = device.recorder.getCapturePath();
    const frame = NOISE_AUDIO.aac.subarray(0, 200);
    device.fileSystem.appendBytes(path, frame.subarray(0, 90));
    await device.recording.saveProgress();
    device.fileSystem.appendBytes(path, frame.subarray(90));

    await device.recording.finish();

    expect((await device.readChunks(device.sessionId))[0].audioBytes).toEqual(frame);
  });

  test('a part that a power loss corrupted is read again from the capture file', async () => {
    const device = await beginRecording();
    await device.recordAndTick(70);
    await device.recordAndTick(10);
    const [firstPartPath] = device.fileSystem.listPaths(
      `document/Recordings/user/${device.sessionId}/parts`,
    );
    device.fileSystem.writeBytes(firstPartPath, new Uint8Array(100));

    await device.launch();
    await device.recording.finish();

    expect(await device.getChunkDurations()).toEqual([60, 20]);
  });

  test('discarding an open recording stops the recorder and removes every file', async () => {
    const device = await beginRecording();
    await device.recordAndTick(70);

    await device.recording.discard(device.sessionId);

    expect(device.recorder.isRecording()).toBe(false);
    expect(device.fileSystem.listPaths('document')).toEqual([]);
    expect(device.getRow()).toBeNull();
  });

  test('erasing removes the chunks and the capture file', async () => {
    const device = await beginRecording();
    await device.recordAndTick(70);
    await device.recording.stop();

    device.localRecordings.erase();

    expect(device.fileSystem.listPaths('document')).toEqual([]);
  });
});
