import { COLLECTIONS } from 'afterword-functions/domain/collections';
import pLimit from 'p-limit';
import { hashText } from '../records/textHashes.js';
import { mergeEntry } from './mergeEntry.js';

const PUSH_CONCURRENCY = 6;

/** A concurrent write fails the revision rule like an invalid one, so a refusal is retried. */
const MAX_ATTEMPT_COUNT = 3;

/** The same text gives the same ID, so a replay creates no second copy. */
function getCopyId(entry, copy) {
  const texts = COLLECTIONS[entry.collection].textFields.map((field) => copy[field]);
  return hashText(JSON.stringify([entry.recordId, ...texts]));
}

/** Resolves to the resulting server records, or null while the server has yet to create one. */
async function writeEntry(transaction, entry) {
  const { collection, recordId } = entry;
  const serverRecord = await transaction.get(collection, recordId);
  if (serverRecord === null && COLLECTIONS[collection].isCreatedByServer) return null;

  const { replacement, changes, copy } = mergeEntry(entry, serverRecord);
  const results = [];
  if (copy) {
    const copyId = getCopyId(entry, copy);
    const existingCopy = await transaction.get(collection, copyId);
    if (existingCopy === null) transaction.set(collection, copyId, { ...copy, revision: 1 });
    results.push(existingCopy ?? { ...copy, id: copyId, revision: 1 });
  }

  const revision = (serverRecord?.revision ?? 0) + 1;
  if (replacement) {
    transaction.set(collection, recordId, { ...replacement, revision });
    return [...results, { ...replacement, id: recordId, revision }];
  }
  if (changes) {
    transaction.update(collection, recordId, { ...changes, revision });
    return [...results, { ...serverRecord, ...changes, revision }];
  }
  return [...results, serverRecord];
}

/** Sends the outbox. Entries are independent, so one that fails does not block the others. */
export function createPusher({ uid, outbox, records, database, api }) {
  const runLimited = pLimit(PUSH_CONCURRENCY);

  async function sendEntry(entry) {
    const { deleteFunction } = COLLECTIONS[entry.collection];
    if (entry.isDeleted && deleteFunction) {
      await api.call(deleteFunction, { id: entry.recordId });
      await records.purge(entry.collection, [entry.recordId]);
      return;
    }
    const serverRecords = await database.runTransaction(uid, (transaction) =>
      writeEntry(transaction, entry),
    );
    if (serverRecords !== null) await records.confirmEntry(entry, serverRecords);
  }

  async function pushEntry(entry) {
    for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt += 1) {
      try {
        return await sendEntry(entry);
      } catch (error) {
        if (error.code !== 'rejected') throw error;
      }
    }
    await records.setEntryRejected(entry, true);
  }

  /** Rejects with the first failure, after every entry has been tried. */
  async function pushOutbox() {
    let outageError = null;
    async function pushUnlessUnreachable(entryId) {
      const entry = outbox.get(entryId);
      if (outageError || entry === null || entry.isRejected) return;
      await pushEntry(entry).catch((error) => {
        if (error.status === 0) outageError = error;
        throw error;
      });
    }
    const results = await Promise.allSettled(
      outbox.store.getState().entries.map(({ id }) => runLimited(pushUnlessUnreachable, id)),
    );
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  }

  return { pushOutbox };
}
