import { exportData } from 'afterword-functions/src/account/exportData';
import { admin, callFunction, createServerUser } from '../../support/adminEmulators.js';

async function createUserWithRecords(collection, records) {
  const user = await createServerUser();
  const batch = admin.firestore.batch();
  for (const { id, ...fields } of records) {
    batch.set(user.userRef.collection(collection).doc(id), fields);
  }
  await batch.commit();
  return user;
}

async function readIdsByPage(uid, collection) {
  const idsByPage = [];
  let cursor = null;
  do {
    const page = await exportData(admin, { uid, collection, cursor });
    idsByPage.push(page.records.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor !== null);
  return idsByPage;
}

test('paging continues past a page of tombstones', async () => {
  const tombstones = Array.from({ length: 20 }, (_, i) => ({ id: `a${i}`, isDeleted: true }));
  const { uid } = await createUserWithRecords('transcripts', [...tombstones, { id: 'b' }]);

  expect(await readIdsByPage(uid, 'transcripts')).toEqual([[], ['b']]);
});

test('large records end a page early, and none is skipped', async () => {
  const records = ['a', 'b', 'c'].map((id) => ({ id, body: 'x'.repeat(600_000) }));
  const { uid } = await createUserWithRecords('reflections', records);

  expect(await readIdsByPage(uid, 'reflections')).toEqual([['a', 'b'], ['c']]);
});

test('a collection that is not part of the journal is refused', async () => {
  const { idToken } = await createServerUser();

  const response = await callFunction('exportData', {
    idToken,
    params: { collection: 'pendingAudio' },
  });

  expect(response.status).toBe(400);
});
