import { canFinishWithoutAudio } from '../../../src/services/sessions/sessionProgress.js';
import { launchSignedInPhone, stopPhones } from '../../support/phones.js';
import { recordSession } from '../../support/sessions.js';

afterEach(stopPhones);

/** Uploads chunks 0 and 2 of a four-minute recording, then loses its audio. */
async function abandonSession({ isFinished }) {
  const phone = await launchSignedInPhone();
  const { api, uploads, localRecordings } = phone.services;
  await uploads.stop();
  const sessionId = await recordSession(phone, 240);
  const { recordedAt } = localRecordings.get(sessionId);
  await api.call('createSession', { sessionId, recordedAt, consent: true });
  for (const chunkIndex of [0, 2]) {
    const bytes = await localRecordings.readChunk(sessionId, chunkIndex);
    await api.call('uploadChunk', { sessionId, chunkIndex }, { bytes });
  }
  if (isFinished) await api.call('finishSession', { sessionId, chunkCount: 4 });
  await localRecordings.remove(sessionId);
  return { ...phone.services, sessionId };
}

test.each([
  [true, [1, 3]],
  [false, [1]],
])('with isFinished %s, it becomes ready without the chunks %j', async (isFinished, expected) => {
  const { sessions, records, sessionId } = await abandonSession({ isFinished });

  await sessions.finishWithoutAudio(sessionId);

  expect(await records.get('sessions', sessionId)).toMatchObject({
    status: 'ready',
    hasSpeech: true,
    skippedChunkIndexes: expected,
  });
});

test.each([
  ['2026-05-07T18:59:00Z', false],
  ['2026-05-07T19:01:00Z', true],
])('for a recording begun at 16:00, at %s the offer to finish is %s', (now, expected) => {
  const session = { recordedAt: '2026-05-07T16:00:00.000Z' };
  const progress = { status: 'recording', hasAudio: false, uploadedCount: 20 };

  expect(canFinishWithoutAudio({ session, progress, now: new Date(now) })).toBe(expected);
});
