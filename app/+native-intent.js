/** Google's sign-in returns through a link that belongs to the sign-in request, not to a screen. */
export function redirectSystemPath({ path, initial }) {
  if (!path.includes('oauthredirect')) return path;
  return initial ? '/' : null;
}
