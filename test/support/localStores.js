import { createLocalStore } from '../../src/services/storage/createLocalStore.js';
import { createFakeKeyValueStore, createFakeSecretStore } from '../fakes/storage.js';
import { webCrypto } from '../fakes/webCrypto.js';

/** The storage of one phone. Each `openLocalStore` call stands for a new launch. */
export function createPhoneStorage() {
  const keyValueStore = createFakeKeyValueStore();
  const secretStore = createFakeSecretStore();
  const openLocalStore = (scope = 'user') =>
    createLocalStore({ scope, keyValueStore, secretStore, crypto: webCrypto });
  return { keyValueStore, secretStore, openLocalStore };
}
