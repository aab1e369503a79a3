import pLimit from 'p-limit';
import { PREFERENCES_NAME } from '../storage/openPreferences.js';

/**
 * The kind of loss for the first part of a stored name. Any other value, such as a cursor or a
 * transcript, is rebuilt on demand and needs no notice.
 */
const LOSS_KINDS_BY_NAME = {
  records: 'records',
  outbox: 'unsentChanges',
  localRecordings: 'audio',
  drafts: 'drafts',
  [PREFERENCES_NAME]: 'settings',
};

function listLossKinds({ isKeyLost, corruptNames }) {
  if (isKeyLost) return ['key', ...Object.values(LOSS_KINDS_BY_NAME)];
  return corruptNames.map((name) => LOSS_KINDS_BY_NAME[name.split('/')[0]]).filter(Boolean);
}

/** Returns the losses that the user has yet to dismiss, from the state of `userPreferences`. */
export function getLossKinds({ lossKinds }) {
  return lossKinds ?? null;
}

/** Whether the phone forgot its user, given the `losses` of the device's store. */
export function isUserLost({ isKeyLost, corruptNames }) {
  return isKeyLost || corruptNames.includes('user');
}

/** Remembers what this phone could not read, until the user dismisses the notice. */
export async function createRecovery(dependencies) {
  const { localStore, deviceStore, userPreferences, localRecordings, drafts, logger } =
    dependencies;
  const { fileSystem, recorder } = dependencies;
  const runExclusively = pLimit(1);
  const reportedKinds = new Set();

  async function saveNewKinds() {
    const kinds = listLossKinds(localStore.losses.getState());
    if (deviceStore.losses.getState().corruptNames.includes(PREFERENCES_NAME)) {
      kinds.push('appearance');
    }
    const newKinds = kinds.filter((kind) => !reportedKinds.has(kind));
    if (newKinds.length === 0) return;
    const savedKinds = getLossKinds(userPreferences.store.getState()) ?? [];
    await userPreferences.update({ lossKinds: [...new Set([...savedKinds, ...newKinds])] });
    newKinds.forEach((kind) => reportedKinds.add(kind));
  }

  const saveLosses = () => runExclusively(saveNewKinds).catch(logger.error);

  if (localStore.losses.getState().isKeyLost) {
    // No key can open these files again.
    localRecordings.erase();
    drafts.erase();
    // The row that named a capture file is gone, and its audio must not stay in plaintext.
    fileSystem.removeDirectory(recorder.captureDirectory);
  }
  await saveLosses();
  const unsubscribe = localStore.losses.subscribe(saveLosses);

  return {
    dismiss: () => runExclusively(() => userPreferences.update({ lossKinds: null })),
    stop() {
      unsubscribe();
      return runExclusively(() => {});
    },
  };
}
