import { createStore } from 'zustand/vanilla';
import { openTable } from '../storage/openTable.js';
import { applyEntry, getEntryId } from './outboxEntries.js';

/**
 * One collection on this phone: the server's records, with the outbox applied on top.
 * It loads on first use, so launch reads only the collections that the first screen shows.
 * `store` holds `{ records, loadError }`, and `records` is undefined until loaded.
 */
export function createCollectionCache({ collection, localStore, outbox, onPageLoss }) {
  const store = createStore(() => ({ records: undefined, loadError: null }));
  const recordsById = new Map();
  let table = null;
  let loadPromise = null;

  /** Recomputes the visible records `ids` after their server version or outbox entry changed. */
  function refresh(ids) {
    if (table === null) return;
    for (const id of ids) {
      const record = applyEntry(table.get(id), outbox.get(getEntryId(collection, id)));
      if (record === null) recordsById.delete(id);
      else recordsById.set(id, record);
    }
    store.setState({ records: [...recordsById.values()], loadError: null });
  }

  async function loadTable() {
    try {
      table = await openTable({ localStore, name: `records/${collection}`, onPageLoss });
    } catch (error) {
      loadPromise = null;
      store.setState({ loadError: error });
      throw error;
    }
    for (const record of table.getAll()) if (!record.isDeleted) recordsById.set(record.id, record);
    const entries = outbox.store.getState().entries;
    refresh(
      entries.filter((entry) => entry.collection === collection).map((entry) => entry.recordId),
    );
  }

  function load() {
    loadPromise ??= loadTable();
    return loadPromise;
  }

  /** Stores the records that are newer than the cached ones. Revision 0 is provisional. */
  async function putServerRecords(serverRecords) {
    await load();
    const newerRecords = serverRecords.filter((record) => {
      const cachedRevision = table.get(record.id)?.revision ?? 0;
      return cachedRevision === 0 || record.revision > cachedRevision;
    });
    const ids = newerRecords.map((record) => record.id);
    try {
      await table.putMany(newerRecords);
    } catch (error) {
      // The pages that were written no longer count as newer, so a retry would not show them.
      refresh(ids);
      throw error;
    }
    return ids;
  }

  async function overwriteFields(ids, fields) {
    await load();
    const cachedRecords = ids.map(table.get).filter((record) => record !== null);
    await table.putMany(cachedRecords.map((record) => ({ ...record, ...fields })));
  }

  function isDeleted(id) {
    return Boolean(table?.get(id)?.isDeleted || outbox.get(getEntryId(collection, id))?.isDeleted);
  }

  return {
    store,
    load,
    refresh,
    putServerRecords,
    overwriteFields,
    isDeleted,
    get: (id) => recordsById.get(id) ?? null,
  };
}
