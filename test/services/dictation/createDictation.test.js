import { jest } from '@jest/globals';
import { createStore } from 'zustand/vanilla';
import { createDictation } from '../../../src/services/dictation/createDictation.js';
import { createFakeDevice } from '../../fakes/createFakeDevice.js';

let device;
let recognizer;
let recording;
let dictation;

beforeEach(() => {
  jest.useFakeTimers();
  device = createFakeDevice();
  recognizer = device.speechRecognizer;
  recording = { store: createStore(() => ({ status: 'idle' })) };
  dictation = createDictation({ ...device, recording });
  dictation.start();
});
afterEach(() => jest.useRealTimers());

function getOutcome() {
  const { status, problem, transcript } = dictation.store.getState();
  return { status, problem, text: transcript.finalText };
}

test('dictation runs on the device', async () => {
  await dictation.begin();

  expect(recognizer.runs).toEqual([{ isOnDevice: true }]);
});

test('the screen stays awake only while listening', async () => {
  await dictation.begin();
  const wasAwake = device.keepAwake.isActive;

  dictation.finish();

  expect([wasAwake, device.keepAwake.isActive]).toEqual([true, false]);
});

test('without on-device recognition nothing starts before consent', async () => {
  recognizer.isOnDeviceSupported = false;

  await dictation.begin();

  expect(getOutcome().problem).toBe('onlineConsent');
  expect(recognizer.runs).toEqual([]);
});

test('a missing on-device language asks for consent, which starts the online recognizer', async () => {
  await dictation.begin();
  recognizer.emitEnd('unavailable');
  const { problem } = getOutcome();

  await dictation.answerOnlineConsent(true);

  expect(problem).toBe('onlineConsent');
  expect(recognizer.runs).toEqual([{ isOnDevice: true }, { isOnDevice: false }]);
});

test.each([
  ['isPermissionGranted', 'permission'],
  ['isInstalled', 'unavailable'],
])('with %s false the problem is %s', async (setting, problem) => {
  recognizer[setting] = false;

  await dictation.begin();

  expect(getOutcome()).toEqual({ status: 'idle', problem, text: '' });
});

test('a long silence never ends dictation', async () => {
  await dictation.begin();

  for (let index = 0; index < 20; index += 1) {
    jest.advanceTimersByTime(5_000);
    recognizer.emitEnd();
  }

  expect(recognizer.isListening()).toBe(true);
});

test('a transient failure restarts the recognizer', async () => {
  await dictation.begin();

  recognizer.emitEnd('failed');
  jest.advanceTimersByTime(400);

  expect(recognizer.isListening()).toBe(true);
});

test('three failures in a row end dictation and keep the text', async () => {
  await dictation.begin();
  recognizer.emitResult('So far');

  for (let index = 0; index < 3; index += 1) {
    recognizer.emitEnd('failed');
    jest.advanceTimersByTime(400);
  }

  expect(getOutcome()).toEqual({ status: 'idle', problem: 'failed', text: 'So far' });
});

test('a phone call ends dictation and keeps the text', async () => {
  await dictation.begin();
  recognizer.emitResult('So far');

  recognizer.emitEnd('interrupted');

  expect(getOutcome()).toEqual({ status: 'idle', problem: 'interrupted', text: 'So far' });
});

test('the final result that follows Stop is kept', async () => {
  recognizer.endsOnStop = false;
  await dictation.begin();
  recognizer.emitResult('So far');

  dictation.finish();
  recognizer.emitResult('So far so good.', { isFinal: true });
  recognizer.emitEnd();

  expect(getOutcome()).toEqual({ status: 'idle', problem: null, text: 'So far so good.' });
});

test('a recognizer that ignores Stop is aborted after the timeout', async () => {
  recognizer.endsOnStop = false;
  await dictation.begin();

  dictation.finish();
  jest.advanceTimersByTime(2_000);

  expect([getOutcome().status, recognizer.isListening()]).toEqual(['idle', false]);
});

test('leaving the app releases the microphone', async () => {
  await dictation.begin();

  device.appState.setState('background');

  expect(recognizer.isListening()).toBe(false);
});

test('cancelling during the permission dialog starts nothing', async () => {
  const beginning = dictation.begin();

  dictation.cancel();
  await beginning;

  expect(recognizer.runs).toEqual([]);
});

test('dictation does not start while a recording is open', async () => {
  recording.store.setState({ status: 'paused' });

  await dictation.begin();

  expect(recognizer.runs).toEqual([]);
});

test('a recording that starts ends dictation', async () => {
  await dictation.begin();

  recording.store.setState({ status: 'recording' });

  expect(recognizer.isListening()).toBe(false);
});
