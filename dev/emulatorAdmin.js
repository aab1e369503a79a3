import { initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getDoc,
  getFirestore,
  increment,
  serverTimestamp,
  setDoc,
  writeBatch,
} from 'firebase/firestore/lite';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from './emulatorSettings.js';

/** The emulators treat this token as the project's owner, whom the rules do not restrict. */
const OWNER_TOKEN = 'owner';
const RECORD_BATCH_SIZE = 400;

/** The emulator accepts at most 4 MiB in one batch. */
const TRANSCRIPT_BATCH_SIZE = 40;

/** Writes what only a server may write. It runs on a phone, in the browser and in Node. */
export function connectEmulatorAdmin(host = LOOPBACK_HOST) {
  const firestore = getFirestore(initializeApp({ projectId: PROJECT_ID }, `admin-${host}`));
  connectFirestoreEmulator(firestore, host, PORTS.firestore, { mockUserToken: OWNER_TOKEN });

  /** Creates a user with a verified address, unless the address has one. */
  async function createUser({ email, password }) {
    const response = await fetch(
      `http://${host}:${PORTS.auth}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts`,
      {
        method: 'POST',
        headers: { Authorization: `Bearer ${OWNER_TOKEN}`, 'Content-Type': 'application/json' },
        body: JSON.stringify({ email, password, emailVerified: true }),
      },
    );
    const { error } = await response.json();
    if (error && error.message !== 'EMAIL_EXISTS') throw new Error(error.message);
  }

  /** Merges `records`, each `{ id, …fields }`, into a collection as a server write does. */
  async function writeRecords(uid, collection, records) {
    const batchSize = collection === 'transcripts' ? TRANSCRIPT_BATCH_SIZE : RECORD_BATCH_SIZE;
    for (let start = 0; start < records.length; start += batchSize) {
      const batch = writeBatch(firestore);
      for (const { id, ...fields } of records.slice(start, start + batchSize)) {
        const path = collection === 'profile' ? [uid] : [uid, collection, id];
        const syncFields = { revision: increment(1), serverUpdatedAt: serverTimestamp() };
        batch.set(doc(firestore, 'users', ...path), { ...fields, ...syncFields }, { merge: true });
      }
      await batch.commit();
    }
  }

  return {
    createUser,
    writeRecords,
    writeDocument: (path, fields) => setDoc(doc(firestore, path), fields, { merge: true }),
    readDocument: async (path) => (await getDoc(doc(firestore, path))).data() ?? null,
  };
}
