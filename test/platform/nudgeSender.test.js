import channelModule from 'expo-notifications/build/NotificationChannelManager';
import emitterModule from 'expo-notifications/build/NotificationsEmitterModule';
import permissionsModule from 'expo-notifications/build/NotificationPermissionsModule';
import schedulerModule from 'expo-notifications/build/NotificationScheduler';
import { Platform } from 'react-native';
import { createNudgeSender } from '../../src/platform/createNudgeSender.js';

// Only the native halves are replaced, so the library's own validation and mapping run.
jest.mock('expo-notifications/build/DevicePushTokenAutoRegistration.fx', () => ({}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({
  setNotificationChannelAsync: jest.fn(),
}));
jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [{ identifier: 'nudge-1', content: {} }],
}));
jest.mock('expo-notifications/build/NotificationPermissionsModule', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-notifications/build/NotificationsEmitterModule', () => {
  const nativeModule = {
    lastResponse: null,
    addListener: jest.fn(() => ({ remove() {} })),
    removeListeners() {},
    getLastNotificationResponse: () => nativeModule.lastResponse,
    clearLastNotificationResponse: () => void (nativeModule.lastResponse = null),
  };
  return nativeModule;
});

const NUDGE = {
  id: 'nudge-1',
  title: 'Afterword',
  body: 'A moment for you',
  url: '/homework/walk',
  scheduledFor: '2027-05-10T13:00:00.000Z',
};

const sender = createNudgeSender();

beforeEach(() => {
  jest.clearAllMocks();
  permissionsModule.getPermissionsAsync.mockResolvedValue({ granted: true });
});

test('a nudge is scheduled for its instant, under its ID', async () => {
  await sender.schedule(NUDGE);

  expect(schedulerModule.scheduleNotificationAsync).toHaveBeenCalledWith(
    'nudge-1',
    { title: 'Afterword', body: 'A moment for you', sound: true, data: { url: '/homework/walk' } },
    { type: 'date', timestamp: Date.UTC(2027, 4, 10, 13), channelId: 'nudges' },
  );
});

test('without permission nothing is scheduled', async () => {
  permissionsModule.getPermissionsAsync.mockResolvedValue({ granted: false });

  await sender.schedule(NUDGE);

  expect(schedulerModule.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test.each([
  [true, 'undetermined'],
  [false, 'denied'],
])('missing permission with canAskAgain %s is %s', async (canAskAgain, expectedPermission) => {
  permissionsModule.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

  expect(await sender.getPermission()).toBe(expectedPermission);
});

test('requesting permission reaches the system', async () => {
  await sender.requestPermission();

  expect(permissionsModule.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('Android has its channel by the time permission is requested', async () => {
  permissionsModule.requestPermissionsAsync.mockImplementationOnce(
    async () => channelModule.setNotificationChannelAsync.mock.calls.length,
  );

  await sender.requestPermission();

  const channelCount = await permissionsModule.requestPermissionsAsync.mock.results[0].value;
  expect(channelCount).toBe(Platform.OS === 'android' ? 1 : 0);
});

test('a listed nudge can be cancelled', async () => {
  const [id] = await sender.listScheduledIds();

  await sender.cancel(id);

  expect(schedulerModule.cancelScheduledNotificationAsync).toHaveBeenCalledWith('nudge-1');
});

test('the nudge that launched the app is opened once', () => {
  const content = { data: { url: '/homework/walk' } };
  emitterModule.lastResponse = { notification: { request: { content } } };
  const listener = jest.fn();

  sender.subscribeToOpens(listener)();
  sender.subscribeToOpens(listener)();

  expect(listener.mock.calls).toEqual([['/homework/walk']]);
});
