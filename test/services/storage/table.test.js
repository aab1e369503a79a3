import fc from 'fast-check';
import { openTable } from '../../../src/services/storage/openTable.js';
import { createPhoneStorage } from '../../support/localStores.js';

function openSmallTable({ openLocalStore }) {
  return openTable({ localStore: openLocalStore(), name: 'rows', maxPageLength: 100 });
}

function failAfterWrites(keyValueStore, writeCount) {
  let remainingCount = writeCount;
  keyValueStore.beforeWrite = () => {
    remainingCount -= 1;
    if (remainingCount < 0) throw new Error('killed');
  };
}

const stepArbitrary = fc.record({
  id: fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f'),
  text: fc.option(fc.string({ maxLength: 120, size: 'max' })),
  writeCountBeforeKill: fc.integer({ min: 0, max: 3 }),
});

test('a kill at any write leaves each row in its old or its new state', async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 15 }), async (steps) => {
    const storage = createPhoneStorage();
    let table = await openSmallTable(storage);
    for (const { id, text, writeCountBeforeKill } of steps) {
      const row = text === null ? null : { id, text };
      const otherRows = table.getAll().filter((other) => other.id !== id);
      const previousRow = table.get(id);
      failAfterWrites(storage.keyValueStore, writeCountBeforeKill);
      const [{ status }] = await Promise.allSettled([
        row ? table.putMany([row]) : table.removeMany([id]),
      ]);
      failAfterWrites(storage.keyValueStore, Infinity);
      table = await openSmallTable(storage);

      expect(status === 'fulfilled' ? [row] : [row, previousRow]).toContainEqual(table.get(id));
      expect(table.getAll().filter((other) => other.id !== id)).toEqual(otherRows);
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

test('a write changes one stored value, whatever the number of rows', async () => {
  const storage = createPhoneStorage();
  const table = await openSmallTable(storage);
  await table.putMany(Array.from({ length: 500 }, (_, index) => ({ id: `row-${index}` })));
  const writtenKeys = [];
  storage.keyValueStore.beforeWrite = (key) => writtenKeys.push(key);

  await table.putMany([{ id: 'new' }]);

  expect(writtenKeys).toHaveLength(1);
});

test('a failed write is not visible', async () => {
  const storage = createPhoneStorage();
  const table = await openSmallTable(storage);
  failAfterWrites(storage.keyValueStore, 0);

  await expect(table.putMany([{ id: 'row' }])).rejects.toThrow('killed');

  expect(table.getAll()).toEqual([]);
});

test('a corrupt page costs only its own rows', async () => {
  const storage = createPhoneStorage();
  const rows = ['a', 'b', 'c'].map((id) => ({ id, text: id.repeat(90) }));
  await (await openSmallTable(storage)).putMany(rows);
  storage.keyValueStore.values.set('user/rows/1', 'corrupt');

  const table = await openSmallTable(storage);

  expect(table.getAll().map(({ id }) => id)).toEqual(['a', 'c']);
});

test('a missing page does not hide the pages after it', async () => {
  const storage = createPhoneStorage();
  const rows = ['a', 'b', 'c'].map((id) => ({ id, text: id.repeat(70) }));
  await (await openSmallTable(storage)).putMany(rows);
  storage.keyValueStore.values.delete('user/rows/1');

  const table = await openSmallTable(storage);

  expect(table.getAll().map(({ id }) => id)).toEqual(['a', 'c']);
});

test('a row that is removed after an interrupted move does not return', async () => {
  const storage = createPhoneStorage();
  const table = await openSmallTable(storage);
  await table.putMany([{ id: 'a' }, { id: 'b' }]);
  failAfterWrites(storage.keyValueStore, 1);
  await expect(table.putMany([{ id: 'a', text: 'a'.repeat(90) }])).rejects.toThrow('killed');
  failAfterWrites(storage.keyValueStore, Infinity);

  await table.removeMany(['a']);

  expect((await openSmallTable(storage)).getAll()).toEqual([{ id: 'b' }]);
});
