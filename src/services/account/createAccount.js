import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { createApi } from './createApi.js';

const SIGNED_OUT_STATE = { user: null, userServices: null, isSignInRequired: false };

/**
 * Who uses this phone. The user is stored apart from Firebase's own session, so the journal opens
 * without a network, and stays open and intact when the server asks for a new sign-in.
 *
 * `store` holds `user` (`{ uid, email }` or null), its `userServices` and `isSignInRequired`.
 */
export function createAccount({ auth, functions, deviceStore, locale, logger, openUserServices }) {
  const store = createStore(() => SIGNED_OUT_STATE);
  const runExclusively = pLimit(1);

  function createUserApi(uid) {
    function onRefusal() {
      if (store.getState().user?.uid === uid) store.setState({ isSignInRequired: true });
    }
    return createApi({ uid, auth, functions, onRefusal });
  }

  function openServicesOf(user) {
    return openUserServices({ user, api: createUserApi(user.uid), accountStore: store });
  }

  async function openUser(user, serverProfile) {
    const userServices = await openServicesOf(user);
    if (serverProfile) await userServices.records.applyServerRecords('profile', [serverProfile]);
    userServices.start();
    store.setState({ user, userServices, isSignInRequired: false });
  }

  async function closeUser() {
    const { userServices } = store.getState();
    store.setState(SIGNED_OUT_STATE);
    await userServices?.stop();
    return userServices;
  }

  /** The stored user goes last, so that the next launch repeats an interrupted erasure. */
  async function eraseUser(userServices) {
    await auth.signOut();
    await userServices.erase();
    await deviceStore.remove('user');
  }

  /** Opens the journal of the user who was last signed in, with no network request. */
  function restore() {
    return runExclusively(async () => {
      const user = await deviceStore.get('user');
      if (user === null) return;
      if (user.isSigningOut) await openServicesOf(user).then(eraseUser).catch(logger.error);
      else await openUser(user);
    });
  }

  /** Opens the journal of `user`, who has just signed in through `auth`. */
  function completeSignIn(user) {
    return runExclusively(async () => {
      const { profile } = await createUserApi(user.uid).call('createProfile', {
        timeZone: locale.getTimeZone(),
      });
      await deviceStore.set('user', user);
      const { user: currentUser, userServices } = store.getState();
      if (currentUser?.uid === user.uid) {
        store.setState({ isSignInRequired: false });
        // The server rejects every write of a refused session.
        userServices.sync.retryRejected().catch(logger.error);
        return;
      }
      await closeUser();
      await openUser(user, profile);
    });
  }

  /** Closes the journal and erases it from this phone. */
  function signOut() {
    return runExclusively(async () => {
      const { user } = store.getState();
      if (user === null) return;
      await deviceStore.set('user', { ...user, isSigningOut: true });
      await eraseUser(await closeUser());
    });
  }

  /** Stops all background work and leaves stored data as it is, as the end of the process does. */
  function stop() {
    return runExclusively(closeUser);
  }

  return { store, restore, completeSignIn, signOut, stop };
}
