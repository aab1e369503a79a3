import { getUserRef } from '../firestore/userRecords.js';

export function getSessionRef(firestore, { uid, sessionId }) {
  return getUserRef(firestore, uid).collection('sessions').doc(sessionId);
}

export function getChunksRef(firestore, sessionKey) {
  return getSessionRef(firestore, sessionKey).collection('chunks');
}

export function getChunkRef(firestore, chunkKey) {
  return getChunksRef(firestore, chunkKey).doc(String(chunkKey.chunkIndex));
}

export function getPendingAudioRef(firestore, { uid, sessionId, chunkIndex }) {
  // A colon occurs in no session ID, so two chunks never share a document.
  return firestore.collection('pendingAudio').doc(`${uid}:${sessionId}:${chunkIndex}`);
}
