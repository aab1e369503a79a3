import * as AppleAuthentication from 'expo-apple-authentication';
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import { Platform } from 'react-native';
import { createIdentityProviders } from '../../src/platform/identityProviders.js';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(async () => ({ idToken: 'google-token' })),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: async (algorithm, text) => `${algorithm}(${text})`,
  getRandomValues: (bytes) => bytes,
  randomUUID: () => 'raw-nonce',
}));

const googleClientIds = { ios: 'ios-client', android: 'android-client' };
const providers = createIdentityProviders({ googleClientIds });

function answerGooglePrompt(result) {
  jest.spyOn(AuthRequest.prototype, 'promptAsync').mockImplementation(async function prompt() {
    this.codeVerifier = 'verifier';
    return result;
  });
}

test('Apple gets the hashed nonce and Firebase the raw one', async () => {
  AppleAuthentication.signInAsync.mockResolvedValue({ identityToken: 'apple-token' });

  const credential = await providers.requestAppleCredential();

  expect(AppleAuthentication.signInAsync.mock.lastCall[0].nonce).toBe('SHA-256(raw-nonce)');
  expect(credential).toMatchObject({ idToken: 'apple-token', rawNonce: 'raw-nonce' });
});

test("cancelling Apple's prompt is not an error", async () => {
  AppleAuthentication.signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });

  expect(await providers.requestAppleCredential()).toBeNull();
});

test("Google's code is exchanged with the verifier and this platform's client ID", async () => {
  answerGooglePrompt({ type: 'success', params: { code: 'code' } });

  expect(await providers.requestGoogleCredential()).toEqual({ idToken: 'google-token' });
  expect(exchangeCodeAsync.mock.lastCall[0]).toEqual({
    clientId: googleClientIds[Platform.OS],
    redirectUri: 'com.example.afterword:/oauthredirect',
    code: 'code',
    extraParams: { code_verifier: 'verifier' },
  });
});

test.each([{ type: 'dismiss' }, { type: 'error', params: { error: 'access_denied' } }])(
  "leaving Google's prompt with $type is not an error",
  async (result) => {
    answerGooglePrompt(result);

    expect(await providers.requestGoogleCredential()).toBeNull();
  },
);
