import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

const UPDATE_INTERVAL_MS = 250;

/** Loads one audio file, paused. */
function openFile(uri) {
  const player = createAudioPlayer({ uri }, { updateInterval: UPDATE_INTERVAL_MS });
  let onProgress = null;
  let hasStarted = false;
  let subscription;

  // The listener is attached at once, since a file can fail to load before it is played.
  const finalStatus = new Promise((resolve) => {
    subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error || status.didJustFinish) return resolve(status);
      // Both platforms report `playing: false` while the file loads.
      hasStarted ||= status.playing;
      if (hasStarted) onProgress({ positionSec: status.currentTime, isPlaying: status.playing });
    });
  });

  /** Resolves at the end of the file. `listener` receives `{ positionSec, isPlaying }`. */
  async function play(listener) {
    onProgress = listener;
    player.play();
    const { error } = await finalStatus;
    if (error) throw new Error(`Playback of uri ${uri} failed: ${error}`);
  }

  function close() {
    subscription.remove();
    player.pause();
    player.remove();
    player.release();
  }

  return { play, setRate: (rate) => player.setPlaybackRate(rate), close };
}

export const audioPlayer = {
  /** Routes audio to the speaker, also in silent mode. On iOS this stops a running recorder. */
  prepare: () => setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' }),
  openFile,
};
