import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { accelerometer } from '../../src/platform/accelerometer.js';

// expo-sensors loads every sensor, and jest-expo has no mock of Android's light sensor.
jest.mock('expo-sensors/build/ExpoLightSensor', () => ({}));

const subscription = { remove: jest.fn() };

beforeEach(() => {
  jest.spyOn(Accelerometer, 'setUpdateInterval').mockReturnValue();
  jest.spyOn(Accelerometer, 'addListener').mockReturnValue(subscription);
});

test('an upright phone with its right edge lowered has gravity down and to the right', () => {
  const listener = jest.fn();
  accelerometer.subscribe(listener);
  const [emitSample] = Accelerometer.addListener.mock.lastCall;

  emitSample(Platform.select({ ios: { x: 0.6, y: -0.8 }, android: { x: -0.6, y: 0.8 } }));

  expect(listener).toHaveBeenCalledWith({ x: 0.6, y: 0.8 });
});

test('unsubscribing removes the native listener', () => {
  const unsubscribe = accelerometer.subscribe(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
