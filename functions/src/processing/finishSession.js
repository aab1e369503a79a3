import { createParameterError } from './processingErrors.js';
import { getChunksRef } from './sessionRefs.js';
import { readSessionRecord, updateSession } from './sessionStore.js';

/** The counters imply a complete session only while every chunk index is below `chunkCount`. */
async function assertCountCoversChunks(firestore, params) {
  const { chunkCount } = params;
  const { docs } = await getChunksRef(firestore, params)
    .where('chunkIndex', '>=', chunkCount)
    .limit(1)
    .get();
  if (docs.length > 0) {
    throw createParameterError(
      `chunkCount must exceed the uploaded chunkIndex ${docs[0].id}, received ${chunkCount}`,
    );
  }
}

/** Records the length and the markers of a stopped recording. A repeated call changes nothing. */
export async function finishSession(dependencies, params) {
  const { chunkCount, markerOffsetsSec, nextAppointmentDate } = params;
  await updateSession(dependencies, params, async ({ session }) => {
    const storedCount = session.get('chunkCount');
    if (storedCount === chunkCount) return null;
    if (storedCount !== null) {
      throw createParameterError(
        `chunkCount must be ${storedCount}, as in the first call, received ${chunkCount}`,
      );
    }
    await assertCountCoversChunks(dependencies.firestore, params);
    return { chunkCount, markerOffsetsSec, nextAppointmentDate };
  });
  return { session: await readSessionRecord(dependencies.firestore, params) };
}
