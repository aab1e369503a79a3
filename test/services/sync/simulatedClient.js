import { TEST_PASSWORD } from '../../../dev/testLogins.js';
import { createTimeoutError, RequestError } from '../../../src/utils/RequestError.js';
import { launchSignedInPhone } from '../../support/phones.js';

/** A phone whose next commit, request or write to its cache can be made to fail. */
export async function launchSimulatedClient(email) {
  const phone = await launchSignedInPhone({ email });
  const { auth, database, keyValueStore, network } = phone.adapters;
  const { runTransaction, listChanges } = database;
  const armedFaults = new Set();
  const firedFaults = [];

  function throwIfArmed(fault, error) {
    if (!armedFaults.delete(fault)) return;
    firedFaults.push(fault);
    throw error;
  }

  function checkToken() {
    const error = new RequestError({ status: 401, code: 'unauthenticated', message: 'expired' });
    throwIfArmed('expiredToken', error);
  }

  database.runTransaction = async (...args) => {
    checkToken();
    const result = await runTransaction(...args);
    throwIfArmed('lostResponse', createTimeoutError('Firestore'));
    return result;
  };
  database.listChanges = async (...args) => {
    checkToken();
    return listChanges(...args);
  };
  keyValueStore.beforeWrite = (key) => {
    if (key.includes('/records/')) throwIfArmed('failedWrite', new Error('disk full'));
  };

  async function signInAgain() {
    network.setOnline(true);
    await phone.services.account.completeSignIn(
      await auth.signInWithPassword(email, TEST_PASSWORD),
    );
  }

  return { phone, armedFaults, firedFaults, openEditor: null, signInAgain };
}
