import { parseChunk } from 'afterword-functions/domain/audio/chunks';
import { createDateFormatter } from '../../../src/services/export/createDateFormatter.js';
import { indexByField } from '../../../src/services/export/fieldIndex.js';
import { createUnreachableError } from '../../../src/utils/RequestError.js';
import { readSharedArchive } from '../../support/exportArchive.js';
import { launchPhoneWithJournal } from '../../support/journalPhone.js';
import { buildHomework, buildJournal } from '../../support/journalRecords.js';
import { launchSignedInPhone, stopPhones, waitForState } from '../../support/phones.js';
import { NOISE_AUDIO } from '../../support/recordingDevice.js';
import {
  interceptCalls,
  recordSession,
  storePlayableSession,
  storeReadySession,
} from '../../support/sessions.js';

afterEach(stopPhones);

async function exportArchive(phone, { includesAudio = false } = {}) {
  await phone.services.dataExport.run({ includesAudio });
  return readSharedArchive(phone);
}

async function launchOfflinePhone() {
  const phone = await launchSignedInPhone();
  phone.adapters.network.setOnline(false);
  return phone;
}

function listExportPaths(phone) {
  return phone.adapters.fileSystem.listPaths('cache/export');
}

test('the archive holds a session as JSON, in the journal and as a text transcript', async () => {
  const phone = await launchSignedInPhone();
  await storeReadySession(phone);

  const archive = await exportArchive(phone);

  expect(archive.readJson('data/sessions.json')).toMatchObject([{ defaultTitle: 'Work and rest' }]);
  expect(archive.readText('journal.html')).toContain('Resting is not something I have to earn.');
  expect(archive.readText('transcripts/2026-05-07-session-1.txt')).toContain(
    '[0:02] How has the week been?',
  );
  expect(archive.readJson('data/transcripts.json')[0].segments).toHaveLength(2);
  expect(archive.readJson('manifest.json').isPhoneOnly).toBe(false);
});

test('a recap in the journal quotes the records that it refers to', async () => {
  const journal = buildJournal({ homework: [buildHomework()] });
  const phone = await launchPhoneWithJournal({ journal, now: '2027-05-12T22:00:00Z' });
  await phone.services.recaps.refresh();

  const archive = await exportArchive(phone);

  const recapSection = archive.readText('journal.html').split('<section id="recaps">')[1];
  expect(recapSection).toMatch(
    /Resting isn’t something I have to earn.*To bring up: How your homework is going.*Leave work by six/,
  );
});

test('the billing token is left out', async () => {
  const archive = await exportArchive(await launchSignedInPhone());

  expect(archive.readJson('data/profile.json')[0]).not.toHaveProperty('billingAccountToken');
});

test("unsent additions, edits and deletions are merged into the server's records", async () => {
  const phone = await launchSignedInPhone();
  const { reflections, sync } = phone.services;
  const edited = await reflections.create({ body: 'Before' });
  const removed = await reflections.create({ body: 'Removed' });
  await reflections.create({ body: 'Synced' });
  await sync.pushNow();
  await sync.stop();
  await reflections.update(edited, 'After');
  await reflections.remove(removed.id);
  await reflections.create({ body: 'Added' });

  const archive = await exportArchive(phone);

  const bodies = archive.readJson('data/reflections.json').map(({ body }) => body);
  expect(bodies.sort()).toEqual(['Added', 'After', 'Synced']);
  expect(archive.readJson('manifest.json').isPhoneOnly).toBe(false);
});

test('nothing is exported of a session whose deletion is still unsent', async () => {
  const phone = await launchSignedInPhone();
  const sessionId = await storeReadySession(phone);
  await phone.services.sync.stop();
  await phone.services.sessions.remove(sessionId);

  const { files, readText } = await exportArchive(phone);

  expect(Object.keys(files).map(readText).join()).not.toMatch(/Resting is not|Work and rest/);
});

test('a connection lost halfway gives a complete archive from the phone', async () => {
  const phone = await launchSignedInPhone();
  await phone.services.reflections.create({ body: 'Kept' });
  interceptCalls(phone, ({ name, params, sendCall }) => {
    if (params?.collection === 'reflections') throw createUnreachableError(name);
    return sendCall();
  });

  const archive = await exportArchive(phone);

  expect(archive.readJson('manifest.json')).toMatchObject({
    isPhoneOnly: true,
    counts: { reflections: 1 },
  });
});

test("the user's markup stays text in the journal, and out of file names", async () => {
  const phone = await launchSignedInPhone();
  await storeReadySession(phone, { title: '../<b>Work</b>' });

  const { files, readText } = await exportArchive(phone);

  expect(readText('journal.html')).toContain('../&lt;b&gt;Work&lt;/b&gt;');
  expect(Object.keys(files).join()).not.toContain('Work');
});

