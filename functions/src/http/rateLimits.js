import { HttpError } from './HttpError.js';

/**
 * Returns `timesMs`, the times of earlier requests, with a request at `nowMs` added and the times
 * outside every window removed. Throws 429 with a limit's `errorCode` when the request would exceed
 * one of `limits`, which are `{ windowMs, maxCount, errorCode }`.
 */
export function addRequestTime({ timesMs = [], nowMs, limits }) {
  const getTimesWithin = (windowMs) => timesMs.filter((timeMs) => nowMs - timeMs < windowMs);
  for (const { windowMs, maxCount, errorCode } of limits) {
    if (getTimesWithin(windowMs).length >= maxCount) {
      const message = `At most ${maxCount} requests are accepted in ${windowMs / 1_000} s`;
      throw new HttpError(429, errorCode, message);
    }
  }
  return [...getTimesWithin(Math.max(...limits.map(({ windowMs }) => windowMs))), nowMs];
}
