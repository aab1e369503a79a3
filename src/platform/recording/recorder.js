import { SAMPLE_RATE_HZ } from 'afterword-functions/domain/limits';
import {
  AudioModule,
  AudioQuality,
  IOSOutputFormat,
  requestNotificationPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { Platform } from 'react-native';

const SILENT_LEVEL_DB = -160;
const LEVEL_MAX_AGE_MS = 80;
const BUILT_IN_INPUT_TYPE = 'MicrophoneBuiltIn';
const NOTIFICATION_PERMISSION_API_LEVEL = 33;

/** Both containers stay readable while they grow and after a crash, which M4A does not. */
const RECORDING_OPTIONS = {
  directory: 'document',
  sampleRate: SAMPLE_RATE_HZ,
  numberOfChannels: 1,
  isMeteringEnabled: true,
  ...Platform.select({
    ios: { extension: '.wav', bitRate: SAMPLE_RATE_HZ * 16 },
    android: { extension: '.aac', bitRate: 32_000 },
  }),
  ios: {
    outputFormat: IOSOutputFormat.LINEARPCM,
    audioQuality: AudioQuality.HIGH,
    linearPCMBitDepth: 16,
    linearPCMIsBigEndian: false,
    linearPCMIsFloat: false,
  },
  android: { outputFormat: 'aac_adts', audioEncoder: 'aac' },
};

/** From Android 13, background recording needs its notification, or preparing throws. */
async function requestBackgroundRecording() {
  if (Platform.OS !== 'android' || Platform.Version < NOTIFICATION_PERMISSION_API_LEVEL)
    return true;
  return (await requestNotificationPermissionsAsync()).granted;
}

/** expo-audio chooses this directory and the name of each file. */
const CAPTURE_DIRECTORY = Platform.select({ ios: 'document/ExpoAudio', android: 'document/Audio' });

function getCapturePath(uri) {
  return ['document', ...uri.split('/').slice(-2)].join('/');
}

/** iOS prefers a connected headset, whose microphone would miss the therapist. */
async function selectBuiltInMicrophone(nativeRecorder) {
  if (Platform.OS !== 'ios') return;
  if ((await nativeRecorder.getCurrentInput()).type === BUILT_IN_INPUT_TYPE) return;
  const input = nativeRecorder
    .getAvailableInputs()
    .find(({ type }) => type === BUILT_IN_INPUT_TYPE);
  if (input) nativeRecorder.setInput(input.uid);
}

/**
 * Android reports the peak since the previous reading. The meter and the silence check both read
 * it, and the later one would get silence, so they share a recent reading.
 */
function createLevelReader(nativeRecorder) {
  let levelDb = SILENT_LEVEL_DB;
  let readAtMs = -Infinity;
  return function getLevelDb() {
    if (performance.now() - readAtMs >= LEVEL_MAX_AGE_MS) {
      levelDb = nativeRecorder.getStatus().metering ?? SILENT_LEVEL_DB;
      readAtMs = performance.now();
    }
    return levelDb;
  };
}

async function releaseRecorder(nativeRecorder) {
  nativeRecorder.release();
  await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
}

/**
 * Prepares a new capture file with its own native recorder. A capture has no pause, because iOS
 * resumes a paused recorder after a phone call. `onEnd({ isStoppedByUser })` reports an end that
 * `stop` did not cause.
 */
async function prepareCapture({ onEnd }) {
  const canRecordInBackground = await requestBackgroundRecording();
  await setAudioModeAsync({
    allowsRecording: true,
    playsInSilentMode: true,
    allowsBackgroundRecording: canRecordInBackground,
    // Another app's audio does not interrupt a mixable session.
    interruptionMode: 'mixWithOthers',
  });
  // The constructor takes the platform's options at the top level.
  const nativeRecorder = new AudioModule.AudioRecorder({
    ...RECORDING_OPTIONS,
    ...RECORDING_OPTIONS[Platform.OS],
  });
  try {
    await nativeRecorder.prepareToRecordAsync(RECORDING_OPTIONS);
  } catch (error) {
    await releaseRecorder(nativeRecorder);
    throw error;
  }
  const subscription = nativeRecorder.addListener('recordingStatusUpdate', (status) => {
    // Only Android has a system Stop button. iOS reports some failures without `hasError`.
    if (status.isFinished)
      onEnd({ isStoppedByUser: Platform.OS === 'android' && !status.hasError });
  });

  return {
    path: getCapturePath(nativeRecorder.uri),
    canRecordInBackground,
    start: (maxDurationSec) => nativeRecorder.record({ forDuration: maxDurationSec }),
    // `getStatus().isRecording` is cached on iOS and stays true after the system stops the recorder.
    isRecording: () => nativeRecorder.isRecording,
    getLevelDb: createLevelReader(nativeRecorder),
    selectBuiltInMicrophone: () => selectBuiltInMicrophone(nativeRecorder),
    async stop() {
      subscription.remove();
      try {
        await nativeRecorder.stop();
      } finally {
        await releaseRecorder(nativeRecorder);
      }
    },
  };
}

export const recorder = {
  captureDirectory: CAPTURE_DIRECTORY,
  getFormat: () => RECORDING_OPTIONS.extension.slice(1),
  requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
  prepareCapture,
};
