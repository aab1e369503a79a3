import { jest } from '@jest/globals';
import { createRecordingDevice, NOISE_AUDIO } from '../../support/recordingDevice.js';

const HOUR_MS = 3_600_000;

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'performance'] });
afterEach(() => jest.clearAllTimers());

async function launchDevice(format = 'aac') {
  const device = createRecordingDevice(format);
  await device.launch();
  return device;
}

async function beginRecording(format) {
  const device = await launchDevice(format);
  const sessionId = await device.recording.begin({ appointmentId: 'appointment' });
  return Object.assign(device, {
    sessionId,
    getState: () => device.recording.store.getState(),
    getRow: () => device.localRecordings.get(sessionId),
    async recordAndTick(durationSec) {
      device.clock.advance(durationSec * 1000);
      device.recorder.recordFor(durationSec);
      await device.recording.saveProgress();
    },
    async waitAndTick(durationSec) {
      device.clock.advance(durationSec * 1000);
      await device.recording.saveProgress();
    },
    async getChunkDurations() {
      return (await device.readChunks(sessionId)).map((chunk) => Math.round(chunk.durationSec));
    },
  });
}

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

describe('a locked phone', () => {
  test('10 minutes without a timer are chunked on return to the foreground', async () => {
    const device = await beginRecording();
    device.appState.setState('background');
    await device.recording.saveProgress();
    device.clock.advance(602_000);
    device.recorder.recordFor(602);
    const nextDuration = new Promise((resolve) =>
      device.recording.durationStore.subscribe(resolve),
    );

    device.appState.setState('active');
    await nextDuration;

    expect(device.getRow().chunkCount).toBe(10);
    expect(device.getState().hasGap).toBe(false);
  });

  test('audio beyond 3 hours is cut and the session ends', async () => {
    const device = await beginRecording();

    await device.recordAndTick(10_900);

    expect(device.getRow()).toMatchObject({
      chunkCount: 180,
      durationSec: 10_800,
      isFinished: true,
      endReason: 'limit',
    });
  });

  test('the limit warning starts at 2 h 50 min', async () => {
    const device = await beginRecording();
    await device.recordAndTick(10_199);
    const wasNearLimit = device.getState().isNearLimit;

    await device.recordAndTick(1);

    expect([wasNearLimit, device.getState().isNearLimit]).toEqual([false, true]);
  });
});

describe('the notification at 2 h 50 min', () => {
  async function beginWithNotifications() {
    const device = await launchDevice();
    device.nudgeSender.permission = 'granted';
    await device.recording.begin();
    return device;
  }

  async function listDelaysSec({ nudgeSender, clock }) {
    await jest.advanceTimersByTimeAsync(0);
    const getDelaySec = ({ scheduledFor }) => (new Date(scheduledFor) - clock.now()) / 1000;
    return nudgeSender.getScheduled().map(getDelaySec);
  }

  test('is scheduled at the start, since a locked phone runs no timer', async () => {
    const device = await beginWithNotifications();

    expect(await listDelaysSec(device)).toEqual([10_200]);
  });

  test('follows recorded time after a pause', async () => {
    const device = await beginWithNotifications();
    device.recorder.recordFor(64);
    await device.recording.pause();
    device.clock.advance(HOUR_MS);

    await device.recording.resume();

    expect(await listDelaysSec(device)).toEqual([10_136]);
  });

  test.each(['pause', 'finish', 'stop'])('is cancelled by %s', async (command) => {
    const device = await beginWithNotifications();

    await device.recording[command]();

    expect(await listDelaysSec(device)).toEqual([]);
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
