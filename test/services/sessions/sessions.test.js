import { getSpeechLevels } from '../../../src/services/sessions/segments.js';
import { groupSessionsByMonth, sortTopics } from '../../../src/services/sessions/sessionLists.js';
import {
  emulatorAdmin,
  launchSignedInPhone,
  stopPhones,
  waitForState,
} from '../../support/phones.js';
import { storePlayableSession, storeReadySession } from '../../support/sessions.js';

const SESSION_COLLECTIONS = ['sessions', 'keyMoments', 'topicMentions', 'prompts', 'homework'];

afterEach(stopPhones);

function waitForCachedCount(phone, count) {
  return waitForState(
    phone.services.transcripts.store,
    ({ cachedIds }) => cachedIds.length === count,
  );
}

async function launchPhoneWithSession() {
  const phone = await launchSignedInPhone();
  const sessionId = await storePlayableSession(phone);
  await waitForCachedCount(phone, 1);
  return { phone, sessionId };
}

async function listRemains({ services: { records, transcripts, fileSystem } }, sessionId) {
  const collections = await Promise.all(SESSION_COLLECTIONS.map(records.getAll));
  const segments = (await transcripts.getCached(sessionId)) ?? [];
  return [...collections.flat(), ...segments, ...fileSystem.listPaths('document')];
}

describe('deletion', () => {
  test('offline, it removes the audio, the transcript and every derived record', async () => {
    const { phone, sessionId } = await launchPhoneWithSession();
    phone.adapters.network.setOnline(false);

    await phone.services.sessions.remove(sessionId);

    expect(await listRemains(phone, sessionId)).toEqual([]);
  });

  test('offline, it removes the quoted text of a recap and keeps its notes', async () => {
    const { phone, sessionId } = await launchPhoneWithSession();
    const { uid, sync, sessions, records, network } = phone.services;
    await emulatorAdmin.writeRecords(uid, 'recaps', [
      {
        id: 'recap',
        sessionIds: [sessionId],
        summary: 'Quoted',
        bringUp: ['Quoted'],
        userNotes: 'Mine',
      },
    ]);
    await sync.syncNow();
    network.setOnline(false);

    await sessions.remove(sessionId);

    expect(await records.get('recaps', 'recap')).toMatchObject({
      summary: null,
      bringUp: [],
      userNotes: 'Mine',
    });
  });

  test('it removes the quoted text of a recap that arrives afterwards', async () => {
    const { phone, sessionId } = await launchPhoneWithSession();
    const { sessions, records, network } = phone.services;
    network.setOnline(false);
    await sessions.remove(sessionId);

    await records.applyServerRecords('recaps', [
      { id: 'recap', revision: 1, sessionIds: [sessionId], summary: 'Quoted' },
    ]);

    await waitForState(records.getStore('recaps'), (state) => state.records[0].summary === null);
    expect(await records.get('recaps', 'recap')).toMatchObject({ summary: null, sessionIds: [] });
  });

  test('homework accepted offline outlasts it, whichever reaches the server first', async () => {
    const { phone, sessionId } = await launchPhoneWithSession();
    const { api, sync, sessions, records, network, database } = phone.services;
    const [suggestion] = await records.getAll('homework');
    const { runTransaction } = database;
    database.runTransaction = async (...args) => {
      await api.call('deleteSession', { id: sessionId });
      return runTransaction(...args);
    };
    network.setOnline(false);
    await sessions.acceptHomework(suggestion);

    await sessions.remove(sessionId);
    network.setOnline(true);
    await sync.syncNow();

    expect(await records.getAll('homework')).toMatchObject([
      { text: 'Leave work by six', status: 'open', sessionId: null },
    ]);
  });

  test('one made on another phone also clears this phone', async () => {
    const { phone, sessionId } = await launchPhoneWithSession();
    const otherPhone = await launchSignedInPhone({ email: phone.services.user.email });
    await otherPhone.services.sessions.remove(sessionId);
    await otherPhone.services.sync.syncNow();

    await phone.services.sync.syncNow();
    await waitForCachedCount(phone, 0);

    expect(await listRemains(phone, sessionId)).toEqual([]);
  });

  test('the next launch completes one that a crash interrupted', async () => {
    const { phone, sessionId } = await launchPhoneWithSession();
    phone.adapters.network.setOnline(false);
    await phone.services.sessions.stop();
    await phone.services.records.remove('sessions', sessionId);

    await phone.restart();
    await waitForCachedCount(phone, 0);

    expect(phone.adapters.fileSystem.listPaths('document')).toEqual([]);
  });
});

test('a ready session has its transcript offline without having been opened', async () => {
  const phone = await launchSignedInPhone();
  const sessionId = await storeReadySession(phone);
  await waitForCachedCount(phone, 1);

  phone.adapters.network.setOnline(false);
  await phone.restart();

  expect(await phone.services.transcripts.get(sessionId)).toHaveLength(2);
});

test('a transcript can be read when the disk is too full to cache it', async () => {
  const phone = await launchSignedInPhone();
  phone.adapters.keyValueStore.beforeWrite = (key) => {
    if (key.includes('transcript')) throw new Error('disk is full');
  };
  const sessionId = await storeReadySession(phone);

  expect(await phone.services.transcripts.get(sessionId)).toHaveLength(2);
});

test('the audio of a session that is not ready cannot be deleted', async () => {
  const phone = await launchSignedInPhone();
  const sessionId = await storePlayableSession(phone, { status: 'uploading' });

  await expect(phone.services.sessions.removeAudio(sessionId)).rejects.toThrow('must be ready');
});

test("sessions are grouped by the month of the user's time zone, newest first", () => {
  const sessions = [
    { id: 'april', recordedAt: '2026-05-01T03:00:00.000Z' },
    { id: 'may', recordedAt: '2026-05-01T04:00:00.000Z' },
  ];

  const items = groupSessionsByMonth(sessions, 'America/New_York');

  expect(items.map(({ id }) => id)).toEqual(['2026-05-01', 'may', '2026-04-01', 'april']);
});

test('speech levels follow how much is said in each part', () => {
  const segments = [
    { startSec: 0, endSec: 4, text: 'abcd' },
    { startSec: 24, endSec: 31, text: 'ab' },
  ];

  expect(getSpeechLevels({ segments, durationSec: 30, levelCount: 3 })).toEqual([1, 0, 0.5]);
});

test("topics keep the analyzer's order, before those that the user added", () => {
  const entries = ['anger', 'guilt', 'work'].map((id) => ({ topic: { id, name: id } }));

  const sortedEntries = sortTopics(entries, { themeIds: ['work', 'guilt'] });

  expect(sortedEntries.map(({ topic }) => topic.id)).toEqual(['work', 'guilt', 'anger']);
});
