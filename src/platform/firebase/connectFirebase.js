import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import { createAuthClient } from './createAuthClient.js';
import { createDatabase } from './createDatabase.js';
import { createFunctionsClient } from './createFunctionsClient.js';

/** Returns the server adapters: `auth`, `database` and `functions`. */
export function connectFirebase({ firebaseOptions, functionsUrl, persistence }) {
  const app = initializeApp(firebaseOptions);
  return {
    auth: createAuthClient(initializeAuth(app, { persistence })),
    database: createDatabase(getFirestore(app)),
    functions: createFunctionsClient({ baseUrl: functionsUrl }),
  };
}
