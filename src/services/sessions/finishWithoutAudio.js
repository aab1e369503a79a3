import { MAX_CHUNK_COUNT } from 'afterword-functions/domain/limits';

/**
 * Resolves to the session, finished after its last uploaded chunk. Uploads can end out of order, so
 * the count grows until the server accepts that it covers them all.
 */
async function finishAtLastChunk(api, { sessionId, chunkCount }) {
  try {
    return (await api.call('finishSession', { sessionId, chunkCount })).session;
  } catch (error) {
    if (error.status !== 400 || chunkCount === MAX_CHUNK_COUNT) throw error;
    return finishAtLastChunk(api, { sessionId, chunkCount: chunkCount + 1 });
  }
}

/**
 * Processes a session whose recording phone was lost or erased before its upload ended, skipping
 * each chunk whose audio the server lacks. Every step is idempotent, so a failed run can be repeated.
 */
export async function finishWithoutAudio({ api, sync, records }, sessionId) {
  await sync.pull(['sessions']);
  let session = await records.get('sessions', sessionId);
  if (session.chunkCount === null) {
    session = await finishAtLastChunk(api, { sessionId, chunkCount: session.chunksUploaded });
  }
  for (let chunkIndex = 0; chunkIndex < session.chunkCount; chunkIndex += 1) {
    let response = await api.call('transcribeChunk', { sessionId, chunkIndex });
    if (response.state === 'audioMissing') {
      response = await api.call('retrySession', { sessionId, skippedChunkIndex: chunkIndex });
    }
    session = response.session;
  }
  // A chunk that is still being transcribed leaves the rest to resumeStalledSessions.
  if (session.status === 'analyzing') await api.call('analyzeSession', { sessionId });
  await sync.syncNow();
}
