import { connectAdmin } from 'afterword-functions/src/firestore/connectAdmin';
import { createMailer } from 'afterword-functions/src/signIn/createMailer';
import { createSignInFunctions } from 'afterword-functions/src/signIn/createSignInFunctions';
import { LOOPBACK_HOST, PORTS } from '../emulatorSettings.js';

const mailSettings = {
  smtpUrl: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`,
  from: 'Afterword <sign-in@example.com>',
  requiresTls: false,
};

export const { requestSignInCode, verifySignInCode } = createSignInFunctions({
  ...connectAdmin(),
  mailer: createMailer({ getSettings: () => mailSettings }),
  getHashKey: () => 'emulator-hash-key',
  // Every local request has the same caller.
  callerLimits: [],
});
