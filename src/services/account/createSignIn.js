import { codeSchema, emailSchema } from 'afterword-functions/domain/signInInput';
import { createStore } from 'zustand/vanilla';
import { RequestError } from '../../utils/RequestError.js';

function parseInput(schema, text, code) {
  const result = schema.safeParse(text);
  if (result.success) return result.data;
  throw new RequestError({ status: 400, code, message: result.error.issues[0].message });
}

/**
 * The ways to sign in. Each takes text as it was typed, and rejects with a RequestError whose
 * `code` names the cause. `store` holds `isDisclaimerAcknowledged`.
 */
export function createSignIn({ account, auth, functions, identityProviders }) {
  const store = createStore(() => ({ isDisclaimerAcknowledged: false }));
  const parseEmail = (text) => parseInput(emailSchema, text, 'email-invalid');

  /** A code works once, so a retry after a later step failed reuses the token that it gave. */
  let redemption = null;

  function setDisclaimerAcknowledged(isDisclaimerAcknowledged) {
    store.setState({ isDisclaimerAcknowledged });
  }

  async function completeSignIn(user) {
    await account.completeSignIn(user);
    setDisclaimerAcknowledged(false);
  }

  /** Resolves to the normalized address. */
  async function requestCode(emailText) {
    const email = parseEmail(emailText);
    try {
      await functions.call('requestSignInCode', { params: { email } });
    } catch (error) {
      // The code that was sent moments ago still works.
      if (error.code !== 'resend-too-soon') throw error;
    }
    return email;
  }

  async function signInWithCode(email, codeText) {
    const code = parseInput(codeSchema, codeText, 'code-invalid');
    if (redemption?.email !== email || redemption.code !== code) {
      const { customToken } = await functions.call('verifySignInCode', { params: { email, code } });
      redemption = { email, code, customToken };
    }
    await completeSignIn(await auth.signInWithToken(redemption.customToken));
    redemption = null;
  }

  async function signInWithPassword(emailText, password) {
    await completeSignIn(await auth.signInWithPassword(parseEmail(emailText), password));
  }

  async function signInWithApple() {
    const credential = await identityProviders.requestAppleCredential();
    if (credential) await completeSignIn(await auth.signInWithApple(credential));
  }

  async function signInWithGoogle() {
    const credential = await identityProviders.requestGoogleCredential();
    if (credential) await completeSignIn(await auth.signInWithGoogle(credential));
  }

  return {
    store,
    setDisclaimerAcknowledged,
    requestCode,
    signInWithCode,
    signInWithPassword,
    signInWithApple,
    signInWithGoogle,
  };
}
