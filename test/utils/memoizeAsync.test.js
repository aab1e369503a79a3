import { jest } from '@jest/globals';
import { memoizeAsync } from '../../src/utils/memoizeAsync.js';

test('a second call shares the result of the first', async () => {
  const getResult = memoizeAsync(async () => ({}));

  expect(await getResult()).toBe(await getResult());
});

test('a call after a rejection loads again', async () => {
  const load = jest.fn().mockRejectedValueOnce(new Error('unavailable')).mockResolvedValue('ready');
  const getResult = memoizeAsync(load);
  await expect(getResult()).rejects.toThrow('unavailable');

  expect(await getResult()).toBe('ready');
});