test('a draft is exported', async () => {
  const phone = await launchOfflinePhone();
  phone.services.drafts.put({ id: 'new/', text: 'Half a thought', promptId: null });

  const archive = await exportArchive(phone);

  expect(archive.readText('journal.html')).toContain('Half a thought');
});

async function exportRecording({ format, damageChunks = () => {} }) {
  const phone = await launchOfflinePhone();
  phone.adapters.recorder.setAudio({ format, bytes: NOISE_AUDIO[format] });
  await recordSession(phone, 130);
  damageChunks(phone.adapters.fileSystem);
  const { files, readJson } = await exportArchive(phone, { includesAudio: true });
  const bytes = files[Object.keys(files).find((name) => name.startsWith('audio/'))];
  return { bytes, manifest: readJson('manifest.json') };
}

test.each(['aac', 'wav'])('the %s chunks of a session become one valid file', async (format) => {
  const { bytes } = await exportRecording({ format });

  expect(parseChunk(bytes)).toMatchObject({ format, durationSec: expect.closeTo(130, 0) });
});

test('a missing WAV chunk is reported, and the file keeps its declared length', async () => {
  const damageChunks = (fileSystem) =>
    fileSystem.removeFile(
      fileSystem.listPaths('document').find((path) => path.endsWith('1.chunk')),
    );

  const { bytes, manifest } = await exportRecording({ format: 'wav', damageChunks });

  expect(manifest.unreadableChunkCount).toBe(1);
  expect(Buffer.from(bytes).readUInt32LE(40)).toBe(bytes.length - 44);
});

test('audio is left out unless it was asked for', async () => {
  const phone = await launchSignedInPhone();
  await storePlayableSession(phone);

  const { files } = await exportArchive(phone);

  expect(Object.keys(files).filter((name) => name.startsWith('audio/'))).toEqual([]);
});

test('a full disk is reported, and leaves no partial file', async () => {
  const phone = await launchOfflinePhone();
  phone.adapters.fileSystem.setAvailableBytes(500);

  await phone.services.dataExport.run({ includesAudio: false });

  expect(phone.services.dataExport.store.getState().status).toBe('noSpace');
  expect(listExportPaths(phone)).toEqual([]);
});

test('a cancelled export shares nothing and leaves no file', async () => {
  const phone = await launchOfflinePhone();
  const { dataExport } = phone.services;

  const running = dataExport.run({ includesAudio: false });
  await waitForState(dataExport.store, ({ percent }) => percent > 0);
  dataExport.discard();
  await running;

  expect(phone.adapters.sharing.sharedFiles).toEqual([]);
  expect(listExportPaths(phone)).toEqual([]);
});

test('the screen stays awake only while the export runs', async () => {
  const { dataExport, keepAwake } = (await launchOfflinePhone()).services;

  const running = dataExport.run({ includesAudio: false });
  const isActiveDuringExport = keepAwake.isActive;
  await running;

  expect([isActiveDuringExport, keepAwake.isActive]).toEqual([true, false]);
});

test('the next launch removes an archive that was left behind', async () => {
  const phone = await launchOfflinePhone();
  await exportArchive(phone);

  await phone.restart();

  expect(listExportPaths(phone)).toEqual([]);
});

test('the share sheet does not open over the lock', async () => {
  const phone = await launchOfflinePhone();
  await phone.services.lock.setEnabled(true);

  const running = phone.services.dataExport.run({ includesAudio: false });
  phone.services.lock.lockNow();
  await running;

  expect(phone.adapters.sharing.sharedFiles).toEqual([]);
});

test.each([
  ['2026-03-08T06:59:00.000Z', 'Sunday, March 8, 2026, 01:59'],
  ['2026-03-08T07:00:00.000Z', 'Sunday, March 8, 2026, 03:00'],
  ['2026-07-01T02:00:00.000Z', 'Tuesday, June 30, 2026, 22:00'],
])('%s is written as %s in New York', (instant, expected) => {
  const dates = createDateFormatter({ timeZone: 'America/New_York', uses24HourClock: true });

  expect(dates.formatInstant(instant)).toBe(expected);
});

test.each([
  ['a', 1],
  ['b', 0],
  ['c', 2],
  ['d', 0],
])('the index finds the key %s in %i rows', (key, expectedCount) => {
  const findRows = indexByField([{ key: 'c' }, { key: 'a' }, { key: 'c' }], 'key');

  expect(findRows(key)).toEqual(Array(expectedCount).fill({ key }));
});
