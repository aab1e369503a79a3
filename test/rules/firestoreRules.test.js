import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import { COLLECTION_NAMES, COLLECTIONS } from 'afterword-functions/domain/collections';
import { deleteField, serverTimestamp, setLogLevel } from 'firebase/firestore';
import { LOOPBACK_HOST, PORTS } from '../../dev/emulatorSettings.js';
import { OWNER_COLLECTIONS, SERVER_CREATED_COLLECTIONS } from './rulesCases.js';

const ALL_COLLECTIONS = { ...OWNER_COLLECTIONS, ...SERVER_CREATED_COLLECTIONS };
const uid = randomUUID();

let environment;
let clients;

function getPath(collection, id = randomUUID()) {
  return collection === 'profile' ? `users/${uid}` : `users/${uid}/${collection}/${id}`;
}

function addSyncFields(fields, revision) {
  return { ...fields, revision, serverUpdatedAt: serverTimestamp() };
}

/** Writes `fields` as the server, at revision 1, and returns the path. */
async function seedDocument(path, fields) {
  await environment.withSecurityRulesDisabled((context) =>
    context.firestore().doc(path).set(addSyncFields(fields, 1)),
  );
  return path;
}

function seedRecord(collection) {
  return seedDocument(getPath(collection), ALL_COLLECTIONS[collection].document);
}

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-afterword-rules',
    firestore: {
      host: LOOPBACK_HOST,
      port: PORTS.firestore,
      rules: readFileSync('firebase/firestore.rules', 'utf8'),
    },
  });
  clients = {
    owner: environment.authenticatedContext(uid, { email_verified: true }).firestore(),
    'another user': environment.authenticatedContext('other', { email_verified: true }).firestore(),
    'an unverified owner': environment
      .authenticatedContext(uid, { email_verified: false })
      .firestore(),
    'a signed-out caller': environment.unauthenticatedContext().firestore(),
  };
  await seedRecord('profile');
  await seedDocument('users/other', {});
  await seedDocument(getPath('sessions', 'session'), {});
  await seedDocument(getPath('sessions', 'deleted-session'), { isDeleted: true });
});

afterAll(() => environment.cleanup());

const STRANGERS = ['another user', 'an unverified owner', 'a signed-out caller'];

test('every synchronized collection has rule cases', () => {
  expect(Object.keys(ALL_COLLECTIONS).sort()).toEqual([...COLLECTION_NAMES].sort());
});

describe.each(Object.entries(ALL_COLLECTIONS))('%s', (collection, { edit, invalidValues }) => {
  test('every owner field has an invalid case', () => {
    const ownerFields = Object.keys(COLLECTIONS[collection].ownerFields);
    expect(Object.keys(invalidValues)).toEqual(expect.arrayContaining(ownerFields));
  });

  test('the owner can read', async () => {
    await assertSucceeds(clients.owner.doc(await seedRecord(collection)).get());
  });

  test('the owner can edit', async () => {
    const path = await seedRecord(collection);
    await assertSucceeds(clients.owner.doc(path).update(addSyncFields(edit, 2)));
  });

  test.each(STRANGERS)('%s cannot read', async (caller) => {
    await assertFails(clients[caller].doc(await seedRecord(collection)).get());
  });

  test.each(STRANGERS)('%s cannot edit', async (caller) => {
    const path = await seedRecord(collection);
    await assertFails(clients[caller].doc(path).update(addSyncFields(edit, 2)));
  });

  test.each(Object.entries({ ...invalidValues, unknownField: [true] }))(
    'the owner cannot write a forbidden value to %s',
    async (field, values) => {
      const ref = clients.owner.doc(await seedRecord(collection));
      for (const value of values)
        await assertFails(ref.update(addSyncFields({ [field]: value }, 2)));
    },
  );

  test('an edit cannot skip a revision', async () => {
    const path = await seedRecord(collection);
    await assertFails(clients.owner.doc(path).update(addSyncFields(edit, 3)));
  });

  test('an edit cannot choose its timestamp', async () => {
    const fields = { ...edit, revision: 2, serverUpdatedAt: new Date(0) };
    await assertFails(clients.owner.doc(await seedRecord(collection)).update(fields));
  });

  test('the owner cannot delete the document itself', async () => {
    await assertFails(clients.owner.doc(await seedRecord(collection)).delete());
  });
});

