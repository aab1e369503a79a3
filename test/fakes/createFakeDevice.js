import { createFakeKeyValueStore, createFakeSecretStore } from './storage.js';
import {
  createFakeAppState,
  createFakeClock,
  createFakeHapticsEngine,
  createFakeLinking,
  createFakeLocale,
  createFakeLogger,
  createFakeNetwork,
} from './system.js';
import { webCrypto } from './webCrypto.js';

/** A phone in memory, for tests and the browser preview. It loads in plain Node. */
export function createFakeDevice() {
  return {
    appState: createFakeAppState(),
    clock: createFakeClock(),
    crypto: webCrypto,
    hapticsEngine: createFakeHapticsEngine(),
    keyValueStore: createFakeKeyValueStore(),
    linking: createFakeLinking(),
    locale: createFakeLocale(),
    logger: createFakeLogger(),
    network: createFakeNetwork(),
    secretStore: createFakeSecretStore(),
  };
}
