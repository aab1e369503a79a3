import { createAccountFunctions } from 'afterword-functions/src/account/createAccountFunctions';
import { connectAdmin } from 'afterword-functions/src/firestore/connectAdmin';
import { createFakeAppleRevoker } from '../../test/fakes/appleRevoker.js';

export const { exportData, deleteAccount, getDeletionStatus, sweepDeletedAccounts } =
  createAccountFunctions({ ...connectAdmin(), appleRevoker: createFakeAppleRevoker() });
