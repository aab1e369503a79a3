import { COLLECTION_NAMES } from 'afterword-functions/domain/collections';
import pLimit from 'p-limit';
import { RequestError } from '../../utils/RequestError.js';

const PAGE_SIZE = 300;

/** A write can become visible after one with a later timestamp, so recent time is read again. */
const OVERLAP_MS = 30_000;

function getCursorName(collection) {
  return `cursors/${collection}`;
}

function isAfter(position, other) {
  return (
    position.updatedAtMicros > other.updatedAtMicros ||
    (position.updatedAtMicros === other.updatedAtMicros && position.id > other.id)
  );
}

/**
 * A cursor is `{ position, observedAtMs, isSettled }`. It settles once a pull has started a whole
 * overlap after the position was first seen. From then on a pull with no changes reads nothing.
 */
function getStartPosition(cursor) {
  if (cursor === null) return null;
  if (cursor.isSettled) return cursor.position;
  return { updatedAtMicros: cursor.position.updatedAtMicros - OVERLAP_MS * 1_000 };
}

/** Copies the server's changes to this phone, page by page, so an interrupted pull resumes. */
export function createPuller({ uid, records, localStore, database, clock, onPage }) {
  const locks = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, pLimit(1)]));
  const resetCounts = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, 0]));

  async function pullProfile() {
    const profile = await database.getRecord(uid, 'profile', uid);
    if (profile === null) {
      const message = `users/${uid} does not exist`;
      throw new RequestError({ status: 401, code: 'account-deleted', message });
    }
    await records.applyServerRecords('profile', [profile]);
  }

  async function pullChanges(collection) {
    const startedAtMs = clock.now().getTime();
    const resetCount = resetCounts[collection];
    let cursor = await localStore.get(getCursorName(collection));
    let after = getStartPosition(cursor);

    async function saveCursor(nextCursor) {
      cursor = nextCursor;
      // A reset during this pull must survive it, so that the next pull starts from the beginning.
      if (resetCounts[collection] !== resetCount) return;
      await localStore.set(getCursorName(collection), cursor);
    }

    let page;
    do {
      page = await database.listChanges(uid, collection, { after, limit: PAGE_SIZE });
      if (page.records.length === 0) break;
      await records.applyServerRecords(collection, page.records);
      onPage(page.records.length);
      after = page.lastPosition;
      if (cursor === null || isAfter(after, cursor.position)) {
        await saveCursor({
          position: after,
          observedAtMs: clock.now().getTime(),
          isSettled: false,
        });
      }
    } while (page.records.length === PAGE_SIZE);

    if (cursor?.isSettled === false && startedAtMs - cursor.observedAtMs > OVERLAP_MS) {
      await saveCursor({ ...cursor, isSettled: true });
    }
  }

  /** Makes the next pull fetch the whole collection. */
  function resetCursor(collection) {
    resetCounts[collection] += 1;
    return localStore.remove(getCursorName(collection));
  }

  function pullCollection(collection) {
    return locks[collection](() =>
      collection === 'profile' ? pullProfile() : pullChanges(collection),
    );
  }

  /** Rejects with the first failure, after every collection has been tried. */
  async function pullCollections(collections, onCollection) {
    const pulls = collections.map((collection) => pullCollection(collection).then(onCollection));
    await Promise.allSettled(pulls);
    await Promise.all(pulls);
  }

  return { pullCollections, resetCursor };
}
