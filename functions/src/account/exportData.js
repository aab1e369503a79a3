import { FieldPath } from 'firebase-admin/firestore';
import { COLLECTION_NAMES } from '../../domain/collections.js';
import { getUserRef, toRecord } from '../firestore/userRecords.js';
import { HttpError } from '../http/HttpError.js';

export const EXPORTED_COLLECTIONS = [...COLLECTION_NAMES, 'transcripts'];

const MAX_PAGE_RECORD_COUNT = 1_000;

/** A page ends with the record that takes its JSON past this length. */
const MAX_PAGE_LENGTH = 1_000_000;

/** Smaller limits for collections of large documents, so that a query reads little past a page. */
const QUERY_LIMITS = { transcripts: 20, reflections: 250, recaps: 250 };

async function readProfile(userRef) {
  const snapshot = await userRef.get();
  if (!snapshot.exists) {
    throw new HttpError(403, 'account-missing', `users/${userRef.id} does not exist`);
  }
  return { records: [toRecord(snapshot)], nextCursor: null };
}

async function readPage(collectionRef, cursor) {
  const limit = QUERY_LIMITS[collectionRef.id] ?? MAX_PAGE_RECORD_COUNT;
  const query = collectionRef.orderBy(FieldPath.documentId()).limit(limit);
  const { docs } = await (cursor === null ? query : query.startAfter(cursor)).get();
  const records = [];
  let length = 0;
  for (const record of docs.map(toRecord).filter(({ isDeleted }) => !isDeleted)) {
    records.push(record);
    length += JSON.stringify(record).length;
    if (length > MAX_PAGE_LENGTH) return { records, nextCursor: record.id };
  }
  return { records, nextCursor: docs.length === limit ? docs.at(-1).id : null };
}

/** Resolves to `{ records, nextCursor }`: one page in ID order, on any plan, without tombstones. */
export function exportData({ firestore }, { uid, collection, cursor }) {
  const userRef = getUserRef(firestore, uid);
  return collection === 'profile'
    ? readProfile(userRef)
    : readPage(userRef.collection(collection), cursor);
}
