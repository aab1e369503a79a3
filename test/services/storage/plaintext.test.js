import { inspect } from 'node:util';
import { jest } from '@jest/globals';
import { createEmptyRecap } from '../../../src/services/recaps/createRecapNotes.js';
import { connectDictation } from '../../../src/services/dictation/connectDictation.js';
import { openEditor } from '../../../src/services/reflections/openEditor.js';
import { createFakeDevice } from '../../fakes/createFakeDevice.js';
import { launchSignedInPhone, stopPhones } from '../../support/phones.js';
import { storePlayableSession } from '../../support/sessions.js';

const MARKER = '7391marker';
const CONSOLE_METHODS = ['debug', 'error', 'info', 'log', 'warn'];

let phone;
let spies;

async function writeThroughSessions() {
  const { records, sessions, transcripts } = phone.services;
  const segment = { startSec: 1, endSec: 4, text: MARKER };
  const id = await storePlayableSession(phone, { segments: [segment], defaultTitle: MARKER });
  await transcripts.get(id);
  await records.update('sessions', id, { title: MARKER });
  await records.update('topics', 'work', { name: MARKER });
  const moment = await sessions.createKeyMoment(await records.get('sessions', id), segment);
  await records.update('keyMoments', moment.id, { note: MARKER });
}

async function writeThroughJournal() {
  const { appointments, homework, mood, recaps, reflections, nudges } = phone.services;
  await appointments.createSchedule({ therapistLabel: MARKER, weekday: 4, time: '16:00' });
  await recaps.saveNotes(createEmptyRecap(await appointments.findNext()), MARKER);
  await homework.create({ text: MARKER, dueDate: null });
  await mood.checkIn({ face: 'low', note: MARKER });
  await reflections.create({ body: `${MARKER} at work` });
  await reflections.create({ body: MARKER, kind: 'sessionNote' });
  await nudges.savePreference({ nudgeTimes: ['09:00'], nudgeStyle: 'discreet' });
}

async function dictateDraft() {
  const { dictation, speechRecognizer } = phone.services;
  const editor = await openEditor(phone.services, { kind: 'reflection' });
  const disconnect = connectDictation({ dictation, editor });
  await dictation.begin();
  speechRecognizer.emitResult(MARKER, { isFinal: true });
  disconnect();
  await editor.close();
}

/** A refused value and a failed write both produce an error while the text is at hand. */
async function logFailedWrites() {
  const { homework, keyValueStore, logger } = phone.services;
  await homework.create({ text: MARKER.repeat(1_000), dueDate: null }).catch(logger.error);
  keyValueStore.beforeWrite = () => {
    throw new Error('disk full');
  };
  await homework.create({ text: MARKER, dueDate: null }).catch(logger.error);
  keyValueStore.beforeWrite = () => {};
}

/** Returns the arguments of `spyList` that hold the marker as text, as bytes or in base64. */
function findMarkedArguments(...spyList) {
  const values = spyList.flatMap((spy) => spy.mock.calls.flat());
  return values.filter((value) => {
    if (value instanceof Uint8Array) return Buffer.from(value).includes(MARKER);
    if (typeof value === 'string' && Buffer.from(value, 'base64').includes(MARKER)) return true;
    return inspect(value, { depth: null, maxStringLength: null }).includes(MARKER);
  });
}

// Every write is observed, so plaintext that is later overwritten or deleted also counts.
beforeAll(async () => {
  const device = createFakeDevice();
  spies = {
    values: jest.spyOn(device.keyValueStore, 'set'),
    secrets: jest.spyOn(device.secretStore, 'set'),
    files: jest.spyOn(device.fileSystem, 'writeBytes'),
    appendedFiles: jest.spyOn(device.fileSystem, 'appendBytes'),
    nudges: jest.spyOn(device.nudgeSender, 'schedule'),
    widgets: jest.spyOn(device.homeScreen, 'showWeek'),
    errors: jest.spyOn(device.logger, 'error'),
  };
  spies.console = CONSOLE_METHODS.map((method) => jest.spyOn(console, method));
  const email = `${MARKER}-${crypto.randomUUID()}@example.com`;
  phone = await launchSignedInPhone({ email, overrides: device });
  await writeThroughSessions();
  await writeThroughJournal();
  await dictateDraft();
  await logFailedWrites();
  await phone.services.sync.syncNow();
  await phone.services.widgets.refresh();
});

afterAll(stopPhones);

test.each(['values', 'secrets', 'files', 'appendedFiles', 'nudges', 'widgets', 'errors'])(
  'the marker appears in none of the %s that the phone writes',
  (name) => {
    expect(spies[name]).toHaveBeenCalled();
    expect(findMarkedArguments(spies[name])).toEqual([]);
  },
);

test('the marker is never printed to the console', () => {
  expect(findMarkedArguments(...spies.console)).toEqual([]);
});

test('the dictated marker is in a draft, so the files above hold it encrypted', async () => {
  const [draft] = await phone.services.drafts.getAll();

  expect(draft.text).toBe(MARKER);
});

test('an export, which is plaintext, leaves no file once it is closed', async () => {
  const { dataExport, fileSystem, sharing } = phone.services;
  await dataExport.run({ includesAudio: false });

  dataExport.discard();

  expect(sharing.sharedFiles).toHaveLength(1);
  expect(fileSystem.listPaths('cache')).toEqual([]);
});
