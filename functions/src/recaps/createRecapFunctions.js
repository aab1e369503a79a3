import { z } from 'zod';
import { idSchema, localDateSchema } from '../../domain/fieldSchemas.js';
import { createUserEndpoint } from '../http/endpoints.js';
import { generateRecap } from './generateRecap.js';

export function createRecapFunctions({ auth, firestore, clock }) {
  return {
    generateRecap: createUserEndpoint({
      auth,
      schema: z.strictObject({
        appointmentId: idSchema,
        occurrenceDate: localDateSchema,
        inputHash: z.string().max(64).nullable().default(null),
      }),
      handle: ({ uid, params }) => generateRecap({ firestore, clock }, { ...params, uid }),
    }),
  };
}
