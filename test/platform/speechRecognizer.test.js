import { ExpoSpeechRecognitionModule as nativeModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { speechRecognizer } from '../../src/platform/speechRecognizer.js';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-GB' }] }));
jest.mock('expo-speech-recognition/build/ExpoSpeechRecognitionModule', () => {
  const emitter = new (require('node:events'))();
  return {
    ExpoSpeechRecognitionModule: {
      emit: (name, event) => emitter.emit(name, event),
      addListener(name, listener) {
        emitter.on(name, listener);
        return { remove: () => emitter.off(name, listener) };
      },
      start: jest.fn(),
      abort: jest.fn(),
      supportsOnDeviceRecognition: () => true,
      requestMicrophonePermissionsAsync: async () => ({ granted: true }),
      requestPermissionsAsync: async () => ({ granted: false }),
    },
  };
});

function startRun() {
  const callbacks = { onResult: jest.fn(), onLevel: jest.fn(), onEnd: jest.fn() };
  return { ...callbacks, ...speechRecognizer.start({ isOnDevice: true, ...callbacks }) };
}

afterEach(() => {
  nativeModule.emit('end');
  jest.restoreAllMocks();
});

test('a run is continuous, on the device and in the language of the phone', () => {
  startRun();

  expect(nativeModule.start.mock.lastCall[0]).toMatchObject({
    lang: 'en-GB',
    continuous: true,
    interimResults: true,
    requiresOnDeviceRecognition: true,
  });
});

test('a result reports its best transcript', () => {
  const { onResult } = startRun();

  nativeModule.emit('result', { isFinal: true, results: [{ transcript: 'Hello' }] });

  expect(onResult.mock.calls).toEqual([[{ text: 'Hello', isFinal: true }]]);
});

test('volumes from -2 to 10 become levels from 0 to 1', () => {
  const { onLevel } = startRun();

  [-2, 5, 10].forEach((value) => nativeModule.emit('volumechange', { value }));

  expect(onLevel.mock.calls).toEqual([[0], [0.5], [1]]);
});

test.each([
  ['no-speech', null],
  ['not-allowed', 'permission'],
  ['language-not-supported', 'unavailable'],
  ['interrupted', 'interrupted'],
  ['network', 'failed'],
])('the error %s ends the run once, with %s', (error, expectedCode) => {
  const { onEnd } = startRun();

  nativeModule.emit('error', { error });
  nativeModule.emit('end');
  nativeModule.emit('end');

  expect(onEnd.mock.calls).toEqual([[expectedCode]]);
});

test('an aborted run reports nothing more', () => {
  const { abort, onEnd } = startRun();

  abort();
  nativeModule.emit('end');

  expect(onEnd).not.toHaveBeenCalled();
});

test('only online recognition needs the speech recognition permission', async () => {
  expect(await speechRecognizer.requestPermission({ isOnDevice: true })).toBe(true);
  expect(await speechRecognizer.requestPermission({ isOnDevice: false })).toBe(false);
});

test('Android 12 does not count as on-device, since it may go online', () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(32);

  expect(speechRecognizer.supportsOnDevice()).toBe(Platform.OS !== 'android');
});
