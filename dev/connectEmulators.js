import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, inMemoryPersistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { createAuthClient } from '../src/platform/firebase/createAuthClient.js';
import { createDatabase } from '../src/platform/firebase/createDatabase.js';
import { createFunctionsClient } from '../src/platform/firebase/createFunctionsClient.js';
import { createUnreachableError } from '../src/utils/RequestError.js';
import { getFunctionsUrl, LOOPBACK_HOST, PORTS, PROJECT_ID } from './emulatorSettings.js';

let appCount = 0;

/** Makes each method of `adapter` fail while `network` is offline, as it does on a phone. */
function failWhileOffline(adapter, network) {
  function wrapMethod(name, method) {
    return async (...args) => {
      if (!network.isOnline() && name !== 'signOut') throw createUnreachableError(name);
      return method(...args);
    };
  }
  return Object.fromEntries(
    Object.entries(adapter).map(([name, method]) => [name, wrapMethod(name, method)]),
  );
}

/** Returns the production server adapters, connected to the emulators as one more phone. */
export function connectEmulators({
  network,
  host = LOOPBACK_HOST,
  persistence = inMemoryPersistence,
}) {
  appCount += 1;
  const appName = `phone-${appCount}`;
  const app = initializeApp({ apiKey: 'demo', projectId: PROJECT_ID }, appName);
  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, host, PORTS.firestore);
  setLogLevel('error');
  return {
    auth: failWhileOffline(createAuthClient(auth), network),
    database: failWhileOffline(createDatabase(firestore), network),
    functions: failWhileOffline(createFunctionsClient({ baseUrl: getFunctionsUrl(host) }), network),
  };
}
