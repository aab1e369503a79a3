import { jest } from '@jest/globals';
import { beginRecording, launchDevice } from '../../support/openRecording.js';

const HOUR_MS = 3_600_000;

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'performance'] });
afterEach(() => jest.clearAllTimers());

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
