import { COLLECTION_NAMES } from 'afterword-functions/domain/collections';
import { getLocalDate } from 'afterword-functions/domain/localDates';
import { createStore } from 'zustand/vanilla';
import { i18n } from '../../locales/i18n.js';
import { RequestError } from '../../utils/RequestError.js';
import { waitForNextTask } from '../../utils/waitForNextTask.js';
import { writeExport } from './writeExport.js';

const EXPORT_DIRECTORY = 'cache/export';

/** A write that fails with less free space than this is reported as a full disk. */
const MIN_FREE_BYTES = 5_000_000;

const IDLE_STATE = { status: 'idle', percent: 0, manifest: null, byteCount: 0 };

/**
 * Exports the journal as one archive. The archive is plaintext, so it exists only until `discard`,
 * which the screen calls when it closes, or until the next launch.
 *
 * `store` holds `status` (`idle`, `running`, `ready`, `failed` or `noSpace`), `percent` and, when
 * ready, `manifest` and `byteCount`.
 */
export function createDataExport(dependencies) {
  const { sync, lock, recording, localRecordings, accountStore, getTimeZone } = dependencies;
  const { fileSystem, sharing, network, appState, clock, crypto, logger } = dependencies;
  const { keepAwake } = dependencies;
  const store = createStore(() => IDLE_STATE);
  let currentJob = null;

  function discard() {
    currentJob = null;
    fileSystem.removeDirectory(EXPORT_DIRECTORY);
    store.setState(IDLE_STATE);
  }

  function assertCurrent(job) {
    if (job !== currentJob) throw new Error(`export to path ${job.path} was discarded`);
  }

  async function reportProgress(job, fraction) {
    const percent = Math.floor(fraction * 100);
    assertCurrent(job);
    if (percent === store.getState().percent) return;
    store.setState({ percent });
    await waitForNextTask();
  }

  function writeArchive(job, { isPhoneOnly }) {
    assertCurrent(job);
    fileSystem.removeFile(job.path);
    const onProgress = (fraction) => reportProgress(job, fraction);
    return writeExport(dependencies, { ...job, isPhoneOnly, onProgress });
  }

  /** When the server cannot be reached, at any point, the export starts over from this phone. */
  async function writeBestArchive(job) {
    if (network.isOnline() && !accountStore.getState().isSignInRequired) {
      try {
        await sync.pull(COLLECTION_NAMES);
        return await writeArchive(job, { isPhoneOnly: false });
      } catch (error) {
        if (!(error instanceof RequestError)) throw error;
      }
    }
    return writeArchive(job, { isPhoneOnly: true });
  }

  function share() {
    const uri = fileSystem.getUri(currentJob.path);
    return sharing.shareArchive(uri, i18n.t('privacy.export.shareTitle'));
  }

  function getAudioByteCount() {
    const { recordings } = localRecordings.store.getState();
    return recordings.reduce((total, { byteCount }) => total + byteCount, 0);
  }

  function handleFailure(job, error) {
    const isDiskFull = fileSystem.getAvailableBytes() < MIN_FREE_BYTES;
    fileSystem.removeDirectory(job.directory);
    if (job !== currentJob) return;
    logger.error(error);
    store.setState({ status: isDiskFull ? 'noSpace' : 'failed' });
  }

  /** Writes the archive and opens the share sheet. A failure to write is reported in `store`. */
  async function run({ includesAudio }) {
    discard();
    if (includesAudio && fileSystem.getAvailableBytes() < getAudioByteCount() + MIN_FREE_BYTES) {
      store.setState({ status: 'noSpace' });
      return;
    }
    // A discarded job can write once more before it ends, so no two jobs share a directory.
    const directory = `${EXPORT_DIRECTORY}/${crypto.createId()}`;
    const path = `${directory}/Afterword-${getLocalDate(clock.now(), getTimeZone())}.zip`;
    const job = { directory, path, includesAudio };
    currentJob = job;
    store.setState({ status: 'running' });
    try {
      const manifest = await writeBestArchive(job);
      assertCurrent(job);
      store.setState({ status: 'ready', manifest, byteCount: fileSystem.getSize(path) });
    } catch (error) {
      handleFailure(job, error);
      return;
    }
    // The system draws the share sheet above the lock.
    if (appState.getState() !== 'active' || lock.store.getState().isLocked) return;
    await share().catch(logger.error);
  }

  /** A screen that locks would suspend the export. During a recording the recorder owns the setting. */
  function updateKeepAwake({ status }, previousState) {
    const isRunning = status === 'running';
    const hasChanged = isRunning !== (previousState.status === 'running');
    if (!hasChanged || recording.store.getState().status !== 'idle') return;
    keepAwake.setActive(isRunning).catch(logger.error);
  }

  store.subscribe(updateKeepAwake);

  function stop() {
    currentJob = null;
  }

  return { store, run, share, discard, getAudioByteCount, start: discard, stop, erase: discard };
}
