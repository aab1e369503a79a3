import { getBackoffDelayMs } from '../../src/utils/backoff.js';

test('the backoff starts at 2 s and doubles up to 5 min', () => {
  expect([1, 2, 3, 8, 9, 2_000].map(getBackoffDelayMs)).toEqual([
    2_000, 4_000, 8_000, 256_000, 300_000, 300_000,
  ]);
});
