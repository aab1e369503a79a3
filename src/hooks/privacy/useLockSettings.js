import { useStore } from 'zustand';
import { getLockSettings } from '../../services/lock/createLock.js';
import { useServices } from '../useServices.js';

/** Returns `{ isFaceLockOn, isSwitcherCoverOn, lockTimeoutMs }`. */
export function useLockSettings() {
  return getLockSettings(useStore(useServices().userPreferences.store));
}
