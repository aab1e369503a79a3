import { useStore } from 'zustand';
import { useServices } from '../useServices.js';

/** Returns whether the audio of `sessionId` is on this phone. */
export function useHasAudio(sessionId) {
  const { localRecordings } = useServices();
  return useStore(localRecordings.store, ({ recordings }) =>
    recordings.some(({ id }) => id === sessionId),
  );
}
