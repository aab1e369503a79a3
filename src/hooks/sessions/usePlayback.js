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
  const { playback } = useServices();

  useEffect(() => {
    if (shouldPlay) playback.play(sessionId, atSec);
    else playback.seek(sessionId, atSec);
  }, [playback, sessionId, atSec, shouldPlay]);

  useFocusEffect(
    useCallback(
      () => () => {
        if (playback.store.getState().sessionId === sessionId) playback.pause();
      },
      [playback, sessionId],
    ),
  );
}
