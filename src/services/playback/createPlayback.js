import { createStore } from 'zustand/vanilla';
import { playChunks } from './playChunks.js';

const PLAYBACK_DIRECTORY = 'cache/playback';
const CLOSED_STATE = { sessionId: null, positionSec: 0, isPlaying: false, hasFailed: false };

/**
 * The player of recorded sessions. Decrypted audio exists only while it plays: a pause removes it,
 * and playing again decrypts from the position.
 *
 * `store` holds `sessionId`, `positionSec`, `isPlaying`, `hasFailed` and `rate`.
 */
export function createPlayback(dependencies) {
  const { recording, localRecordings, fileSystem, appState, keepAwake, logger } = dependencies;
  const store = createStore(() => ({ ...CLOSED_STATE, rate: 1 }));
  let player = null;
  let playCount = 0;
  let unsubscribers = [];

  function closePlayer(changes) {
    player?.close();
    player = null;
    store.setState({ isPlaying: false, ...changes });
  }

  const isRecording = () => recording.store.getState().status !== 'idle';
  const pause = () => closePlayer({});
  const close = () => closePlayer(CLOSED_STATE);

  const listener = {
    onPosition: (positionSec) =>
      // A cut starts up to one frame early, which must not move the position back.
      store.setState((state) => ({ positionSec: Math.max(state.positionSec, positionSec) })),
    onInterruption: pause,
    onEnd: () => closePlayer({ positionSec: 0 }),
    onError(error) {
      logger.error(error);
      closePlayer({ hasFailed: true });
    },
  };

  /** Playback changes the audio mode, which would end a recording. */
  function canPlay(sessionId) {
    return !isRecording() && localRecordings.get(sessionId)?.chunkCount > 0;
  }

  function clampPosition(sessionId, positionSec) {
    const durationSec = localRecordings.get(sessionId)?.durationSec ?? Infinity;
    return Math.min(Math.max(0, positionSec), durationSec);
  }

  /** Plays from `positionSec`. When the session cannot be played, it only moves the position. */
  function play(sessionId, positionSec) {
    const startSec = clampPosition(sessionId, positionSec);
    const isPlaying = canPlay(sessionId);
    closePlayer({ sessionId, positionSec: startSec, isPlaying, hasFailed: false });
    if (!isPlaying) return;
    playCount += 1;
    player = playChunks(dependencies, {
      recording: localRecordings.get(sessionId),
      startSec,
      rate: store.getState().rate,
      // A native player may still hold the previous file, so no path is reused.
      directory: `${PLAYBACK_DIRECTORY}/${playCount}`,
      listener,
    });
  }

  /** Moves the position, and keeps playing if that session is playing. */
  function seek(sessionId, positionSec) {
    const state = store.getState();
    if (state.isPlaying && state.sessionId === sessionId) return play(sessionId, positionSec);
    closePlayer({
      sessionId,
      positionSec: clampPosition(sessionId, positionSec),
      hasFailed: false,
    });
  }

  function setRate(rate) {
    store.setState({ rate });
    player?.setRate(rate);
  }

  /** A screen that locks would pause playback. During a recording the recorder owns the setting. */
  function updateKeepAwake({ isPlaying }, previousState) {
    if (isPlaying === previousState.isPlaying || isRecording()) return;
    keepAwake.setActive(isPlaying).catch(logger.error);
  }

  function start() {
    // A crash during playback leaves decrypted files behind.
    fileSystem.removeDirectory(PLAYBACK_DIRECTORY);
    unsubscribers = [
      store.subscribe(updateKeepAwake),
      recording.store.subscribe(() => isRecording() && pause()),
      appState.subscribe((state) => state === 'background' && pause()),
    ];
  }

  function stop() {
    close();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  return { store, play, pause, seek, setRate, close, start, stop };
}
