import { createStore } from 'zustand/vanilla';
import { openTable } from '../storage/openTable.js';

/**
 * What this phone knows about the processing of one recording. Every server call is idempotent, so
 * a state that lags behind the server costs only a repeated request.
 *
 * @typedef {object} UploadState
 * @property {number[]} uploadedIndexes
 * @property {number[]} transcribedIndexes
 * @property {number[]} exhaustedIndexes Chunks with no transcription attempt left.
 * @property {number[]} rejectedIndexes Chunks that are unreadable or that the server rejected.
 * @property {number[]} retriedIndexes Chunks that failed and were retried by the user.
 * @property {?number} refusedProfileRevision The profile's revision when the server answered 402.
 * @property {boolean} isComplete The session is ready and its results are on this phone.
 */
export const INITIAL_UPLOAD_STATE = {
  uploadedIndexes: [],
  transcribedIndexes: [],
  exhaustedIndexes: [],
  rejectedIndexes: [],
  retriedIndexes: [],
  refusedProfileRevision: null,
  isComplete: false,
};

/** The durable states. `store` holds `statesById`, keyed by session ID. */
export async function openUploadStates(localStore) {
  const table = await openTable({ localStore, name: 'uploads' });
  const store = createStore(readState);

  function readState() {
    return { statesById: Object.fromEntries(table.getAll().map((row) => [row.id, row])) };
  }

  function get(sessionId) {
    return table.get(sessionId) ?? INITIAL_UPLOAD_STATE;
  }

  async function update(sessionId, changes) {
    await table.putMany([{ ...get(sessionId), ...changes, id: sessionId }]);
    store.setState(readState());
  }

  async function remove(sessionId) {
    await table.removeMany([sessionId]);
    store.setState(readState());
  }

  function addIndex(sessionId, field, chunkIndex) {
    return update(sessionId, { [field]: [...new Set([...get(sessionId)[field], chunkIndex])] });
  }

  function removeIndex(sessionId, field, chunkIndex) {
    const indexes = get(sessionId)[field].filter((index) => index !== chunkIndex);
    return update(sessionId, { [field]: indexes });
  }

  return { store, get, update, remove, addIndex, removeIndex };
}
