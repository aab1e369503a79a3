import { canStartRecording } from '../../domain/allowance.js';
import { addSyncFields, getUserRef } from '../firestore/userRecords.js';
import { assertUserExists, createAllowanceError } from './processingErrors.js';
import { retryOnConflict } from './retryOnConflict.js';
import { getSessionRef } from './sessionRefs.js';
import { readSessionRecord, requireUserDocument } from './sessionStore.js';

const INITIAL_FIELDS = {
  title: null,
  defaultTitle: null,
  status: 'recording',
  durationSec: 0,
  freeSec: 0,
  measuredMs: 0,
  chunkCount: null,
  chunksUploaded: 0,
  chunksTranscribed: 0,
  markerOffsetsSec: [],
  nextAppointmentDate: null,
  errorCode: null,
  failedChunkIndex: null,
  skippedChunkIndexes: [],
  resumeAt: null,
  hasSpeech: null,
  hasSelfHarmLanguage: false,
  canResurface: true,
  isCrisisCardDismissed: false,
};

/** Admits a recording under the allowance. A repeated call returns the existing session. */
export async function createSession({ firestore, getCurrentPlan }, params) {
  const { uid, sessionId, recordedAt, appointmentId, consent } = params;
  await retryOnConflict(async () => {
    const [user, session] = await firestore.getAll(
      getUserRef(firestore, uid),
      getSessionRef(firestore, params),
    );
    assertUserExists(user);
    if (session.exists) return;

    const plan = await getCurrentPlan(uid);
    if (!canStartRecording({ plan, freeSecondsUsed: user.get('freeSecondsUsed') })) {
      throw createAllowanceError(user);
    }
    const batch = firestore.batch();
    batch.create(
      session.ref,
      addSyncFields({ ...INITIAL_FIELDS, recordedAt, appointmentId, consent }),
    );
    if (plan === 'plus') batch.update(user.ref, addSyncFields({ lastPlusSessionId: sessionId }));
    requireUserDocument(batch, user);
    await batch.commit();
  });
  return { session: await readSessionRecord(firestore, params) };
}
