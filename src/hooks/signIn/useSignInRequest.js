import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestError } from '../../utils/RequestError.js';
import { useAction } from '../useAction.js';
import { useServices } from '../useServices.js';

const MESSAGE_KEYS_BY_CODE = {
  'email-invalid': 'emailInvalid',
  'code-invalid': 'codeInvalid',
  'code-incorrect': 'codeIncorrect',
  'code-expired': 'codeExpired',
  'too-many-attempts': 'tooManyAttempts',
  'too-many-codes': 'tooManyCodes',
  'email-unverified': 'useEmailCode',
  'auth/account-exists-with-different-credential': 'useEmailCode',
  'auth/invalid-credential': 'passwordIncorrect',
  'auth/user-not-found': 'passwordIncorrect',
  'auth/wrong-password': 'passwordIncorrect',
  'auth/too-many-requests': 'tooManyPasswords',
  'auth/weak-password': 'passwordWeak',
  'auth/password-does-not-meet-requirements': 'passwordWeak',
};

/** Runs one sign-in request at a time. `failure` is `{ code, message }` for the last one, or null. */
export function useSignInRequest() {
  const { t } = useTranslation();
  const { logger } = useServices();
  const [failure, setFailure] = useState(null);
  const [run, isRunning] = useAction(async (request) => {
    setFailure(null);
    try {
      await request();
    } catch (error) {
      if (!(error instanceof RequestError)) logger.error(error);
      const messageKey = MESSAGE_KEYS_BY_CODE[error.code] ?? 'unavailable';
      setFailure({ code: error.code, message: t(`signIn.errors.${messageKey}`) });
    }
  });
  return { run, isRunning, failure };
}
