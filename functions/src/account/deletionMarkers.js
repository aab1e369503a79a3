import { createHash } from 'node:crypto';

/**
 * A marker is the lasting proof that an account was deleted. It holds `uid` and `sweepAt` until the
 * final sweep, and afterwards nothing but its ID, which is a hash of the user ID.
 */
export function getDeletionMarkersRef(firestore) {
  return firestore.collection('accountDeletions');
}

export function getDeletionMarkerRef(firestore, uid) {
  return getDeletionMarkersRef(firestore).doc(createHash('sha256').update(uid).digest('hex'));
}
