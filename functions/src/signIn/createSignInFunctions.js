import { z } from 'zod';
import { codeSchema, emailSchema } from '../../domain/signInInput.js';
import { createPublicEndpoint } from '../http/endpoints.js';
import { createSignInCodes } from './createSignInCodes.js';

/** Google's front end appends the client's address. Earlier entries are the client's own claim. */
function getCallerId(request) {
  return request.get('X-Forwarded-For')?.split(',').at(-1).trim() ?? request.ip ?? 'unknown';
}

async function findOrCreateVerifiedUser(auth, email) {
  const [user] = (await auth.getUsers([{ email }])).users;
  if (user?.emailVerified) return user;
  // An unverified account owns no data, and someone else may have chosen its password.
  if (user) await auth.deleteUser(user.uid);
  return auth.createUser({ email, emailVerified: true });
}

export function createSignInFunctions({ auth, mailer, secrets = [], ...dependencies }) {
  const codes = createSignInCodes(dependencies);

  /** Never looks the address up, so known and unknown addresses get the same answer. */
  async function requestSignInCode({ params: { email }, request }) {
    const code = await codes.issueCode({ email, callerId: getCallerId(request) });
    try {
      await mailer.sendSignInCode({ email, code });
    } catch (error) {
      // Otherwise an immediate retry would be told to use a code that was never sent.
      await codes.revokeCode(email);
      throw error;
    }
  }

  async function verifySignInCode({ params }) {
    await codes.redeemCode(params);
    const user = await findOrCreateVerifiedUser(auth, params.email);
    return { customToken: await auth.createCustomToken(user.uid) };
  }

  return {
    requestSignInCode: createPublicEndpoint({
      schema: z.strictObject({ email: emailSchema }),
      handle: requestSignInCode,
      options: { secrets },
    }),
    verifySignInCode: createPublicEndpoint({
      schema: z.strictObject({ email: emailSchema, code: codeSchema }),
      handle: verifySignInCode,
      options: { secrets },
    }),
  };
}
