import { logger } from 'firebase-functions';
import { onSchedule } from 'firebase-functions/scheduler';
import { z } from 'zod';
import { idSchema } from '../../domain/fieldSchemas.js';
import { createPublicEndpoint, createUserEndpoint } from '../http/endpoints.js';
import { deleteAccount } from './deleteAccount.js';
import { getDeletionMarkerRef } from './deletionMarkers.js';
import { EXPORTED_COLLECTIONS, exportData } from './exportData.js';
import { sweepDeletedAccounts } from './sweepDeletedAccounts.js';

const DELETION_OPTIONS = { timeoutSeconds: 540, memory: '512MiB' };

export function createAccountFunctions({ auth, firestore, clock, appleRevoker }) {
  const dependencies = { auth, firestore, clock, appleRevoker, logger };
  return {
    exportData: createUserEndpoint({
      auth,
      schema: z.strictObject({
        collection: z.enum(EXPORTED_COLLECTIONS),
        cursor: idSchema.nullable().default(null),
      }),
      handle: ({ uid, params }) => exportData(dependencies, { ...params, uid }),
      options: { memory: '512MiB', concurrency: 8 },
    }),

    deleteAccount: createUserEndpoint({
      auth,
      schema: z.strictObject({ appleAuthorizationCode: z.string().min(1).max(1_000).nullish() }),
      handle({ uid, token, params, request }) {
        const idToken = request.get('Authorization').replace('Bearer ', '');
        return deleteAccount(dependencies, { ...params, uid, token, idToken });
      },
      options: DELETION_OPTIONS,
    }),

    // Public, because the phones of a deleted account have no valid token.
    getDeletionStatus: createPublicEndpoint({
      schema: z.strictObject({ uid: idSchema }),
      handle: async ({ params }) => ({
        isDeleted: (await getDeletionMarkerRef(firestore, params.uid).get()).exists,
      }),
    }),

    sweepDeletedAccounts: onSchedule({ ...DELETION_OPTIONS, schedule: 'every 15 minutes' }, () =>
      sweepDeletedAccounts(dependencies),
    ),
  };
}
