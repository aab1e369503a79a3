import { COLLECTION_NAMES } from 'afterword-functions/domain/collections';
import pLimit from 'p-limit';
import { mergeWithUnsentEntry } from '../sync/mergeEntry.js';
import { createCollectionCache } from './createCollectionCache.js';
import {
  buildCreationEntry,
  buildDeletionEntry,
  buildUpdateEntry,
  getEntryId,
} from './outboxEntries.js';
import { assertValidChanges, parseNewFields } from './ownerFields.js';

/**
 * The user's records on this phone. Screens read only from here, so every screen works offline.
 * A local change is one durable write to the outbox, and resolves only after that write.
 */
export function createRecords({ localStore, outbox, crypto, onCacheLoss }) {
  const runExclusively = pLimit(1);
  const conflictCopyListeners = new Set();
  const caches = Object.fromEntries(
    COLLECTION_NAMES.map((collection) => {
      const onPageLoss = () => onCacheLoss(collection);
      return [collection, createCollectionCache({ collection, localStore, outbox, onPageLoss })];
    }),
  );

  async function saveEntry(entry) {
    await outbox.put(entry);
    caches[entry.collection].refresh([entry.recordId]);
  }

  async function insert(collection, fields, recordId = crypto.createId()) {
    await saveEntry(buildCreationEntry({ collection, recordId, fields }));
    return { ...fields, id: recordId };
  }

  /** Resolves to the record, or null when it is missing or deleted. */
  async function get(collection, id) {
    await caches[collection].load();
    return caches[collection].get(id);
  }

  /** Resolves to every record of `collection`, in no particular order. */
  async function getAll(collection) {
    await caches[collection].load();
    return caches[collection].store.getState().records;
  }

  /** Resolves to the new record. With a deterministic `id` that exists, it returns that record. */
  async function create(collection, fields, { id } = {}) {
    const parsedFields = parseNewFields(collection, fields);
    return runExclusively(async () => {
      const existingRecord = id === undefined ? null : await get(collection, id);
      return existingRecord ?? insert(collection, parsedFields, id);
    });
  }

  /**
   * Resolves to the updated record. An editor passes the record that it started from, or last
   * saved, as `baseRecord`, so that text which was saved elsewhere meanwhile is kept. If that
   * needs a new record at once, the result is that record.
   */
  async function update(collection, id, changes, { baseRecord } = {}) {
    assertValidChanges(collection, changes);
    return runExclusively(async () => {
      const record = (await get(collection, id)) ?? baseRecord;
      if (!record) throw new Error(`${collection} has no record with id ${id}`);
      const previousEntry = outbox.get(getEntryId(collection, id));
      const edit = { collection, previousEntry, record, baseRecord: baseRecord ?? record };
      const merged = mergeWithUnsentEntry({ ...edit, changes });
      if (merged.changes) await saveEntry(buildUpdateEntry({ ...edit, changes: merged.changes }));
      return merged.copy ? insert(collection, merged.copy) : { ...record, ...changes };
    });
  }

  /** Resolves to the removed record, or null. An ID is never reused: Undo creates a new record. */
  function remove(collection, id) {
    return runExclusively(async () => {
      const record = await get(collection, id);
      if (record === null) return null;
      const previousEntry = outbox.get(getEntryId(collection, id));
      await saveEntry(buildDeletionEntry({ collection, previousEntry, record }));
      return record;
    });
  }

  /** Stores records from a pull or a function's response. An older revision is ignored. */
  async function applyServerRecords(collection, serverRecords) {
    if (serverRecords.length === 0) return;
    await runExclusively(async () => {
      const changedIds = await caches[collection].putServerRecords(serverRecords);
      if (changedIds.length > 0) caches[collection].refresh(changedIds);
    });
  }

  /** Erases records and their unsent changes from this phone, when the server deletes them too. */
  async function purge(collection, ids) {
    if (ids.length === 0) return;
    await runExclusively(async () => {
      const tombstones = ids.map((id) => ({
        id,
        isDeleted: true,
        revision: Number.MAX_SAFE_INTEGER,
      }));
      await outbox.removeMany(ids.map((id) => getEntryId(collection, id)));
      await caches[collection].putServerRecords(tombstones);
      caches[collection].refresh(ids);
    });
  }

  /** Overwrites server-written `fields` on this phone, when the server clears them too. */
  async function redact(collection, ids, fields) {
    if (ids.length === 0) return;
    await runExclusively(async () => {
      await caches[collection].overwriteFields(ids, fields);
      caches[collection].refresh(ids);
    });
  }

  /** Stores the result of pushing `entry`, and dequeues it unless it was edited meanwhile. */
  function confirmEntry(entry, serverRecords) {
    return runExclusively(async () => {
      const cache = caches[entry.collection];
      const changedIds = await cache.putServerRecords(serverRecords);
      if (outbox.get(entry.id) === entry) await outbox.removeMany([entry.id]);
      cache.refresh([entry.recordId, ...changedIds]);

      const { collection, recordId } = entry;
      const copyId = serverRecords.find((record) => record.id !== recordId)?.id;
      if (copyId === undefined) return;
      conflictCopyListeners.forEach((listener) => listener({ collection, recordId, copyId }));
    });
  }

  /** `listener` gets `{ collection, recordId, copyId }` when a push keeps text in a new record. */
  function subscribeToConflictCopies(listener) {
    conflictCopyListeners.add(listener);
    return () => conflictCopyListeners.delete(listener);
  }

  function setEntryRejected(entry, isRejected) {
    return runExclusively(async () => {
      if (outbox.get(entry.id) === entry) await outbox.put({ ...entry, isRejected });
    });
  }

  return {
    getStore: (collection) => caches[collection].store,
    load: (collection) => caches[collection].load(),
    /** Like `get`, but synchronous. It returns null until the collection has loaded. */
    getLoaded: (collection, id) => caches[collection].get(id),
    /** Whether a record of a loaded collection was deleted, as opposed to not yet pulled. */
    isDeleted: (collection, id) => caches[collection].isDeleted(id),
    get,
    getAll,
    create,
    update,
    remove,
    applyServerRecords,
    purge,
    redact,
    confirmEntry,
    subscribeToConflictCopies,
    setEntryRejected,
  };
}
