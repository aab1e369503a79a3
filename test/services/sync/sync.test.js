import {
  emulatorAdmin,
  launchSignedInPhone,
  stopPhones,
  waitForState,
} from '../../support/phones.js';

const AT = '2027-05-07T16:00:00.000Z';

afterEach(stopPhones);

function writeReflection(phone, body) {
  return phone.services.records.create('reflections', { body, createdAt: AT, updatedAt: AT });
}

async function getBodies(phone) {
  return (await phone.services.records.getAll('reflections')).map(({ body }) => body).sort();
}

async function syncInOrder(...phones) {
  for (const phone of phones) {
    phone.adapters.network.setOnline(true);
    await phone.services.sync.syncNow();
  }
}

/** Two offline phones of one user that both hold the reflection `id`. */
async function launchOfflinePair() {
  const first = await launchSignedInPhone();
  const { id } = await writeReflection(first, 'original');
  await syncInOrder(first);
  const second = await launchSignedInPhone({ email: first.services.user.email });
  first.adapters.network.setOnline(false);
  second.adapters.network.setOnline(false);
  return { first, second, id };
}

function loseNextCommitResponse({ database }) {
  const { runTransaction } = database;
  database.runTransaction = async (...args) => {
    database.runTransaction = runTransaction;
    await runTransaction(...args);
    throw Object.assign(new Error('response lost'), { status: 0 });
  };
}

test('an edit is pushed without a manual sync', async () => {
  const phone = await launchSignedInPhone();
  const { id } = await writeReflection(phone, 'pushed');

  await waitForState(phone.services.outbox.store, ({ entries }) => entries.length === 0);

  const path = `users/${phone.services.uid}/reflections/${id}`;
  expect(await emulatorAdmin.readDocument(path)).toMatchObject({ body: 'pushed', revision: 1 });
});

test('a record written offline survives a restart and reaches a second phone', async () => {
  const { first, second } = await launchOfflinePair();
  await writeReflection(first, 'offline');
  await first.restart();

  await syncInOrder(first, second);

  expect(await getBodies(second)).toEqual(['offline', 'original']);
});

test('text edited on two phones is kept twice', async () => {
  const { first, second, id } = await launchOfflinePair();
  await first.services.records.update('reflections', id, { body: 'first' });
  await second.services.records.update('reflections', id, { body: 'second' });

  await syncInOrder(first, second, first);

  expect(await getBodies(first)).toEqual(['first', 'second']);
  expect(await getBodies(second)).toEqual(['first', 'second']);
});

test('edits to different fields merge into one record', async () => {
  const { first, second, id } = await launchOfflinePair();
  await first.services.records.update('reflections', id, { body: 'edited' });
  await second.services.records.update('reflections', id, { bringUpAt: AT });

  await syncInOrder(first, second, first);

  expect(await first.services.records.getAll('reflections')).toMatchObject([
    { id, body: 'edited', bringUpAt: AT },
  ]);
});

test.each([
  ['edit', ['first', 'second', 'first']],
  ['deletion', ['second', 'first', 'second']],
])('edited and deleted text becomes a new record when the %s syncs first', async (_, order) => {
  const pair = await launchOfflinePair();
  await pair.first.services.records.update('reflections', pair.id, { body: 'edited' });
  await pair.second.services.records.remove('reflections', pair.id);

  await syncInOrder(...order.map((name) => pair[name]));

  expect(await getBodies(pair.second)).toEqual(['edited']);
  expect(await pair.first.services.records.get('reflections', pair.id)).toBeNull();
});

test('text that arrives while an editor is open is kept', async () => {
  const { first, second, id } = await launchOfflinePair();
  const baseRecord = await second.services.records.get('reflections', id);
  await first.services.records.update('reflections', id, { body: 'first' });
  await syncInOrder(first, second);

  await second.services.records.update('reflections', id, { body: 'second' }, { baseRecord });
  await syncInOrder(second);

  expect(await getBodies(second)).toEqual(['first', 'second']);
});

test('an edit after a lost response does not conflict with its own earlier text', async () => {
  const { first, id } = await launchOfflinePair();
  await first.services.records.update('reflections', id, { body: 'one' });
  loseNextCommitResponse(first.adapters);
  await syncInOrder(first);

  await first.services.records.update('reflections', id, { body: 'two' });
  await syncInOrder(first);

  expect(await getBodies(first)).toEqual(['two']);
});

test('a deletion leaves a tombstone with no content', async () => {
  const { first, id } = await launchOfflinePair();
  await first.services.records.remove('reflections', id);

  await syncInOrder(first);

  const document = await emulatorAdmin.readDocument(
    `users/${first.services.uid}/reflections/${id}`,
  );
  expect(Object.keys(document).sort()).toEqual(['isDeleted', 'revision', 'serverUpdatedAt']);
});

test('a rejected entry is kept and does not block the others', async () => {
  const phone = await launchSignedInPhone();
  const { records, outbox } = phone.services;
  const moment = await records.create('keyMoments', {
    sessionId: 'missing',
    startSec: 0,
    quote: 'quote',
    note: '',
    source: 'transcript',
    rank: 0,
    createdAt: AT,
  });
  await writeReflection(phone, 'accepted');

  await syncInOrder(phone);

  expect(outbox.store.getState().entries).toMatchObject([
    { recordId: moment.id, isRejected: true },
  ]);
});

test('an edit to a session waits until the server has created it', async () => {
  const phone = await launchSignedInPhone();
  const { records, uid } = phone.services;
  await records.applyServerRecords('sessions', [{ id: 'early', revision: 0, title: null }]);
  await records.update('sessions', 'early', { title: 'Renamed' });
  await syncInOrder(phone);

  await emulatorAdmin.writeRecords(uid, 'sessions', [{ id: 'early', title: null }]);
  await syncInOrder(phone);

  const session = await emulatorAdmin.readDocument(`users/${uid}/sessions/early`);
  expect(session.title).toBe('Renamed');
});

test('a pull pages through records that share one timestamp', async () => {
  const phone = await launchSignedInPhone();
  const topics = Array.from({ length: 350 }, (_, index) => ({ id: `t${index}`, name: 'Work' }));
  await emulatorAdmin.writeRecords(phone.services.uid, 'topics', topics);

  await syncInOrder(phone);

  expect(await phone.services.records.getAll('topics')).toHaveLength(350);
});

test('a sync with no changes reads no history once the overlap has passed', async () => {
  const { first } = await launchOfflinePair();
  first.adapters.clock.advance(60_000);
  await syncInOrder(first);
  const { pulledCount } = first.services.sync.store.getState();

  await syncInOrder(first);

  expect(first.services.sync.store.getState().pulledCount).toBe(pulledCount);
});

test('a corrupt cached page is fetched again from the server', async () => {
  const { first } = await launchOfflinePair();
  first.adapters.clock.advance(60_000);
  await syncInOrder(first);
  first.adapters.keyValueStore.values.set(`${first.services.uid}/records/reflections/0`, 'AAAA');
  await first.restart();

  await first.services.records.load('reflections');
  await syncInOrder(first);

  expect(await getBodies(first)).toEqual(['original']);
});

test('a refusal asks for a new sign-in and keeps the outbox', async () => {
  const { first } = await launchOfflinePair();
  await writeReflection(first, 'queued');
  await first.adapters.auth.signOut();

  await syncInOrder(first);

  expect(first.services.account.store.getState().isSignInRequired).toBe(true);
  expect(first.services.outbox.store.getState().entries).toMatchObject([{ isRejected: false }]);
});
