// Each library's own stand-in for its native half. Device adapters are passed in, never mocked.
import 'react-native-gesture-handler/jestSetup.js';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: jest.fn(() => false),
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

// Nothing is laid out in Jest, so FlashList is told that the screen is a tall phone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const screenLayout = { x: 0, y: 0, width: 390, height: 2_000 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => screenLayout,
    measureFirstChildLayout: () => ({ ...screenLayout, height: 0 }),
    measureItemLayout: () => ({ ...screenLayout, height: 100 }),
  };
});

// A native build embeds the app configuration, from which the router reads its URL scheme.
jest.mock('expo-constants', () => {
  const constants = jest.requireActual('expo-constants');
  const expoConfig = { scheme: 'afterword', android: { package: 'com.example.afterword' } };
  return { ...constants, __esModule: true, default: { executionEnvironment: 'bare', expoConfig } };
});

// Loading the routes blocks Node past the emulators' keep-alive time, and Node's fetch, unlike a
// phone's, does not retry on a connection that closed meanwhile. So no connection is reused.
const nodeFetch = globalThis.fetch;
globalThis.fetch = (url, options) =>
  nodeFetch(url, { ...options, headers: { ...options?.headers, Connection: 'close' } });
