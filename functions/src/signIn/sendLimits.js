import { RESEND_DELAY_SEC } from '../../domain/signInInput.js';
import { HttpError } from '../http/HttpError.js';

const HOUR_MS = 3_600_000;
export const LONGEST_WINDOW_MS = 24 * HOUR_MS;

/** With five attempts a code, the daily limit also bounds guessing at 50 tries an address. */
export const ADDRESS_LIMITS = [
  { windowMs: RESEND_DELAY_SEC * 1_000, maxCount: 1, errorCode: 'resend-too-soon' },
  { windowMs: HOUR_MS, maxCount: 5, errorCode: 'too-many-codes' },
  { windowMs: LONGEST_WINDOW_MS, maxCount: 10, errorCode: 'too-many-codes' },
];

export const CALLER_LIMITS = [{ windowMs: HOUR_MS, maxCount: 20, errorCode: 'too-many-codes' }];

/** Returns `sentTimesMs` with a send at `nowMs` added, or throws 429 if it would exceed a limit. */
export function addSend({ sentTimesMs = [], nowMs, limits }) {
  const getTimesWithin = (windowMs) => sentTimesMs.filter((timeMs) => nowMs - timeMs < windowMs);
  for (const { windowMs, maxCount, errorCode } of limits) {
    if (getTimesWithin(windowMs).length >= maxCount) {
      const message = `At most ${maxCount} codes are sent in ${windowMs / 1_000} s`;
      throw new HttpError(429, errorCode, message);
    }
  }
  return [...getTimesWithin(LONGEST_WINDOW_MS), nowMs];
}
