import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';

/** Before Android 13 the library only states a preference for on-device recognition. */
const ON_DEVICE_API_LEVEL = 33;
const APP_LANGUAGE_TAG = 'en-US';
const LEVEL_INTERVAL_MS = 120;
const MAX_VOLUME = 10;

/** Silence is not an error. Any code that is missing here is `failed`, which may be transient. */
const ERROR_CODES = {
  'no-speech': null,
  'speech-timeout': null,
  aborted: null,
  interrupted: 'interrupted',
  'not-allowed': 'permission',
  'service-not-allowed': 'unavailable',
  'language-not-supported': 'unavailable',
};

function supportsOnDevice() {
  if (Platform.OS === 'android' && Platform.Version < ON_DEVICE_API_LEVEL) return false;
  return recognizer.supportsOnDeviceRecognition();
}

/** iOS needs its speech recognition permission only to send audio to Apple. */
async function requestPermission({ isOnDevice }) {
  const { granted } = isOnDevice
    ? await recognizer.requestMicrophonePermissionsAsync()
    : await recognizer.requestPermissionsAsync();
  return granted;
}

/**
 * Starts one run and returns `{ stop, abort }`. `onEnd` gets null, `permission`, `unavailable`,
 * `interrupted` or `failed`. No callback runs after `onEnd` or `abort`.
 */
function start({ isOnDevice, onResult, onLevel, onEnd }) {
  let errorCode = null;
  const subscriptions = [
    recognizer.addListener('result', ({ results, isFinal }) =>
      onResult({ text: results[0]?.transcript ?? '', isFinal }),
    ),
    recognizer.addListener('volumechange', ({ value }) => onLevel(Math.max(0, value) / MAX_VOLUME)),
    recognizer.addListener('error', ({ error }) => {
      errorCode = error in ERROR_CODES ? ERROR_CODES[error] : 'failed';
    }),
    recognizer.addListener('end', () => {
      removeListeners();
      onEnd(errorCode);
    }),
  ];

  function removeListeners() {
    subscriptions.forEach((subscription) => subscription.remove());
  }

  function abort() {
    removeListeners();
    recognizer.abort();
  }

  recognizer.start({
    // iOS reports on-device support for the phone's language only, and silently goes online for a
    // language without it.
    lang: isOnDevice ? getLocales()[0].languageTag : APP_LANGUAGE_TAG,
    requiresOnDeviceRecognition: isOnDevice,
    continuous: true,
    interimResults: true,
    addsPunctuation: true,
    maxAlternatives: 1,
    iosTaskHint: 'dictation',
    androidIntentOptions: { EXTRA_MASK_OFFENSIVE_WORDS: false },
    volumeChangeEventOptions: { enabled: true, intervalMillis: LEVEL_INTERVAL_MS },
  });
  return { stop: () => recognizer.stop(), abort };
}

export const speechRecognizer = {
  isAvailable: () => supportsOnDevice() || recognizer.isRecognitionAvailable(),
  supportsOnDevice,
  requestPermission,
  start,
};
