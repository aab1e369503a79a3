import { RESEND_DELAY_SEC } from '../../domain/signInInput.js';

const HOUR_MS = 3_600_000;
export const LONGEST_WINDOW_MS = 24 * HOUR_MS;

/** Applies only while the last code is usable, so its `errorCode` tells the phone to use that code. */
export const RESEND_LIMIT = {
  windowMs: RESEND_DELAY_SEC * 1_000,
  maxCount: 1,
  errorCode: 'resend-too-soon',
};

/** With five attempts a code, the daily limit also bounds guessing at 50 tries an address. */
export const ADDRESS_LIMITS = [
  { windowMs: HOUR_MS, maxCount: 5, errorCode: 'too-many-codes' },
  { windowMs: LONGEST_WINDOW_MS, maxCount: 10, errorCode: 'too-many-codes' },
];

export const CALLER_LIMITS = [{ windowMs: HOUR_MS, maxCount: 20, errorCode: 'too-many-codes' }];
