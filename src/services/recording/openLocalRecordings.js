import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { openTable } from '../storage/openTable.js';

/** plugins/withBackupExclusion.cjs keeps this directory out of cloud backups. */
const RECORDINGS_DIRECTORY = 'document/Recordings';

/**
 * The recordings whose audio is on this phone, oldest first, and their encrypted chunk files.
 *
 * A row is `{ id, recordedAt, appointmentId, format, chunkCount, durationSec, byteCount,
 * markerOffsetsSec, isFinished, endReason, capturePath, cursor }`, where `id` is the session ID.
 * The counts cover finalized chunks only. `endReason` is set from when a recording ends by itself
 * until the user has seen why. `capturePath` and `cursor` belong to the splitter.
 */
export async function openLocalRecordings({ uid, localStore, fileSystem }) {
  const userDirectory = `${RECORDINGS_DIRECTORY}/${uid}`;
  const table = await openTable({ localStore, name: 'localRecordings' });
  const runExclusively = pLimit(1);
  const listRows = () => table.getAll().sort((a, b) => (a.recordedAt < b.recordedAt ? -1 : 1));
  const store = createStore(() => ({ recordings: listRows() }));

  const getDirectory = (id) => `${userDirectory}/${id}`;
  const getChunkPath = (id, chunkIndex) => `${getDirectory(id)}/${chunkIndex}.chunk`;

  async function saveRow(row) {
    await table.putMany([row]);
    store.setState({ recordings: listRows() });
  }

  function create({ id, recordedAt, appointmentId, format }) {
    return saveRow({
      id,
      recordedAt,
      appointmentId,
      format,
      chunkCount: 0,
      durationSec: 0,
      byteCount: 0,
      markerOffsetsSec: [],
      isFinished: false,
      endReason: null,
      capturePath: null,
      cursor: null,
    });
  }

  function update(id, changes) {
    return runExclusively(() => {
      const row = table.get(id);
      if (row === null) throw new Error(`localRecordings has no row with id ${id}`);
      return saveRow({ ...row, ...changes });
    });
  }

  /** Stores the next chunk and `changes`. A kill between the file and the row only repeats the write. */
  async function appendChunk(id, bytes, changes) {
    const { chunkCount, byteCount } = table.get(id);
    const cipher = await localStore.getCipher();
    const encryptedBytes = await cipher.encrypt(bytes);
    fileSystem.writeBytes(getChunkPath(id, chunkCount), encryptedBytes);
    await update(id, {
      ...changes,
      chunkCount: chunkCount + 1,
      byteCount: byteCount + encryptedBytes.length,
    });
  }

  /** Resolves to a complete, playable file. Rejects when the chunk is missing or corrupt. */
  async function readChunk(id, chunkIndex) {
    const cipher = await localStore.getCipher();
    return cipher.decrypt(await fileSystem.readBytes(getChunkPath(id, chunkIndex)));
  }

  function removeCaptureFile(row) {
    if (row?.capturePath) fileSystem.removeFile(row.capturePath);
  }

  /** Deletes a recording's audio and its row. An unknown `id` is ignored. */
  function remove(id) {
    return runExclusively(async () => {
      removeCaptureFile(table.get(id));
      fileSystem.removeDirectory(getDirectory(id));
      await table.removeMany([id]);
      store.setState({ recordings: listRows() });
    });
  }

  function erase() {
    table.getAll().forEach(removeCaptureFile);
    fileSystem.removeDirectory(userDirectory);
  }

  return {
    store,
    get: table.get,
    getDirectory,
    create,
    update,
    appendChunk,
    readChunk,
    remove,
    erase,
  };
}
