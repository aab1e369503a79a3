import { createOccurrence, isScheduledOn } from '../../domain/appointments.js';
import { getRecapId, getRecapPeriod } from '../../domain/recap.js';
import { addSyncFields, getUserRef, toRecord } from '../firestore/userRecords.js';
import { HttpError } from '../http/HttpError.js';
import { assertUserExists } from '../processing/processingErrors.js';
import { buildRecap } from './buildRecap.js';
import { readJournal, readRecords } from './readJournal.js';

function getOccurrence({ appointments, appointmentId, occurrenceDate, timeZone }) {
  const appointment = appointments.find(({ id }) => id === appointmentId);
  if (!appointment || !isScheduledOn(appointment, occurrenceDate)) {
    const message = `appointmentId ${appointmentId} has no occurrence on occurrenceDate ${occurrenceDate}`;
    throw new HttpError(404, 'occurrence-not-found', message);
  }
  return createOccurrence({ appointment, date: occurrenceDate, timeZone });
}

/** Keeps `userNotes`, and writes nothing for an account or session that was deleted meanwhile. */
async function saveRecap({ firestore, userRef, occurrence, fields }) {
  const recapRef = userRef.collection('recaps').doc(getRecapId(occurrence));
  const sessionRefs = fields.sessionIds.map((id) => userRef.collection('sessions').doc(id));
  await firestore.runTransaction(async (transaction) => {
    const [user, recap, ...sessions] = await transaction.getAll(userRef, recapRef, ...sessionRefs);
    assertUserExists(user);
    const hiddenSession = sessions.find((session) => !session.get('canResurface'));
    if (hiddenSession) {
      throw new HttpError(503, 'write-conflict', `session ${hiddenSession.id} changed meanwhile`);
    }
    const ownerFields = {
      appointmentId: occurrence.appointmentId,
      occurrenceDate: occurrence.date,
      userNotes: recap.get('userNotes') ?? '',
    };
    transaction.set(recapRef, addSyncFields({ ...ownerFields, ...fields }), { merge: true });
  });
  return toRecord(await recapRef.get());
}

/**
 * Generates or refreshes the recap of one occurrence. `inputHash` is stored as given: the phone
 * compares it with the hash of its own records to tell whether the recap is out of date.
 */
export async function generateRecap({ firestore, clock }, { uid, inputHash, ...params }) {
  const userRef = getUserRef(firestore, uid);
  const [user, appointments] = await Promise.all([
    userRef.get(),
    readRecords(userRef.collection('appointments')),
  ]);
  assertUserExists(user);
  const timeZone = user.get('timeZone');
  const occurrence = getOccurrence({ ...params, appointments, timeZone });
  const period = getRecapPeriod({ appointments, occurrence, timeZone });
  const journal = await readJournal(userRef, period);
  const generatedFields = buildRecap({ journal, period, occurrence, now: clock.now(), timeZone });
  const fields = { ...generatedFields, inputHash };
  return { recap: await saveRecap({ firestore, userRef, occurrence, fields }) };
}
