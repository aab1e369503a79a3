import { useStore } from 'zustand';
import { DEFAULT_NUDGE_PREFERENCE } from '../../services/nudges/nudgePreference.js';
import { useProfile } from '../useProfile.js';
import { useServices } from '../useServices.js';

/** Returns the saved `preference`. `isBlocked` means that nudges are on and not permitted. */
export function useNudgeStatus() {
  const { nudges } = useServices();
  const { nudgeTimes, nudgeStyle } = useProfile() ?? DEFAULT_NUDGE_PREFERENCE;
  const { permission, nextNudgeAt } = useStore(nudges.store);
  const isOn = nudgeTimes.length > 0;
  const isBlocked = isOn && permission !== null && permission !== 'granted';
  return { preference: { nudgeTimes, nudgeStyle }, isOn, isBlocked, permission, nextNudgeAt };
}
