import { createAudioSource, SILENT_ADTS_FRAME } from './audioSource.js';

const REAL_TIME_STEP_SEC = 0.25;
const SILENT_LEVEL_DB = -160;

/** Rises and falls like syllables within phrases. */
function getSpeechLevelDb(timeSec) {
  return -50 + 38 * Math.abs(Math.sin(timeSec * 7.3) * Math.sin(timeSec * 1.9));
}

/**
 * src/platform/recording/recorder.js without a microphone. It appends real audio to a capture
 * file: on `recordFor`, and also continuously when `isRealTime` is set before a capture starts.
 */
export function createFakeRecorder({ fileSystem, clock }) {
  let source = createAudioSource({ format: 'aac', bytes: SILENT_ADTS_FRAME });
  let current = null;

  function recordFor(durationSec) {
    if (!current?.isRecording) return;
    for (const segment of source.readSegments(durationSec)) {
      fileSystem.appendBytes(current.path, segment);
    }
  }

  function stopCapture() {
    clearInterval(current?.timer);
    current = null;
  }

  async function prepareCapture({ onEnd }) {
    if (!recorder.isMicrophoneAvailable) throw new Error('Failed to configure audio session');
    const path = `${recorder.captureDirectory}/recording-${crypto.randomUUID()}.${source.format}`;
    fileSystem.writeBytes(path, source.header);
    current = { path, onEnd, isRecording: false };
    return {
      path,
      canRecordInBackground: recorder.canRecordInBackground,
      start() {
        current.isRecording = true;
        if (!recorder.isRealTime) return;
        current.timer = setInterval(recordFor, REAL_TIME_STEP_SEC * 1000, REAL_TIME_STEP_SEC);
      },
      isRecording: recorder.isRecording,
      getLevelDb: () =>
        recorder.isSilent ? SILENT_LEVEL_DB : getSpeechLevelDb(clock.getMonotonicMs() / 1000),
      selectBuiltInMicrophone: async () => {},
      stop: async () => stopCapture(),
    };
  }

  const recorder = {
    captureDirectory: 'document/Audio',
    getFormat: () => source.format,
    requestPermission: async () => recorder.isPermissionGranted,
    prepareCapture,

    isPermissionGranted: true,
    isMicrophoneAvailable: true,
    canRecordInBackground: true,
    isSilent: false,
    isRealTime: false,
    isRecording: () => current?.isRecording ?? false,
    getCapturePath: () => current.path,
    recordFor,
    rewind: () => source.rewind(),
    setAudio(audio) {
      source = createAudioSource(audio);
    },
    /** A phone call on iOS pauses the recorder and emits no event. */
    beginCall() {
      if (current) current.isRecording = false;
    },
    /** iOS resumes by itself after a call, and may then restart the file. */
    endCall({ overwritesFile = false } = {}) {
      if (!current) return;
      if (overwritesFile) fileSystem.writeBytes(current.path, source.header);
      current.isRecording = true;
    },
    /** The Stop button of Android's notification, or a failure of the native recorder. */
    endCapture({ isStoppedByUser }) {
      current.isRecording = false;
      return current.onEnd({ isStoppedByUser });
    },
  };
  return recorder;
}

export function createFakeKeepAwake() {
  const keepAwake = {
    isActive: false,
    async setActive(isActive) {
      keepAwake.isActive = isActive;
    },
  };
  return keepAwake;
}
