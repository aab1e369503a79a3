/** Records the authorization codes that the server would send to Apple. */
export function createFakeAppleRevoker() {
  const revokedCodes = [];
  return { revokedCodes, revokeCode: async ({ code }) => void revokedCodes.push(code) };
}
