import { jest } from '@jest/globals';
import { beginRecording, launchDevice } from '../../support/openRecording.js';

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'performance'] });
afterEach(() => jest.clearAllTimers());

describe('commands', () => {
  test('Stop stores a provisional session that is uploading', async () => {
    const device = await beginRecording();
    device.recorder.recordFor(90);

    await device.recording.finish();

    expect(device.sessions.get(device.sessionId)).toMatchObject({
      revision: 0,
      status: 'uploading',
      durationSec: 90,
      appointmentId: 'appointment',
      consent: true,
    });
  });

  test('a repeated begin is refused', async () => {
    const device = await beginRecording();

    await expect(device.recording.begin()).rejects.toThrow('status must be idle');
  });

  test('a repeated Stop does nothing', async () => {
    const { recording, sessionId } = await beginRecording();

    expect(await Promise.all([recording.finish(), recording.finish()])).toEqual([sessionId, null]);
  });

  test('the screen stays awake only while recording', async () => {
    const device = await beginRecording();
    const wasActive = device.keepAwake.isActive;

    await device.recording.pause();

    expect([wasActive, device.keepAwake.isActive]).toEqual([true, false]);
  });

  test('a mark is stored at the recorded offset and survives a crash', async () => {
    const device = await beginRecording();
    device.recorder.recordFor(75.5);

    await device.recording.markMoment();
    await device.launch();

    expect(device.getRow().markerOffsetsSec).toEqual([75]);
  });

  test('a mark right after another is the same moment', async () => {
    const device = await beginRecording();
    for (const durationSec of [20.5, 2, 20]) {
      device.recorder.recordFor(durationSec);
      await device.recording.markMoment();
    }

    expect(device.getRow().markerOffsetsSec).toEqual([20, 42]);
  });

  test('a tick that changes only the duration does not notify the state store', async () => {
    const device = await beginRecording();
    const listener = jest.fn();
    device.recording.store.subscribe(listener);

    await device.recordAndTick(1);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('refusals and failures', () => {
  test('a recorder that fails to start leaves its session open for Resume', async () => {
    const device = await launchDevice();
    const { prepareCapture } = device.recorder;
    jest.spyOn(device.recorder, 'prepareCapture').mockImplementationOnce(async (options) => ({
      ...(await prepareCapture(options)),
      start() {
        throw new Error('audio session is busy');
      },
    }));
    await expect(device.recording.begin()).rejects.toThrow('audio session is busy');

    await device.recording.resume();

    const [sessionId] = device.sessions.keys();
    expect(device.recording.store.getState()).toMatchObject({ status: 'recording', sessionId });
  });

  test('a denied permission creates no session', async () => {
    const device = await launchDevice();
    device.recorder.isPermissionGranted = false;

    await expect(device.recording.begin()).rejects.toMatchObject({ code: 'permissionDenied' });

    expect(device.sessions.size).toBe(0);
  });

  test('a permission revoked during a pause keeps the recording paused', async () => {
    const device = await beginRecording();
    await device.recording.pause();
    device.recorder.isPermissionGranted = false;

    await expect(device.recording.resume()).rejects.toMatchObject({ code: 'permissionDenied' });

    expect(device.getState().status).toBe('paused');
  });

  test('a full disk refuses to begin', async () => {
    const device = await launchDevice();
    device.fileSystem.setAvailableBytes(60_000_000);

    await expect(device.recording.begin()).rejects.toMatchObject({ code: 'storageFull' });
  });

  test('a disk that fills up stops the recorder and keeps the audio', async () => {
    const device = await beginRecording();
    device.fileSystem.setAvailableBytes(60_010_000);

    await device.recordAndTick(16);

    expect(device.getState()).toMatchObject({ status: 'paused', pauseReason: 'storageFull' });
    expect(device.recording.durationStore.getState().durationSec).toBe(16);
  });

  test('a Stop that cannot write can be repeated without loss', async () => {
    const device = await beginRecording();
    device.recorder.recordFor(90);
    device.fileSystem.setAvailableBytes(0);
    await expect(device.recording.finish()).rejects.toThrow('No space left');
    device.fileSystem.setAvailableBytes(1_000_000);

    await device.recording.finish();

    expect(await device.getChunkDurations()).toEqual([60, 30]);
  });
});
