import { getChunksRef } from './sessionRefs.js';

/**
 * Returns the server's record of one chunk. `durationMs` is the measured duration, or null for a
 * skipped chunk that was never accepted.
 */
export function createChunkRecord({ chunkIndex, durationMs, isTranscribed = false }) {
  return {
    chunkIndex,
    durationMs,
    isTranscribed,
    segments: [],
    attemptCount: 0,
    leaseExpiresAt: null,
    uploadedAt: null,
  };
}

/** Returns the snapshots of the session's uploaded chunks that are not transcribed. */
export async function listPendingChunks(firestore, sessionKey) {
  return (await getChunksRef(firestore, sessionKey).where('isTranscribed', '==', false).get()).docs;
}
