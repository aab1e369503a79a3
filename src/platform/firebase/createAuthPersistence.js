import { getReactNativePersistence } from 'firebase/auth';
import { createLocalStore } from '../../services/storage/createLocalStore.js';

/** Keeps Firebase's session, which holds the address and the refresh token, encrypted. */
export function createAuthPersistence({ keyValueStore, secretStore, crypto }) {
  const localStore = createLocalStore({ scope: 'auth', keyValueStore, secretStore, crypto });
  return getReactNativePersistence({
    getItem: localStore.get,
    setItem: localStore.set,
    removeItem: localStore.remove,
  });
}
