import { CHUNK_DURATION_SEC } from '../../domain/limits.js';
import { createSessionTitle } from '../../domain/sessionTitle.js';
import { addSyncFields } from '../firestore/userRecords.js';
import { HttpError } from '../http/HttpError.js';
import { buildAnalysisRecords } from './analysisRecords.js';
import { getChunksRef } from './sessionRefs.js';
import { readSessionRecord, updateSession } from './sessionStore.js';

/** Prompts older than this many may be offered again, which bounds the cost of an analysis. */
const PROMPT_HISTORY_LIMIT = 300;

async function readChunks(firestore, sessionKey) {
  const { docs } = await getChunksRef(firestore, sessionKey)
    .orderBy('chunkIndex')
    .select('segments', 'durationMs')
    .get();
  return docs.map((chunk) => chunk.data());
}

/** Returns the bank IDs of the user's earlier prompts, oldest first. */
async function readUsedPromptIds(user) {
  const { docs } = await user.ref
    .collection('prompts')
    .orderBy('createdAt', 'desc')
    .limit(PROMPT_HISTORY_LIMIT)
    .select('bankPromptId')
    .get();
  return docs.map((prompt) => prompt.get('bankPromptId')).reverse();
}

/** Returns the analyzer's result, or null when it throws. */
async function runAnalyzer({ analyzer, logger }, { user, session, segments }) {
  const usedPromptIds = await readUsedPromptIds(user);
  try {
    return await analyzer.analyzeTranscript({
      segments,
      usedPromptIds,
      markerOffsetsSec: session.get('markerOffsetsSec'),
      nextAppointmentDate: session.get('nextAppointmentDate'),
      recordedAt: new Date(session.get('recordedAt')),
      timeZone: user.get('timeZone'),
    });
  } catch (error) {
    logger.error(`Analysis of ${session.ref.path} failed`, error);
    return null;
  }
}

/**
 * Adds the records that do not exist yet to `batch`, so no edit of the owner is overwritten.
 * Returns the names of the topics among `records`, as the owner has named them.
 */
async function addMissingRecords(firestore, { user, batch, records }) {
  if (records.length === 0) return [];
  const snapshots = await firestore.getAll(
    ...records.map(({ collectionName, id }) => user.ref.collection(collectionName).doc(id)),
  );
  const topicNames = [];
  records.forEach(({ collectionName, fields }, index) => {
    const snapshot = snapshots[index];
    if (!snapshot.exists) batch.create(snapshot.ref, addSyncFields(fields));
    if (collectionName === 'topics') topicNames.push(snapshot.get('name') ?? fields.name);
  });
  return topicNames;
}

/** A skipped chunk that was never measured still spans a minute, unless it is the last. */
function getUnmeasuredSec(chunks) {
  const unmeasuredChunks = chunks.slice(0, -1).filter(({ durationMs }) => durationMs === null);
  return unmeasuredChunks.length * CHUNK_DURATION_SEC;
}

function assertTranscribed(session) {
  const { chunksTranscribed, chunkCount } = session.data();
  if (chunksTranscribed !== chunkCount) {
    throw new HttpError(
      409,
      'not-transcribed',
      `chunksTranscribed is ${chunksTranscribed} and chunkCount is ${chunkCount}`,
    );
  }
}

/** Writes the transcript, all results and the status `ready` atomically, once. */
export async function analyzeSession(dependencies, { uid, sessionId }) {
  const { firestore } = dependencies;
  const sessionKey = { uid, sessionId };
  await updateSession(dependencies, sessionKey, async ({ user, session, batch }) => {
    if (session.get('status') === 'ready') return null;
    assertTranscribed(session);

    const chunks = await readChunks(firestore, sessionKey);
    const segments = chunks.flatMap((chunk) => chunk.segments);
    const analysis = await runAnalyzer(dependencies, { user, session, segments });
    if (analysis === null) return { errorCode: 'analysis-failed' };

    const recordedAt = session.get('recordedAt');
    const records = buildAnalysisRecords({ sessionId, recordedAt, analysis });
    const topicNames = await addMissingRecords(firestore, { user, batch, records });
    batch.set(user.ref.collection('transcripts').doc(sessionId), addSyncFields({ segments }));
    return {
      defaultTitle: createSessionTitle(topicNames),
      themeIds: analysis.themes.map(({ themeId }) => themeId),
      durationSec: session.get('durationSec') + getUnmeasuredSec(chunks),
      hasSpeech: segments.length > 0,
      hasSelfHarmLanguage: analysis.hasSelfHarmLanguage,
      errorCode: null,
      failedChunkIndex: null,
    };
  });
  return { session: await readSessionRecord(firestore, sessionKey) };
}
