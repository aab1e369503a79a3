import { getApp, getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

/** Returns the dependencies that every handler takes. The environment selects the project. */
export function connectAdmin() {
  const app = getApps().length > 0 ? getApp() : initializeApp();
  return { auth: getAuth(app), firestore: getFirestore(app), clock: { now: () => new Date() } };
}
