import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { timeZoneSchema } from '../../domain/fieldSchemas.js';
import { getDeletionMarkerRef } from '../account/deletionMarkers.js';
import { addSyncFields, getUserRef, toRecord } from '../firestore/userRecords.js';
import { createUserEndpoint } from '../http/endpoints.js';
import { HttpError } from '../http/HttpError.js';

function buildNewProfile({ email, timeZone, now }) {
  return {
    email,
    timeZone,
    createdAt: now.toISOString(),
    plan: 'free',
    planRenewsAt: null,
    subscription: null,
    billingAccountToken: randomUUID(),
    freeSecondsUsed: 0,
    haptics: true,
    nudgeTimes: [],
    nudgeStyle: 'discreet',
    dismissedGeneralPromptIds: [],
    disclaimerAckAt: null,
    onboardedAt: null,
  };
}

export function createProfileFunctions({ auth, firestore, clock }) {
  /** Creates the user document on the first sign-in. An existing one is returned unchanged. */
  async function createProfile({ uid, token, params }) {
    const userRef = getUserRef(firestore, uid);
    await firestore.runTransaction(async (transaction) => {
      if ((await transaction.get(userRef)).exists) return;
      if ((await transaction.get(getDeletionMarkerRef(firestore, uid))).exists) {
        throw new HttpError(410, 'account-deleted', `uid ${uid} belongs to a deleted account`);
      }
      const profile = buildNewProfile({ ...params, email: token.email, now: clock.now() });
      transaction.create(userRef, addSyncFields(profile));
    });
    return { profile: toRecord(await userRef.get()) };
  }

  return {
    createProfile: createUserEndpoint({
      auth,
      schema: z.strictObject({ timeZone: timeZoneSchema }),
      handle: createProfile,
    }),
  };
}
