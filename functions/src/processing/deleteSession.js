import { ACCEPTED_HOMEWORK_STATUSES, EMPTY_RECAP_FIELDS } from '../../domain/sessionDeletion.js';
import { addSyncFields, createTombstone, getUserRef } from '../firestore/userRecords.js';
import { assertUserExists } from './processingErrors.js';
import { getChunksRef, getSessionRef } from './sessionRefs.js';

function writeSessionTombstone(firestore, sessionKey) {
  return firestore.runTransaction(async (transaction) => {
    const [user, session] = await transaction.getAll(
      getUserRef(firestore, sessionKey.uid),
      getSessionRef(firestore, sessionKey),
    );
    assertUserExists(user);
    if (!session.get('isDeleted')) transaction.set(session.ref, createTombstone(session));
  });
}

function removeSyncedRecords(firestore, { uid, sessionId }) {
  const userRef = getUserRef(firestore, uid);
  return firestore.runTransaction(async (transaction) => {
    const findRecords = async (collectionName, field, operator = '==') =>
      (await transaction.get(userRef.collection(collectionName).where(field, operator, sessionId)))
        .docs;
    const [keyMoments, mentions, prompts, homework, recaps] = await Promise.all([
      findRecords('keyMoments', 'sessionId'),
      findRecords('topicMentions', 'sourceId'),
      findRecords('prompts', 'sourceSessionId'),
      findRecords('homework', 'sessionId'),
      findRecords('recaps', 'sessionIds', 'array-contains'),
    ]);

    for (const record of [...keyMoments, ...mentions, ...prompts]) {
      transaction.set(record.ref, createTombstone(record));
    }
    for (const item of homework) {
      if (ACCEPTED_HOMEWORK_STATUSES.includes(item.get('status'))) {
        transaction.update(item.ref, addSyncFields({ sessionId: null, startSec: null }));
      } else {
        transaction.set(item.ref, createTombstone(item));
      }
    }
    for (const recap of recaps) transaction.update(recap.ref, addSyncFields(EMPTY_RECAP_FIELDS));
  });
}

/** Chunks go first: an upload in flight can store audio only while its chunk record exists. */
async function removeServerRecords(firestore, { uid, sessionId }) {
  await firestore.recursiveDelete(getChunksRef(firestore, { uid, sessionId }));
  const pendingAudio = await firestore
    .collection('pendingAudio')
    .where('uid', '==', uid)
    .where('sessionId', '==', sessionId)
    .select()
    .get();
  const batch = firestore.batch();
  pendingAudio.forEach((audio) => batch.delete(audio.ref));
  batch.delete(getUserRef(firestore, uid).collection('transcripts').doc(sessionId));
  await batch.commit();
}

/**
 * Deletes a session and everything derived from it, but refunds no usage. The tombstone comes first
 * and stops all further writes, and a repeated call completes an interrupted one.
 */
export async function deleteSession({ firestore }, { uid, id }) {
  const sessionKey = { uid, sessionId: id };
  await writeSessionTombstone(firestore, sessionKey);
  await Promise.all([
    removeSyncedRecords(firestore, sessionKey),
    removeServerRecords(firestore, sessionKey),
  ]);
}
