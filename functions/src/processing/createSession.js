import { addSyncFields, getUserRef } from '../firestore/userRecords.js';
import { admitSession } from './admitSession.js';
import { assertUserExists } from './processingErrors.js';
import { retryOnConflict } from './retryOnConflict.js';
import { getSessionRef } from './sessionRefs.js';
import { readSessionRecord, requireUserDocument } from './sessionStore.js';

const INITIAL_FIELDS = {
  title: null,
  defaultTitle: null,
  themeIds: [],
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
export async function createSession({ firestore, clock, getCurrentPlan }, params) {
  const { uid, sessionId, recordedAt, appointmentId, consent } = params;
  // This brings the plan fields of the user document up to date.
  await getCurrentPlan(uid);
  await retryOnConflict(async () => {
    const [user, session] = await firestore.getAll(
      getUserRef(firestore, uid),
      getSessionRef(firestore, params),
    );
    assertUserExists(user);
    if (session.exists) return;

    const userChanges = admitSession(user, { sessionId, recordedAt, now: clock.now() });
    const batch = firestore.batch();
    batch.create(
      session.ref,
      addSyncFields({ ...INITIAL_FIELDS, recordedAt, appointmentId, consent }),
    );
    if (userChanges === null) requireUserDocument(batch, user);
    else batch.update(user.ref, addSyncFields(userChanges), { lastUpdateTime: user.updateTime });
    await batch.commit();
  });
  return { session: await readSessionRecord(firestore, params) };
}
