import { readFileSync } from 'node:fs';
import { parseChunk } from 'afterword-functions/domain/audio/chunks';
import { mergeEntry } from '../../../src/services/sync/mergeEntry.js';
import { createFakeDevice } from '../../fakes/createFakeDevice.js';
import { launchPhone, stopPhones, waitForState } from '../../support/phones.js';

// The storage of a phone that release 1.0 left behind when it was killed offline, 70 s into a
// recording. Every later release must open it, so migrate in the code and never edit this file.
const FIXTURE_URL = new URL('../../fixtures/formatVersion1.json', import.meta.url);

afterEach(stopPhones);

async function launchFromFixture() {
  const { savedAt, secrets, values, files } = JSON.parse(readFileSync(FIXTURE_URL, 'utf8'));
  const device = createFakeDevice();
  device.network.setOnline(false);
  device.clock.setNow(savedAt);
  for (const [name, secret] of Object.entries(secrets)) await device.secretStore.set(name, secret);
  for (const [key, value] of Object.entries(values)) await device.keyValueStore.set(key, value);
  for (const [path, content] of Object.entries(files)) {
    device.fileSystem.writeBytes(path, Buffer.from(content, 'base64'));
  }
  return (await launchPhone(device)).services;
}

test('the user and their settings open', async () => {
  const { user, preferences, userPreferences } = await launchFromFixture();

  expect(user.email).toBe('format-1@example.com');
  expect(preferences.store.getState().appearance).toBe('dark');
  expect(userPreferences.store.getState().isFaceLockOn).toBe(true);
});

test('synced records open', async () => {
  const { records } = await launchFromFixture();

  expect(await records.getAll('keyMoments')).toMatchObject([
    { quote: 'Resting is not something I have to earn.', revision: 1 },
  ]);
});

test('a cached transcript opens', async () => {
  const { transcripts } = await launchFromFixture();

  expect(await transcripts.getCached('session')).toHaveLength(2);
});

test('an unsent creation, edit and deletion apply to the synced records', async () => {
  const { records } = await launchFromFixture();

  const bodies = (await records.getAll('reflections')).map(({ body }) => body);

  expect(bodies.sort()).toEqual(['Edited offline', 'Written offline 🙂']);
});

test('an unsent edit still replaces the text that it was based on', async () => {
  const { outbox } = await launchFromFixture();
  const entry = outbox.store
    .getState()
    .entries.find(({ fields }) => fields.body === 'Edited offline');

  const { changes } = mergeEntry(entry, { body: 'To edit' });

  expect(changes.body).toBe('Edited offline');
});

test('a draft opens', async () => {
  const { drafts } = await launchFromFixture();

  expect(await drafts.getAll()).toMatchObject([{ text: 'Half a thought' }]);
});

test('an unfinished recording is recovered from its chunk, parts and capture file', async () => {
  const { recording, localRecordings } = await launchFromFixture();
  await waitForState(recording.store, ({ pauseReason }) => pauseReason === 'recovered');

  const sessionId = await recording.finish();

  const chunks = await Promise.all([0, 1].map((i) => localRecordings.readChunk(sessionId, i)));
  expect(chunks.map((bytes) => Math.round(parseChunk(bytes).durationSec))).toEqual([60, 10]);
});
