import { useStore } from 'zustand';
import { getLockSettings } from '../../services/lock/createLock.js';
import { useServices } from '../useServices.js';

/** Returns `{ isFaceLockOn, lockTimeoutMs }`. */
export function useLockSettings() {
  return getLockSettings(useStore(useServices().userPreferences.store));
}
