import { FREE_ALLOWANCE_SEC, MAX_SESSION_SEC } from './limits.js';

/** The most audio that a free account can have processed: the allowance and one whole session. */
const FREE_HARD_CAP_SEC = FREE_ALLOWANCE_SEC + MAX_SESSION_SEC;

/**
 * Returns the free seconds left, never below 0. `pendingSec` is audio on the phone that the server
 * has not measured yet.
 */
export function getRemainingFreeSec({ freeSecondsUsed, pendingSec = 0 }) {
  return Math.max(0, FREE_ALLOWANCE_SEC - freeSecondsUsed - pendingSec);
}

/** Returns whether a new recording may start. One that starts may run to completion. */
export function canStartRecording({ plan, freeSecondsUsed, pendingSec }) {
  return plan === 'plus' || getRemainingFreeSec({ freeSecondsUsed, pendingSec }) > 0;
}

/**
 * Returns the usage of a free account after `addedSec` more of a session that has been charged
 * `sessionFreeSec` so far, or null when the allowance does not cover it.
 *
 * Recordings made one after another leave at most one session that ends past the allowance, so all
 * sessions but the longest sum to less than the allowance. Requiring that sum admits such recordings
 * however their chunks interleave, and gives sessions opened in parallel or in advance no more.
 */
export function chargeAllowance({
  freeSecondsUsed,
  longestFreeSessionSec = 0,
  sessionFreeSec,
  addedSec,
}) {
  const totalSec = freeSecondsUsed + addedSec;
  const longestSec = Math.max(longestFreeSessionSec, sessionFreeSec + addedSec);
  const hasStartedInTime = sessionFreeSec > 0 || freeSecondsUsed < FREE_ALLOWANCE_SEC;
  const isCovered =
    hasStartedInTime && totalSec - longestSec < FREE_ALLOWANCE_SEC && totalSec <= FREE_HARD_CAP_SEC;
  return isCovered ? { freeSecondsUsed: totalSec, longestFreeSessionSec: longestSec } : null;
}
