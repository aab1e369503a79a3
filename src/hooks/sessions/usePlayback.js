import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../useServices.js';

const IDLE_STATE = { positionSec: 0, isPlaying: false, hasFailed: false };

/** Subscribes to `select(state)`, where `state` is the playback state of one session. */
export function usePlayback(sessionId, select) {
  const { playback } = useServices();
  return useStore(playback.store, (state) =>
    select(state.sessionId === sessionId ? state : IDLE_STATE),
  );
}

/** Starts at the position of a link, and pauses when the screen loses focus. */
export function usePlaybackLifecycle(sessionId, { atSec, shouldPlay }) {
  const { playback, lock } = useServices();

  useEffect(() => {
    // A link can open this screen beneath the lock, where it must stay silent.
    if (shouldPlay && !lock.store.getState().isLocked) playback.play(sessionId, atSec);
    else playback.seek(sessionId, atSec);
  }, [playback, lock, sessionId, atSec, shouldPlay]);

  useFocusEffect(
    useCallback(
      () => () => {
        if (playback.store.getState().sessionId === sessionId) playback.pause();
      },
      [playback, sessionId],
    ),
  );
}
