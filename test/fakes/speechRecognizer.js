/** Recognizes only what it is told to. `runs` records the options of each start. */
export function createFakeSpeechRecognizer() {
  let callbacks = null;
  const recognizer = {
    runs: [],
    isInstalled: true,
    isOnDeviceSupported: true,
    isPermissionGranted: true,
    endsOnStop: true,
    isAvailable: () => recognizer.isInstalled,
    supportsOnDevice: () => recognizer.isOnDeviceSupported,
    requestPermission: async () => recognizer.isPermissionGranted,
    isListening: () => callbacks !== null,

    start({ isOnDevice, ...runCallbacks }) {
      recognizer.runs.push({ isOnDevice });
      callbacks = runCallbacks;
      return {
        stop: () => recognizer.endsOnStop && recognizer.emitEnd(),
        abort: () => void (callbacks = null),
      };
    },

    emitResult: (text, { isFinal = false } = {}) => callbacks?.onResult({ text, isFinal }),
    emitLevel: (level) => callbacks?.onLevel(level),
    emitEnd(errorCode = null) {
      const endedCallbacks = callbacks;
      callbacks = null;
      endedCallbacks?.onEnd(errorCode);
    },
  };
  return recognizer;
}
