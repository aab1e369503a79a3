import { createRecords } from './records/createRecords.js';
import { openOutbox } from './records/openOutbox.js';
import { createLocalStore } from './storage/createLocalStore.js';
import { openPreferences } from './storage/openPreferences.js';
import { createSync } from './sync/createSync.js';

/** Opens the storage and sync of one user, on which every feature builds. */
export async function openCoreServices({ adapters, user, api }) {
  const { uid } = user;
  const localStore = createLocalStore({ ...adapters, scope: uid });
  const [outbox, userPreferences] = await Promise.all([
    openOutbox(localStore),
    // Whether the lock was on is unknown after a loss, so it fails closed.
    openPreferences(localStore, { isRestored: false }, { isFaceLockOn: true }),
  ]);

  const onCacheLoss = (collection) => sync.refetch(collection);
  const records = createRecords({ ...adapters, localStore, outbox, onCacheLoss });
  const core = { uid, user, api, localStore, outbox, userPreferences, records };
  const sync = createSync({ ...adapters, ...core });
  await records.load('profile');

  function getProfile() {
    return records.getLoaded('profile', uid);
  }

  function getTimeZone() {
    return getProfile()?.timeZone ?? adapters.locale.getTimeZone();
  }

  return { ...core, sync, getProfile, getTimeZone };
}
