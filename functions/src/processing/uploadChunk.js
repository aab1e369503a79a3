import { chargeAllowance } from '../../domain/allowance.js';
import { addSyncFields, toRecord } from '../firestore/userRecords.js';
import { measureChunkMs } from './chunkAudio.js';
import { createChunkRecord } from './chunkRecords.js';
import {
  assertChunkInSession,
  createAllowanceError,
  createParameterError,
} from './processingErrors.js';
import { retryOnConflict } from './retryOnConflict.js';
import { getChunkRef, getPendingAudioRef } from './sessionRefs.js';
import { readSession, requireUserDocument, updateSession } from './sessionStore.js';

/**
 * The newest session admitted on Plus runs to completion when Plus ends. Older ones count as free
 * usage from then on, so sessions cannot be stockpiled.
 */
async function isCoveredByPlus({ getCurrentPlan }, user, session) {
  return user.get('lastPlusSessionId') === session.id || (await getCurrentPlan(user.id)) === 'plus';
}

/** The precondition serializes the charges of parallel sessions, which keeps the cap exact. */
function addCharge(batch, { user, session, addedSec }) {
  const usage = chargeAllowance({
    freeSecondsUsed: user.get('freeSecondsUsed'),
    longestFreeSessionSec: user.get('longestFreeSessionSec'),
    sessionFreeSec: session.get('freeSec'),
    addedSec,
  });
  if (usage === null) throw createAllowanceError(user);
  batch.update(user.ref, addSyncFields(usage), { lastUpdateTime: user.updateTime });
}

/** Counts and charges a chunk, once. The audio is not in this batch, so a conflict is cheap. */
function registerChunk(dependencies, { uid, sessionId, chunkIndex }, durationMs) {
  const chunkRef = getChunkRef(dependencies.firestore, { uid, sessionId, chunkIndex });
  return updateSession(
    dependencies,
    { uid, sessionId, refs: [chunkRef] },
    async ({ user, session, documents: [chunk], batch }) => {
      if (chunk.exists) return null;
      assertChunkInSession(session, 'chunkIndex', chunkIndex);

      const measuredMs = session.get('measuredMs') + durationMs;
      const durationSec = Math.ceil(measuredMs / 1000);
      const addedSec = durationSec - session.get('durationSec');
      const isCharged = !(await isCoveredByPlus(dependencies, user, session));
      if (isCharged) addCharge(batch, { user, session, addedSec });
      batch.create(chunkRef, createChunkRecord({ chunkIndex, durationMs }));
      return {
        measuredMs,
        durationSec,
        freeSec: session.get('freeSec') + (isCharged ? addedSec : 0),
        chunksUploaded: session.get('chunksUploaded') + 1,
      };
    },
  );
}

/** Stores the audio of a registered chunk unless it is transcribed. Returns the session snapshot. */
function storeAudio({ firestore, clock }, chunkKey, { bytes, durationMs }) {
  const chunkRef = getChunkRef(firestore, chunkKey);
  return retryOnConflict(async () => {
    const { user, session, documents } = await readSession(firestore, chunkKey, [chunkRef]);
    const [chunk] = documents;
    if (chunk.get('isTranscribed')) return session;
    if (durationMs !== chunk.get('durationMs')) {
      throw createParameterError(
        `body must last ${chunk.get('durationMs')} ms, as in the first upload of chunkIndex ` +
          `${chunkKey.chunkIndex}, received ${durationMs} ms`,
      );
    }
    const uploadedAt = clock.now().toISOString();
    const batch = firestore.batch();
    // The precondition fails if the chunk was transcribed or deleted since it was read.
    batch.update(chunkRef, { uploadedAt }, { lastUpdateTime: chunk.updateTime });
    batch.set(getPendingAudioRef(firestore, chunkKey), { ...chunkKey, uploadedAt, bytes });
    requireUserDocument(batch, user);
    await batch.commit();
    return session;
  });
}

/** Validates, measures and stores one chunk. A repeat counts nothing and restores expired audio. */
export async function uploadChunk(dependencies, { uid, sessionId, chunkIndex, bytes }) {
  const chunkKey = { uid, sessionId, chunkIndex };
  const durationMs = measureChunkMs(bytes);
  await registerChunk(dependencies, chunkKey, durationMs);
  const session = await storeAudio(dependencies, chunkKey, { bytes, durationMs });
  return { session: toRecord(session) };
}
