const PLAY_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

let googleAuth = null;

/** Authenticates as the function's service account, which Play Console must grant access. */
export async function getPlayAccessToken() {
  const { GoogleAuth } = await import('google-auth-library');
  googleAuth ??= new GoogleAuth({ scopes: PLAY_SCOPE });
  return googleAuth.getAccessToken();
}
