import { createStore } from 'zustand/vanilla';
import { openTable } from '../storage/openTable.js';

/** Unsent text exists nowhere else, so small pages limit what one corrupt value can take. */
const MAX_PAGE_LENGTH = 2_000;

/** The durable queue of unconfirmed changes. `store` holds `{ entries }` and follows each write. */
export async function openOutbox(localStore) {
  const table = await openTable({ localStore, name: 'outbox', maxPageLength: MAX_PAGE_LENGTH });
  const store = createStore(() => ({ entries: table.getAll() }));

  async function publishAfter(write) {
    await write;
    store.setState({ entries: table.getAll() });
  }

  return {
    store,
    get: table.get,
    put: (entry) => publishAfter(table.putMany([entry])),
    removeMany: (entryIds) => publishAfter(table.removeMany(entryIds)),
  };
}
