import { CHUNK_DURATION_SEC } from '../../domain/limits.js';
import { decodeChunk } from './chunkAudio.js';
import { retryOnConflict } from './retryOnConflict.js';
import { getChunkRef, getPendingAudioRef } from './sessionRefs.js';
import { readSession, readSessionRecord, updateSession } from './sessionStore.js';

export const TRANSCRIPTION_TIMEOUT_SEC = 300;

/** A lease outlasts the function's timeout, so an expired lease means that its holder is gone. */
const LEASE_DURATION_MS = (TRANSCRIPTION_TIMEOUT_SEC + 10) * 1000;
const MAX_ATTEMPT_COUNT = 3;

/**
 * Returns `{ state: 'leased', bytes, attemptCount }`, or the state that prevents an attempt. The
 * attempt is counted with the lease, so one whose instance is killed counts too.
 */
function acquireLease({ firestore, clock }, chunkKey) {
  const refs = [getChunkRef(firestore, chunkKey), getPendingAudioRef(firestore, chunkKey)];
  return retryOnConflict(async () => {
    const [chunk, audio] = (await readSession(firestore, chunkKey, refs)).documents;
    if (!chunk.exists) return { state: 'audioMissing' };
    if (chunk.get('isTranscribed')) return { state: 'transcribed' };

    const now = clock.now();
    const { attemptCount, leaseExpiresAt } = chunk.data();
    if (leaseExpiresAt !== null && new Date(leaseExpiresAt) > now) return { state: 'inProgress' };
    if (attemptCount >= MAX_ATTEMPT_COUNT) return { state: 'failed' };
    if (!audio.exists) return { state: 'audioMissing' };

    await chunk.ref.update(
      {
        attemptCount: attemptCount + 1,
        leaseExpiresAt: new Date(now.getTime() + LEASE_DURATION_MS).toISOString(),
      },
      { lastUpdateTime: chunk.updateTime },
    );
    return { state: 'leased', bytes: audio.get('bytes'), attemptCount: attemptCount + 1 };
  });
}

/**
 * Returns the chunk's segments in session time, or null when decoding or recognition fails. A chunk
 * starts at its index times 60 s, as in playback, so a short or skipped one shifts no later time.
 */
async function recognizeSpeech({ transcriber, logger }, chunkKey, bytes) {
  const toSessionSec = (chunkSec) =>
    Math.round((chunkKey.chunkIndex * CHUNK_DURATION_SEC + chunkSec) * 100) / 100;
  try {
    const segments = await transcriber.transcribeAudio(await decodeChunk(bytes), chunkKey);
    return segments
      .filter(({ text }) => text !== '')
      .map(({ startSec, endSec, text }) => ({
        startSec: toSessionSec(startSec),
        endSec: toSessionSec(endSec),
        text,
      }));
  } catch (error) {
    logger.warn(`Transcription attempt failed: ${error.message}`, chunkKey);
    return null;
  }
}

/** Runs `prepareChanges` unless the chunk was transcribed or skipped in the meantime. */
function updatePendingChunk(dependencies, chunkKey, prepareChanges) {
  const refs = [getChunkRef(dependencies.firestore, chunkKey)];
  return updateSession(dependencies, { ...chunkKey, refs }, ({ session, documents, batch }) => {
    const [chunk] = documents;
    return chunk.get('isTranscribed') ? null : prepareChanges({ session, chunk, batch });
  });
}

function storeSegments(dependencies, chunkKey, segments) {
  return updatePendingChunk(dependencies, chunkKey, ({ session, chunk, batch }) => {
    batch.update(chunk.ref, { segments, isTranscribed: true, leaseExpiresAt: null });
    batch.delete(getPendingAudioRef(dependencies.firestore, chunkKey));
    return { chunksTranscribed: session.get('chunksTranscribed') + 1 };
  });
}

/** Releases the lease, and fails the session if the chunk has no attempt left. */
function recordFailure(dependencies, chunkKey) {
  return updatePendingChunk(dependencies, chunkKey, ({ session, chunk, batch }) => {
    batch.update(chunk.ref, { leaseExpiresAt: null });
    const shouldFailSession =
      chunk.get('attemptCount') >= MAX_ATTEMPT_COUNT && session.get('errorCode') === null;
    return shouldFailSession
      ? { errorCode: 'transcription-failed', failedChunkIndex: chunkKey.chunkIndex }
      : {};
  });
}

async function attemptTranscription(dependencies, chunkKey) {
  const lease = await acquireLease(dependencies, chunkKey);
  if (lease.state === 'failed') await recordFailure(dependencies, chunkKey);
  if (lease.state !== 'leased') return lease.state;

  const segments = await recognizeSpeech(dependencies, chunkKey, lease.bytes);
  if (segments === null) {
    await recordFailure(dependencies, chunkKey);
    return lease.attemptCount < MAX_ATTEMPT_COUNT ? 'attemptFailed' : 'failed';
  }
  await storeSegments(dependencies, chunkKey, segments);
  return 'transcribed';
}

/**
 * Makes at most one attempt to transcribe a chunk, and deletes its audio on success. `state` is
 * `transcribed`, `inProgress`, `attemptFailed`, `failed` or `audioMissing`.
 */
export async function transcribeChunk(dependencies, { uid, sessionId, chunkIndex }) {
  const chunkKey = { uid, sessionId, chunkIndex };
  const state = await attemptTranscription(dependencies, chunkKey);
  return { state, session: await readSessionRecord(dependencies.firestore, chunkKey) };
}
