import { FieldValue } from 'firebase-admin/firestore';
import { addSyncFields, getUserRef, toRecord } from '../firestore/userRecords.js';
import { assertSessionExists, assertUserExists } from './processingErrors.js';
import { retryOnConflict } from './retryOnConflict.js';
import { getSessionProgress } from './sessionProgress.js';
import { getSessionRef } from './sessionRefs.js';

/**
 * Returns consistent snapshots `{ user, session, documents }`, where `documents` are those of
 * `refs`. Throws an HttpError when the user or the session does not exist.
 */
export async function readSession(firestore, sessionKey, refs = []) {
  const [user, session, ...documents] = await firestore.getAll(
    getUserRef(firestore, sessionKey.uid),
    getSessionRef(firestore, sessionKey),
    ...refs,
  );
  assertUserExists(user);
  assertSessionExists(session);
  return { user, session, documents };
}

/** Returns the session as phones store it. */
export async function readSessionRecord(firestore, sessionKey) {
  const { session } = await readSession(firestore, sessionKey);
  return toRecord(session);
}

/** Makes `batch` fail once the account is deleted, with an update that changes nothing. */
export function requireUserDocument(batch, user) {
  batch.update(user.ref, { freeSecondsUsed: FieldValue.increment(0) });
}

/**
 * Changes a session atomically. `prepareChanges({ user, session, documents, batch })` adds related
 * writes to `batch` and returns the changed session fields, or null to write nothing. The batch
 * commits only if the session is unchanged since it was read, so it never revives a deleted session;
 * otherwise `prepareChanges` runs again.
 */
export function updateSession({ firestore, clock }, { uid, sessionId, refs }, prepareChanges) {
  return retryOnConflict(async () => {
    const { user, session, documents } = await readSession(firestore, { uid, sessionId }, refs);
    const batch = firestore.batch();
    const changes = await prepareChanges({ user, session, documents, batch });
    if (changes === null) return;
    const progress = getSessionProgress({ ...session.data(), ...changes }, clock.now());
    batch.update(session.ref, addSyncFields({ ...progress, ...changes }), {
      lastUpdateTime: session.updateTime,
    });
    requireUserDocument(batch, user);
    await batch.commit();
  });
}
