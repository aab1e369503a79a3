import { createChunkRecord, listPendingChunks } from './chunkRecords.js';
import { assertChunkInSession } from './processingErrors.js';
import { getChunkRef, getPendingAudioRef } from './sessionRefs.js';
import { readSessionRecord, updateSession } from './sessionStore.js';

/** Marks a chunk as transcribed with no text, and returns the changed session fields. */
async function skipChunk(firestore, chunkKey, { session, batch }) {
  const { chunkIndex } = chunkKey;
  assertChunkInSession(session, 'skippedChunkIndex', chunkIndex);
  const chunk = await getChunkRef(firestore, chunkKey).get();
  if (chunk.get('isTranscribed')) return {};

  const durationMs = chunk.get('durationMs') ?? null;
  batch.set(chunk.ref, createChunkRecord({ chunkIndex, durationMs, isTranscribed: true }));
  batch.delete(getPendingAudioRef(firestore, chunkKey));
  return {
    chunksUploaded: session.get('chunksUploaded') + (chunk.exists ? 0 : 1),
    chunksTranscribed: session.get('chunksTranscribed') + 1,
    skippedChunkIndexes: [...session.get('skippedChunkIndexes'), chunkIndex],
  };
}

/**
 * Clears a failure and gives every untranscribed chunk new attempts. With `skippedChunkIndex` the
 * session continues without that chunk, whether or not its upload was accepted.
 */
export async function retrySession(dependencies, { uid, sessionId, skippedChunkIndex }) {
  const { firestore } = dependencies;
  const sessionKey = { uid, sessionId };
  await updateSession(dependencies, sessionKey, async ({ session, batch }) => {
    if (session.get('status') === 'ready') return null;

    const pendingChunks = await listPendingChunks(firestore, sessionKey);
    pendingChunks.forEach((chunk) => batch.update(chunk.ref, { attemptCount: 0 }));
    const changes = { errorCode: null, failedChunkIndex: null };
    if (skippedChunkIndex === null) return changes;

    const chunkKey = { ...sessionKey, chunkIndex: skippedChunkIndex };
    return { ...changes, ...(await skipChunk(firestore, chunkKey, { session, batch })) };
  });
  return { session: await readSessionRecord(firestore, sessionKey) };
}
