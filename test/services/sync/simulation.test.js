import fc from 'fast-check';
import { createEmptyRecap } from '../../../src/services/recaps/createRecapNotes.js';
import { buildSession, SESSION_START as AT } from '../../support/journalRecords.js';
import {
  createTestEmail,
  emulatorAdmin,
  launchSignedInPhone,
  stopPhones,
} from '../../support/phones.js';
import { launchSimulatedClient } from './simulatedClient.js';

const SEED = 8;
const OPERATION_COUNT = 1_000;
const CLIENT_COUNT = 3;
const MAX_SETTLING_ROUND_COUNT = 10;
const TIMEOUT_MS = 300_000;

/** Operations pick among a collection's first few records, so that clients collide often. */
const CONTENDED_RECORD_COUNT = 3;

const TEXT_FIELDS = {
  reflections: 'body',
  homework: 'text',
  moodEntries: 'note',
  recaps: 'userNotes',
  sessions: 'title',
};

/** Check-ins share a few hours, so the 30-minute rule merges them during the run. */
const NEW_FIELDS = {
  reflections: () => ({ createdAt: AT, updatedAt: AT }),
  homework: () => ({ status: 'open', createdAt: AT }),
  moodEntries: (hour) => ({
    face: 'good',
    at: `2027-05-06T0${hour}:00:00.000Z`,
    localDate: '2027-05-06',
  }),
};

const OTHER_CHANGES = {
  reflections: { bringUpAt: AT },
  homework: { status: 'done', doneAt: AT },
  moodEntries: { face: 'low' },
  sessions: { canResurface: false },
};

/** Each save writes a unique token. It must survive unless a user who saw it replaced it. */
const requiredTokens = new Set();
const deletedIds = new Set();
let savedTokenCount = 0;
let clients;
let journals;

function listTokens(collection, record) {
  return record[TEXT_FIELDS[collection]]?.match(/t\d+/g) ?? [];
}

function createText(collection) {
  savedTokenCount += 1;
  requiredTokens.add(`t${savedTokenCount}`);
  return { [TEXT_FIELDS[collection]]: `t${savedTokenCount}` };
}

function releaseTokens(collection, record) {
  listTokens(collection, record).forEach((token) => requiredTokens.delete(token));
}

function saveEdit(records, { collection, record }) {
  releaseTokens(collection, record);
  return records.update(collection, record.id, createText(collection), { baseRecord: record });
}

async function listRecords(records, collection) {
  return [...(await records.getAll(collection))].sort((a, b) => a.id.localeCompare(b.id));
}

async function pickRecord(records, collection, index) {
  const candidates = (await listRecords(records, collection)).slice(0, CONTENDED_RECORD_COUNT);
  if (collection === 'recaps' && candidates.length === 0) {
    return createEmptyRecap({ appointmentId: 'weekly', date: '2027-05-13' });
  }
  return candidates[index % candidates.length];
}

/** By name, each with its weight. `record` is undefined while the collection is empty. */
const OPERATIONS = {
  create: [
    12,
    ({ records, collection, index }) =>
      collection in NEW_FIELDS &&
      records.create(collection, { ...NEW_FIELDS[collection](index), ...createText(collection) }),
  ],
  edit: [
    20,
    ({ records, collection, record }) => record && saveEdit(records, { collection, record }),
  ],
  editOtherField: [
    8,
    ({ records, collection, record }) =>
      record &&
      collection in OTHER_CHANGES &&
      records.update(collection, record.id, OTHER_CHANGES[collection], { baseRecord: record }),
  ],
  remove: [
    14,
    async ({ records, collection, record }) => {
      if (!record || !(collection in NEW_FIELDS)) return;
      const removedRecord = await records.remove(collection, record.id);
      if (removedRecord !== null) releaseTokens(collection, removedRecord);
      deletedIds.add(record.id);
    },
  ],
  openOrSaveEditor: [
    14,
    async ({ client, records, collection, record }) => {
      const { openEditor } = client;
      client.openEditor = openEditor === null && record ? { collection, record } : null;
      if (openEditor !== null) await saveEdit(records, openEditor);
    },
  ],
  sync: [5, ({ sync }) => sync.syncNow()],
  startPush: [4, ({ sync }) => void sync.pushNow()],
  disconnect: [4, ({ network }) => network.setOnline(false)],
  reconnect: [4, ({ network }) => network.setOnline(true)],
  restart: [2, ({ client }) => client.phone.restart()],
  loseResponse: [4, ({ client }) => client.armedFaults.add('lostResponse')],
  expireToken: [2, ({ client }) => client.armedFaults.add('expiredToken')],
  failWrite: [1, ({ client }) => client.armedFaults.add('failedWrite')],
  revokeSession: [1, ({ auth }) => auth.signOut()],
  signInAgain: [
    8,
    ({ client, account }) => account.store.getState().isSignInRequired && client.signInAgain(),
  ],
};

const operationArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(OPERATIONS).map(([name, [weight]]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  clientIndex: fc.nat(CLIENT_COUNT - 1),
  collection: fc.constantFrom(...Object.keys(TEXT_FIELDS)),
  index: fc.nat(9),
});

async function runOperation({ name, clientIndex, collection, index }) {
  const client = clients[clientIndex];
  const { services } = client.phone;
  const record = await pickRecord(services.records, collection, index);
  const [, run] = OPERATIONS[name];
  await run({ ...services, client, collection, record, index });
}

/** Syncs every client until a whole round changes nothing. */
async function settleClients() {
  for (const client of clients) {
    client.armedFaults.clear();
    await client.signInAgain();
  }
  for (let round = 0; round < MAX_SETTLING_ROUND_COUNT; round += 1) {
    const jsonBefore = JSON.stringify(await Promise.all(clients.map(readClientJournal)));
    for (const { phone } of clients) {
      await phone.services.sync.retryRejected();
      await phone.services.mood.mergeEntries();
    }
    const jsonAfter = JSON.stringify(await Promise.all(clients.map(readClientJournal)));
    if (jsonAfter === jsonBefore) return;
  }
}

async function readClientJournal({ phone }) {
  const journal = {};
  for (const collection of Object.keys(TEXT_FIELDS)) {
    journal[collection] = await listRecords(phone.services.records, collection);
  }
  return journal;
}

beforeAll(async () => {
  const email = createTestEmail();
  clients = [await launchSimulatedClient(email)];
  const { uid } = clients[0].phone.services;
  await emulatorAdmin.writeRecords(uid, 'sessions', [buildSession({ status: 'failed' })]);
  while (clients.length < CLIENT_COUNT) clients.push(await launchSimulatedClient(email));

  const options = { seed: SEED, numRuns: OPERATION_COUNT, unbiased: true };
  for (const operation of fc.sample(operationArbitrary, options)) await runOperation(operation);
  await settleClients();

  const newPhone = await launchSignedInPhone({ email });
  journals = {
    server: await readClientJournal({ phone: newPhone }),
    clients: await Promise.all(clients.map(readClientJournal)),
  };
}, TIMEOUT_MS);

afterAll(stopPhones);

test('every kind of fault occurs during the run', () => {
  const faults = new Set(clients.flatMap((client) => client.firedFaults));

  expect([...faults].sort()).toEqual(['expiredToken', 'failedWrite', 'lostResponse']);
});

test('every client holds what a new phone restores', () => {
  expect(journals.clients).toEqual([journals.server, journals.server, journals.server]);
});

test('every outbox is empty', () => {
  expect(clients.flatMap(({ phone }) => phone.services.outbox.store.getState().entries)).toEqual(
    [],
  );
});

test('no saved text is lost', () => {
  const storedTokens = Object.entries(journals.server).flatMap(([collection, records]) =>
    records.flatMap((record) => listTokens(collection, record)),
  );

  expect([...requiredTokens].filter((token) => !storedTokens.includes(token))).toEqual([]);
});

test('no deleted record returns under its ID', () => {
  const storedIds = Object.values(journals.server).flatMap((records) =>
    records.map(({ id }) => id),
  );

  expect(storedIds.filter((id) => deletedIds.has(id))).toEqual([]);
});
