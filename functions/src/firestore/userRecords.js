import { FieldValue } from 'firebase-admin/firestore';

export function getUserRef(firestore, uid) {
  return firestore.collection('users').doc(uid);
}

/** Adds the fields by which phones find and order changes. Every write to a record needs them. */
export function addSyncFields(fields) {
  return {
    ...fields,
    revision: FieldValue.increment(1),
    serverUpdatedAt: FieldValue.serverTimestamp(),
  };
}

/** Returns the document that replaces an existing record on deletion. Write it with `set`. */
export function createTombstone(snapshot) {
  return {
    isDeleted: true,
    revision: (snapshot.get('revision') ?? 0) + 1,
    serverUpdatedAt: FieldValue.serverTimestamp(),
  };
}

/** Converts a snapshot to the JSON record that phones store. */
export function toRecord(snapshot) {
  const { serverUpdatedAt, ...fields } = snapshot.data();
  return { ...fields, id: snapshot.id };
}
