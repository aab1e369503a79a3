import { jest } from '@jest/globals';
import { beginRecording } from '../../support/openRecording.js';

const HOUR_MS = 3_600_000;

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'performance'] });
afterEach(() => jest.clearAllTimers());

describe('interruptions', () => {
  test('a call at 2:30 is shown, and Resume continues the same session', async () => {
    const device = await beginRecording('wav');
    await device.recordAndTick(150);
    device.recorder.beginCall();
    await device.waitAndTick(1);
    const statusDuringCall = device.getState().status;

    await device.recording.resume();
    device.recorder.recordFor(30);
    await device.recording.finish();

    expect(statusDuringCall).toBe('interrupted');
    expect(await device.getChunkDurations()).toEqual([60, 60, 60]);
  });

  test('recording continues and reports the gap when iOS resumes after a call', async () => {
    const device = await beginRecording('wav');
    await device.recordAndTick(10);
    device.recorder.beginCall();
    await device.waitAndTick(2);

    device.recorder.endCall();
    await device.recordAndTick(5);

    expect(device.getState()).toMatchObject({ status: 'recording', hasGap: true });
  });

  test('a call during which no timer fired is reported as a gap', async () => {
    const device = await beginRecording('wav');
    await device.recordAndTick(10);
    device.clock.advance(120_000);

    await device.recordAndTick(5);

    expect(device.getState()).toMatchObject({ status: 'recording', hasGap: true });
  });

  test.each([5, 40])(
    'a file overwritten with %d seconds keeps both stretches',
    async (addedSec) => {
      const device = await beginRecording('wav');
      await device.recordAndTick(15);
      device.recorder.endCall({ overwritesFile: true });
      device.recorder.recordFor(addedSec);

      await device.recording.finish();

      expect(await device.getChunkDurations()).toEqual([15 + addedSec]);
    },
  );

  test('a file that stops growing is an interruption', async () => {
    const device = await beginRecording();
    await device.recordAndTick(10);

    await device.waitAndTick(6);

    expect(device.getState().status).toBe('interrupted');
  });

  test('the end of a call does not resume a paused recording', async () => {
    const device = await beginRecording('wav');
    await device.recording.pause();

    device.recorder.endCall();

    expect(device.recorder.isRecording()).toBe(false);
  });

  test('a recorder failure keeps the audio and waits for Resume', async () => {
    const device = await beginRecording();
    device.recorder.recordFor(16);

    await device.recorder.endCapture({ isStoppedByUser: false });

    expect(device.getState().status).toBe('interrupted');
    expect(device.recording.durationStore.getState().durationSec).toBe(16);
  });

  test('the Stop button of the Android notification finishes the session', async () => {
    const device = await beginRecording();
    device.recorder.recordFor(16);

    await device.recorder.endCapture({ isStoppedByUser: true });

    expect(device.getRow()).toMatchObject({ isFinished: true, endReason: 'notification' });
  });

  test('a flat input level for 10 seconds is reported as silence', async () => {
    const device = await beginRecording();
    device.recorder.isSilent = true;

    await device.recordAndTick(10);

    expect(device.getState().isSilent).toBe(true);
  });

  test('the silence warning ends with the first sound', async () => {
    const device = await beginRecording();
    device.recorder.isSilent = true;
    await device.recordAndTick(10);
    device.recorder.isSilent = false;

    await device.recordAndTick(1);

    expect(device.getState().isSilent).toBe(false);
  });
});

describe('recovery', () => {
  test('a recent recording is offered as paused', async () => {
    const device = await beginRecording();
    device.recorder.recordFor(16);

    await device.launch();

    expect(device.getState()).toMatchObject({
      status: 'paused',
      pauseReason: 'recovered',
      sessionId: device.sessionId,
    });
  });

  test('a recording from hours ago is finished without a question', async () => {
    const device = await beginRecording();
    device.recorder.recordFor(16);
    device.clock.advance(4 * HOUR_MS);

    await device.launch();

    expect(device.getRow()).toMatchObject({ isFinished: true, endReason: 'recovered' });
  });
});
