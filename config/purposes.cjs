/** The iOS purpose strings. */
const PURPOSES = {
  faceId: 'Afterword uses Face ID to keep your journal locked to everyone but you.',
  healthRead:
    'Afterword shows your sleep beside your mood. It stays on this phone and is never changed.',
  microphone: 'Afterword uses the microphone when you record a session or speak a reflection.',
  speechRecognition:
    'Afterword turns a spoken reflection into text. It asks before using online dictation.',

  // The app never requests these two. App Store Connect rejects an upload whose libraries link the
  // APIs without a purpose string (ITMS-90683).
  healthWrite: 'Afterword only reads your sleep. It never adds to or changes your Health data.',
  motion: 'Afterword moves your topic circles as you tilt the phone. It keeps no motion data.',
};

module.exports = { PURPOSES };
