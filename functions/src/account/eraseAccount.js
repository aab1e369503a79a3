import { getUserRef } from '../firestore/userRecords.js';

/** The top-level collections whose documents name their owner in `uid`. */
const OWNED_COLLECTIONS = ['pendingAudio', 'subscriptions'];

async function deleteAuthUser(auth, uid) {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

async function deleteOwnedDocuments(firestore, collection, uid) {
  const { docs } = await firestore.collection(collection).where('uid', '==', uid).select().get();
  const writer = firestore.bulkWriter();
  await Promise.all([...docs.map((snapshot) => writer.delete(snapshot.ref)), writer.close()]);
}

/** Deletes the Auth user and every document of `uid`. It is idempotent, so a retry resumes it. */
export async function eraseAccount({ auth, firestore }, uid) {
  await deleteAuthUser(auth, uid);
  for (const collection of OWNED_COLLECTIONS) {
    await deleteOwnedDocuments(firestore, collection, uid);
  }
  await firestore.recursiveDelete(getUserRef(firestore, uid));
}
