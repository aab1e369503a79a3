import * as AppleAuthentication from 'expo-apple-authentication';
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

async function requestAppleCredential() {
  // Apple signs the hash into its token, and Firebase checks it against the raw nonce.
  const rawNonce = randomUUID();
  const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
  try {
    const { identityToken, authorizationCode } = await AppleAuthentication.signInAsync({
      nonce,
      requestedScopes: [AppleAuthentication.AppleAuthenticationScope.EMAIL],
    });
    return { idToken: identityToken, rawNonce, authorizationCode };
  } catch (error) {
    if (error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

async function requestGoogleCredential(clientId) {
  const redirectUri = `${Constants.expoConfig.android.package}:/oauthredirect`;
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email'],
    prompt: 'select_account',
  });
  const result = await request.promptAsync(GOOGLE_ENDPOINTS);
  if (result.type === 'error' && result.params.error !== 'access_denied') throw result.error;
  if (result.type !== 'success') return null;
  const extraParams = { code_verifier: request.codeVerifier };
  const { idToken } = await exchangeCodeAsync(
    { clientId, redirectUri, code: result.params.code, extraParams },
    GOOGLE_ENDPOINTS,
  );
  return { idToken };
}

/** The system's Apple and Google prompts. Each resolves to a credential, or null if cancelled. */
export function createIdentityProviders({ googleClientIds }) {
  return {
    isAppleAvailable: Platform.OS === 'ios',
    requestAppleCredential,
    requestGoogleCredential: () => requestGoogleCredential(googleClientIds[Platform.OS]),
  };
}
