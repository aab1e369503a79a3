import { useStore } from 'zustand';
import { useServices } from '../useServices.js';

/** Returns the size of the audio on this phone. */
export function useAudioByteCount() {
  const { localRecordings, dataExport } = useServices();
  return useStore(localRecordings.store, dataExport.getAudioByteCount);
}
