import fc from 'fast-check';
import { readSampleAudio } from '../../../dev/sample/readSampleAudio.js';
import { admin } from '../../support/adminEmulators.js';
import { launchSignedInPhone, stopPhones } from '../../support/phones.js';
import { NOISE_AUDIO } from '../../support/recordingDevice.js';
import { REQUEST_FAULTS } from '../../support/requestFaults.js';
import { interceptCalls, runWithoutBackoff, waitForReady } from '../../support/sessions.js';

const RUN_COUNT = 3;

afterEach(stopPhones);

/** What happens after a stretch of recording. */
const EVENTS = {
  tick: (phone) => phone.services.recording.saveProgress(),
  missedTick: () => {},
  async pause({ services }) {
    await services.recording.pause();
    await services.recording.resume();
  },
  toggleNetwork: ({ adapters: { network } }) => network.setOnline(!network.isOnline()),
  async kill(phone) {
    await phone.restart();
    await phone.services.recording.resume();
  },
};

const scheduleArbitrary = fc.record({
  steps: fc.array(
    fc.record({
      durationSec: fc.integer({ min: 10, max: 50 }),
      event: fc.constantFrom(...Object.keys(EVENTS)),
    }),
    { minLength: 4, maxLength: 5 },
  ),
  faults: fc.array(fc.constantFrom(...Object.keys(REQUEST_FAULTS)), {
    minLength: 10,
    maxLength: 10,
  }),
  isKilledAfterStop: fc.boolean(),
});

async function runSchedule(phone, { steps, faults, isKilledAfterStop }) {
  const remainingFaults = [...faults];
  interceptCalls(phone, ({ sendCall }) =>
    REQUEST_FAULTS[remainingFaults.shift() ?? 'none'](sendCall),
  );
  const sessionId = await phone.services.recording.begin({ appointmentId: null });
  for (const { durationSec, event } of steps) {
    phone.adapters.recorder.recordFor(durationSec);
    await EVENTS[event](phone);
  }
  await phone.services.recording.finish();
  phone.adapters.network.setOnline(true);
  if (isKilledAfterStop) await phone.restart();
  return runWithoutBackoff(phone, waitForReady(phone, sessionId));
}

test.each([
  { seed: 1, format: 'aac', bytes: readSampleAudio() },
  { seed: 2, format: 'wav', bytes: NOISE_AUDIO.wav },
])('any $format schedule ends ready, charged once, with no audio on the server', async (audio) => {
  const property = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
    const phone = await launchSignedInPhone();
    const { uid } = phone.services;
    phone.adapters.recorder.setAudio(audio);

    const session = await runSchedule(phone, schedule);

    const recordedSec = schedule.steps.reduce((total, step) => total + step.durationSec, 0);
    const user = await admin.firestore.doc(`users/${uid}`).get();
    const audioQuery = admin.firestore.collection('pendingAudio').where('uid', '==', uid);
    expect(session).toMatchObject({ status: 'ready', skippedChunkIndexes: [] });
    // The server rounds up, and an ADTS recording ends on a frame boundary.
    expect([recordedSec, recordedSec + 1]).toContain(session.durationSec);
    expect(user.get('freeSecondsUsed')).toBe(session.durationSec);
    expect((await audioQuery.select().get()).size).toBe(0);
    expect(phone.adapters.logger.errors).toEqual([]);
  });

  await fc.assert(property, { seed: audio.seed, numRuns: RUN_COUNT, endOnFailure: true });
});
