/** Answers as `email`, with the unsigned tokens that the Auth emulator accepts. Null cancels. */
export function createFakeIdentityProviders() {
  function createIdToken() {
    return JSON.stringify({ sub: providers.email, email: providers.email, email_verified: true });
  }

  const providers = {
    email: 'provider-login@example.com',
    isAppleAvailable: true,
    requestAppleCredential: async () =>
      providers.email && { idToken: createIdToken(), rawNonce: 'nonce', authorizationCode: 'code' },
    requestGoogleCredential: async () => providers.email && { idToken: createIdToken() },
  };
  return providers;
}
