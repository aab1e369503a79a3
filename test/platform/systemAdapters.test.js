import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { render } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { getCalendars } from 'expo-localization';
import { Appearance, BackHandler, Platform } from 'react-native';
import { backButton } from '../../src/platform/backButton.js';
import { colorScheme } from '../../src/platform/colorScheme.js';
import { DateTimePicker } from '../../src/platform/DateTimePicker.js';
import { hapticsEngine } from '../../src/platform/hapticsEngine.js';
import { locale } from '../../src/platform/locale.js';
import { createNetwork } from '../../src/platform/network.js';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

function renderPicker(props) {
  render(<DateTimePicker onClose={jest.fn()} {...props} />);
  const nativeCall = Platform.OS === 'android' ? DateTimePickerAndroid.open : NativePicker;
  return nativeCall.mock.lastCall[0];
}

test.each([
  [true, true],
  [false, false],
  [null, true],
])('a connection state of %s means isOnline %s', (isConnected, expected) => {
  const network = createNetwork();

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(network.isOnline()).toBe(expected);
});

test('the reachability probe to a third party is turned off', () => {
  createNetwork();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  ['Asia/Kathmandu', 'Asia/Kathmandu'],
  ['Mars/Olympus', 'UTC'],
  [null, 'UTC'],
])('a phone zone of %s is read as %s', (timeZone, expected) => {
  getCalendars.mockReturnValue([{ timeZone }]);

  expect(locale.getTimeZone()).toBe(expected);
});

test('a success haptic is the success notification', () => {
  hapticsEngine.play('success');

  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
});

test('an intercepted Back press does not reach the navigator', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const stopIntercepting = backButton.intercept(jest.fn());

  expect(addListener.mock.lastCall[1]()).toBe(true);
  stopIntercepting();
});

test.each([
  ['date', '2027-03-14'],
  ['time', '02:30'],
])('the %s picker returns %s unchanged', (mode, value) => {
  const onChange = jest.fn();
  const nativeProps = renderPicker({ mode, value, onChange });

  nativeProps.onValueChange({}, nativeProps.value);

  expect(onChange).toHaveBeenCalledWith(value);
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the appearance %s sets the native color scheme to %s', (appearance, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});

  colorScheme.setAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
