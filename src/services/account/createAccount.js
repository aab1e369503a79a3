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
export function createAccount({ auth, functions, deviceStore, locale, openUserServices }) {
  const store = createStore(() => SIGNED_OUT_STATE);
  const runExclusively = pLimit(1);

  function createUserApi(uid) {
    function onRefusal() {
      if (store.getState().user?.uid === uid) store.setState({ isSignInRequired: true });
    }
    return createApi({ uid, auth, functions, onRefusal });
  }

  async function openUser(user, serverProfile) {
    const userServices = await openUserServices({
      user,
      api: createUserApi(user.uid),
      accountStore: store,
    });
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

  /** Opens the journal of the user who was last signed in, with no network request. */
  function restore() {
    return runExclusively(async () => {
      const user = await deviceStore.get('user');
      if (user !== null) await openUser(user);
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
        userServices.sync.syncNow();
        return;
      }
      await closeUser();
      await openUser(user, profile);
    });
  }

  /** Closes the journal and erases it from this phone. */
  function signOut() {
    return runExclusively(async () => {
      const userServices = await closeUser();
      await userServices?.erase();
      await deviceStore.remove('user');
      await auth.signOut();
    });
  }

  /** Stops all background work and leaves stored data as it is, as the end of the process does. */
  function stop() {
    return runExclusively(closeUser);
  }

  return { store, restore, completeSignIn, signOut, stop };
}
