import { useStore } from 'zustand';
import { useServices } from '../useServices.js';

/** Returns the state of the `recording` service. It does not change with the timer. */
export function useRecordingState() {
  return useStore(useServices().recording.store);
}

/** Returns the whole seconds recorded so far, and re-renders the caller every second. */
export function useRecordedSec() {
  const { recording } = useServices();
  return useStore(recording.durationStore, ({ durationSec }) => Math.floor(durationSec));
}
