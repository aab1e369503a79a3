import {
  collection as collectionRef,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit as limitTo,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
} from 'firebase/firestore/lite';
import pTimeout from 'p-timeout';
import {
  createTimeoutError,
  createUnreachableError,
  REQUEST_TIMEOUT_MS,
  RequestError,
} from '../../utils/RequestError.js';

const MICROS_PER_SECOND = 1_000_000;

const ERRORS_BY_FIRESTORE_CODE = {
  unauthenticated: { status: 401, code: 'unauthenticated' },
  'permission-denied': { status: 403, code: 'rejected' },
  'invalid-argument': { status: 400, code: 'rejected' },
  'already-exists': { status: 409, code: 'conflict' },
  'failed-precondition': { status: 409, code: 'conflict' },
  aborted: { status: 409, code: 'conflict' },
};

async function runRequest(request) {
  try {
    const message = createTimeoutError('Firestore');
    return await pTimeout(request(), { milliseconds: REQUEST_TIMEOUT_MS, message });
  } catch (error) {
    if (error.name !== 'FirebaseError') throw error;
    const details = ERRORS_BY_FIRESTORE_CODE[error.code];
    if (!details) throw createUnreachableError('Firestore', error);
    throw new RequestError({ ...details, message: `Firestore answered ${error.code}` });
  }
}

function toRecord(snapshot) {
  if (!snapshot.exists()) return null;
  const { serverUpdatedAt, ...fields } = snapshot.data();
  return { ...fields, id: snapshot.id };
}

function getPosition(snapshot) {
  const { seconds, nanoseconds } = snapshot.get('serverUpdatedAt');
  return { updatedAtMicros: seconds * MICROS_PER_SECOND + nanoseconds / 1_000, id: snapshot.id };
}

function startAfterPosition({ updatedAtMicros, id }) {
  const timestamp = new Timestamp(
    Math.floor(updatedAtMicros / MICROS_PER_SECOND),
    (updatedAtMicros % MICROS_PER_SECOND) * 1_000,
  );
  return id === undefined ? startAfter(timestamp) : startAfter(timestamp, id);
}

/** The documents under `users/{uid}` as plain records. Every failure is a RequestError. */
export function createDatabase(firestore) {
  function getRef(uid, collection, id) {
    return collection === 'profile'
      ? doc(firestore, 'users', uid)
      : doc(firestore, 'users', uid, collection, id);
  }

  function wrapTransaction(uid, transaction) {
    const addTimestamp = (fields) => ({ ...fields, serverUpdatedAt: serverTimestamp() });
    return {
      get: async (collection, id) => toRecord(await transaction.get(getRef(uid, collection, id))),
      set: (collection, id, fields) =>
        transaction.set(getRef(uid, collection, id), addTimestamp(fields)),
      update: (collection, id, fields) =>
        transaction.update(getRef(uid, collection, id), addTimestamp(fields)),
    };
  }

  async function listChanges(uid, collection, { after, limit }) {
    const { docs } = await getDocs(
      query(
        collectionRef(firestore, 'users', uid, collection),
        orderBy('serverUpdatedAt'),
        orderBy(documentId()),
        ...(after ? [startAfterPosition(after)] : []),
        limitTo(limit),
      ),
    );
    return {
      records: docs.map(toRecord),
      lastPosition: docs.length > 0 ? getPosition(docs.at(-1)) : null,
    };
  }

  return {
    getRecord: (uid, collection, id) =>
      runRequest(async () => toRecord(await getDoc(getRef(uid, collection, id)))),

    /** Resolves to one page of the records changed after a position, oldest change first. */
    listChanges: (uid, collection, page) => runRequest(() => listChanges(uid, collection, page)),

    /** Runs one attempt, because the caller owns retries and backoff. */
    runTransaction: (uid, write) =>
      runRequest(() =>
        runTransaction(firestore, (transaction) => write(wrapTransaction(uid, transaction)), {
          maxAttempts: 1,
        }),
      ),
  };
}
