import { createAccount } from './account/createAccount.js';
import { createSignIn } from './account/createSignIn.js';
import { createAccountDeletion } from './accountDeletion/createAccountDeletion.js';
import { createHaptics } from './createHaptics.js';
import { openUserServices } from './openUserServices.js';
import { createLocalStore } from './storage/createLocalStore.js';
import { openPreferences } from './storage/openPreferences.js';

const DEFAULT_PREFERENCES = { appearance: 'system', textScale: 1, crisisCountry: null };

/** Builds the app's services on `adapters`, and opens the journal of the last user. */
export async function openServices(adapters) {
  const deviceStore = createLocalStore({ ...adapters, scope: 'device' });
  const preferences = await openPreferences(deviceStore, DEFAULT_PREFERENCES);
  const account = createAccount({
    ...adapters,
    deviceStore,
    openUserServices: (options) => openUserServices({ ...options, adapters, deviceStore }),
  });
  const haptics = createHaptics({ ...adapters, account });
  const signIn = createSignIn({ ...adapters, account });
  const accountDeletion = createAccountDeletion({ ...adapters, account });
  const services = {
    ...adapters,
    deviceStore,
    preferences,
    account,
    accountDeletion,
    signIn,
    haptics,
  };

  await account.restore();
  // A widget is blank until the app first draws it, and a restored backup can hold old counts.
  if (account.store.getState().user === null) {
    adapters.homeScreen.showWeek(null).catch(adapters.logger.error);
  }
  return services;
}
