import { analyzeSession } from './analyzeSession.js';
import { listPendingChunks } from './chunkRecords.js';
import { updateSession } from './sessionStore.js';
import { transcribeChunk } from './transcribeChunk.js';

const AUDIO_RETENTION_MS = 24 * 3_600_000;
const AUDIO_PAGE_SIZE = 200;
const MAX_SESSIONS_PER_RUN = 20;

/** No transcription starts after this time, so the last one ends within the function's timeout. */
export const RESUME_TIME_BUDGET_SEC = 240;

async function deleteExpiredAudio({ firestore, clock }) {
  const cutoff = new Date(clock.now().getTime() - AUDIO_RETENTION_MS).toISOString();
  const query = firestore
    .collection('pendingAudio')
    .where('uploadedAt', '<', cutoff)
    .select()
    .limit(AUDIO_PAGE_SIZE);
  let page;
  do {
    page = await query.get();
    await Promise.all(page.docs.map((audio) => audio.ref.delete()));
  } while (page.size === AUDIO_PAGE_SIZE);
}

async function resumeSession(dependencies, stalledSession, hasTimeLeft) {
  const sessionKey = { uid: stalledSession.ref.parent.parent.id, sessionId: stalledSession.id };
  const states = [];
  let status = stalledSession.get('status');
  for (const chunk of await listPendingChunks(dependencies.firestore, sessionKey)) {
    if (!hasTimeLeft()) return;
    const chunkKey = { ...sessionKey, chunkIndex: chunk.get('chunkIndex') };
    const { state, session } = await transcribeChunk(dependencies, chunkKey);
    states.push(state);
    status = session.status;
  }

  if (status === 'analyzing') {
    await analyzeSession(dependencies, sessionKey);
  } else if (states.every((state) => state === 'audioMissing')) {
    // Only the phone can continue, so the session must not occupy later batches.
    await updateSession(dependencies, sessionKey, ({ session }) =>
      session.updateTime.isEqual(stalledSession.updateTime) ? { resumeAt: null } : null,
    );
  }
}

/** Deletes audio older than 24 hours, then continues a batch of sessions that phones left behind. */
export async function resumeStalledSessions(dependencies) {
  const { firestore, clock, logger } = dependencies;
  const startTime = clock.now();
  const hasTimeLeft = () => clock.now() - startTime < RESUME_TIME_BUDGET_SEC * 1000;

  await deleteExpiredAudio(dependencies);
  const { docs: stalledSessions } = await firestore
    .collectionGroup('sessions')
    .where('resumeAt', '<=', startTime.toISOString())
    .orderBy('resumeAt')
    .limit(MAX_SESSIONS_PER_RUN)
    .get();
  for (const session of stalledSessions) {
    if (!hasTimeLeft()) return;
    try {
      await resumeSession(dependencies, session, hasTimeLeft);
    } catch (error) {
      // One session, for example one deleted during this run, must not hold up the others.
      logger.warn(`Resuming ${session.ref.path} failed: ${error.message}`);
    }
  }
}
