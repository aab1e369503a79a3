import { appState } from './appState.js';
import { clock } from './clock.js';
import { crypto } from './crypto.js';
import { hapticsEngine } from './hapticsEngine.js';
import { keyValueStore } from './keyValueStore.js';
import { linking } from './linking.js';
import { locale } from './locale.js';
import { logger } from './logger.js';
import { createNetwork } from './network.js';
import { secretStore } from './secretStore.js';

/** The adapters for the phone's own APIs. test/fakes/createFakeDevice.js has the same keys. */
export function createDeviceAdapters() {
  return {
    appState,
    clock,
    crypto,
    hapticsEngine,
    keyValueStore,
    linking,
    locale,
    logger,
    network: createNetwork(),
    secretStore,
  };
}
