import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { RequestError } from '../../utils/RequestError.js';

/**
 * Deletes the account, and erases this phone's copy of an account that was deleted elsewhere.
 * A refused token alone erases nothing: only the server's deletion marker does.
 *
 * `store` holds `notice`, the deletion that the user has yet to be told about: null, `deleted`,
 * or `deletedAppleLinked` when Sign in with Apple could not be revoked.
 */
export function createAccountDeletion(dependencies) {
  const { account, functions, identityProviders, network, appState, logger } = dependencies;
  const store = createStore(() => ({ notice: null }));
  const runExclusively = pLimit(1);

  async function fetchIsDeleted(uid) {
    return (await functions.call('getDeletionStatus', { params: { uid } })).isDeleted;
  }

  /** A refused background request can report the deletion before `deleteAccount` has answered. */
  function eraseLocalCopy(uid, { isAppleLinked }) {
    return runExclusively(async () => {
      const isOnThisPhone = account.store.getState().user?.uid === uid;
      if (isOnThisPhone) await account.signOut();
      if (isAppleLinked) store.setState({ notice: 'deletedAppleLinked' });
      else if (isOnThisPhone) store.setState({ notice: 'deleted' });
    });
  }

  /** Resolves to the server's result, or to null when the user cancels Apple's prompt. */
  async function requestDeletion(api) {
    try {
      return await api.call('deleteAccount');
    } catch (error) {
      if (error.code !== 'apple-authorization-required') throw error;
    }
    if (!identityProviders.isAppleAvailable) {
      return api.call('deleteAccount', { appleAuthorizationCode: null });
    }
    const credential = await identityProviders.requestAppleCredential();
    if (credential === null) return null;
    return api.call('deleteAccount', { appleAuthorizationCode: credential.authorizationCode });
  }

  /** Rejects with a RequestError, whose `code` can be `recent-sign-in-required`. */
  async function deleteAccount() {
    const { uid, api } = account.store.getState().userServices;
    const result = await requestDeletion(api).catch(async (error) => {
      // The response can be lost, or time out on a long history, after the deletion has begun.
      if (await fetchIsDeleted(uid)) return { isAppleLinked: false };
      throw error;
    });
    if (result !== null) await eraseLocalCopy(uid, result);
  }

  /** A request that fails is repeated on the next reconnect or foreground. */
  async function eraseIfDeleted() {
    const { user, isSignInRequired } = account.store.getState();
    if (!isSignInRequired) return;
    try {
      if (await fetchIsDeleted(user.uid)) await eraseLocalCopy(user.uid, { isAppleLinked: false });
    } catch (error) {
      if (!(error instanceof RequestError)) logger.error(error);
    }
  }

  account.store.subscribe(eraseIfDeleted);
  network.subscribe((isOnline) => isOnline && eraseIfDeleted());
  appState.subscribe((state) => state === 'active' && eraseIfDeleted());

  return { store, deleteAccount, dismissNotice: () => store.setState({ notice: null }) };
}
