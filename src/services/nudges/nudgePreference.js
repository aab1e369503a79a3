/** A preference is the profile's `{ nudgeTimes, nudgeStyle }`. Nudges are off with no times. */
export const DEFAULT_NUDGE_PREFERENCE = { nudgeTimes: [], nudgeStyle: 'discreet' };

const MORNING_TIME = '09:00';
const EVENING_TIME = '20:00';

/** Returns `nudgeTimes` shortened or extended to `count` times. */
export function resizeNudgeTimes(nudgeTimes, count) {
  const [firstTime = MORNING_TIME] = nudgeTimes;
  const secondTime = nudgeTimes[1] ?? (firstTime < '15:00' ? EVENING_TIME : MORNING_TIME);
  return [firstTime, secondTime].slice(0, count);
}

/** Face lock hides the journal, so it also hides it from the lock screen. */
export function getEffectiveStyle({ nudgeStyle, isFaceLockOn }) {
  return isFaceLockOn ? 'discreet' : nudgeStyle;
}