describe.each(Object.entries(OWNER_COLLECTIONS))('creating %s', (collection, { document }) => {
  test('the owner can create', async () => {
    await assertSucceeds(clients.owner.doc(getPath(collection)).set(addSyncFields(document, 1)));
  });

  test.each(STRANGERS)('%s cannot create', async (caller) => {
    await assertFails(clients[caller].doc(getPath(collection)).set(addSyncFields(document, 1)));
  });

  test('the token of a deleted account cannot create', async () => {
    const client = environment
      .authenticatedContext('deleted', { email_verified: true })
      .firestore();
    await assertFails(client.doc(`users/deleted/${collection}/id`).set(addSyncFields(document, 1)));
  });
});

const DELETABLE_COLLECTIONS = Object.keys(OWNER_COLLECTIONS).filter(
  (collection) => !OWNER_COLLECTIONS[collection].isPermanent,
);

describe.each(DELETABLE_COLLECTIONS)('tombstones in %s', (collection) => {
  const { document } = OWNER_COLLECTIONS[collection];

  test('the owner can replace a record with a tombstone', async () => {
    const path = await seedRecord(collection);
    await assertSucceeds(clients.owner.doc(path).set(addSyncFields({ isDeleted: true }, 2)));
  });

  test('a tombstone cannot hold content', async () => {
    const path = await seedRecord(collection);
    await assertFails(clients.owner.doc(path).update(addSyncFields({ isDeleted: true }, 2)));
  });

  test('a deleted record cannot return', async () => {
    const path = await seedDocument(getPath(collection), { isDeleted: true });
    await assertFails(clients.owner.doc(path).set(addSyncFields(document, 2)));
  });
});

test.each(['sessions', 'prompts', 'transcripts'])(
  'the owner cannot create %s',
  async (collection) => {
    const fields = addSyncFields(SERVER_CREATED_COLLECTIONS[collection]?.edit ?? {}, 1);
    await assertFails(clients.owner.doc(getPath(collection)).set(fields));
  },
);

test('the owner cannot replace a session with a tombstone', async () => {
  const path = await seedRecord('sessions');
  await assertFails(clients.owner.doc(path).set(addSyncFields({ isDeleted: true }, 2)));
});

test('a user cannot create their own user document', async () => {
  const client = environment.authenticatedContext('new', { email_verified: true }).firestore();
  await assertFails(client.doc('users/new').set(addSyncFields({ haptics: true }, 1)));
});

test('the owner cannot remove the usage counter', async () => {
  const changes = addSyncFields({ freeSecondsUsed: deleteField() }, 2);
  await assertFails(clients.owner.doc(await seedRecord('profile')).update(changes));
});

test('nobody can list users', async () => {
  await assertFails(clients.owner.collection('users').get());
});

test('the owner can read a transcript', async () => {
  await assertSucceeds(clients.owner.doc(await seedDocument(getPath('transcripts'), {})).get());
});

test.each(STRANGERS)('%s cannot read a transcript', async (caller) => {
  await assertFails(clients[caller].doc(await seedDocument(getPath('transcripts'), {})).get());
});

test('the owner cannot edit a transcript', async () => {
  const path = await seedDocument(getPath('transcripts'), {});
  await assertFails(clients.owner.doc(path).update(addSyncFields({ segments: [] }, 2)));
});

describe.each([
  'pendingAudio',
  'signInCodes',
  'storeRequestCounts',
  'subscriptions',
  'accountDeletions',
  'users/UID/sessions/session/chunks',
])('server-only %s', (collectionPath) => {
  const path = `${collectionPath.replace('UID', uid)}/${uid}`;

  test.each(['owner', ...STRANGERS])('%s cannot read', async (caller) => {
    await assertFails(clients[caller].doc(await seedDocument(path, { uid })).get());
  });

  test.each(['owner', ...STRANGERS])('%s cannot write', async (caller) => {
    await assertFails(clients[caller].doc(path).set({ uid }));
  });
});
