/** Each prompt resolves to `result`: `passed`, `failed`, `unavailable` or a promise of one. */
export function createFakeBiometrics() {
  const biometrics = {
    result: 'passed',
    promptCount: 0,
    async authenticate() {
      biometrics.promptCount += 1;
      return biometrics.result;
    },
  };
  return biometrics;
}

export function createFakeScreenPrivacy() {
  const screenPrivacy = {
    blocksScreenshots: true,
    isEnabled: false,
    enable: async () => void (screenPrivacy.isEnabled = true),
    disable: async () => void (screenPrivacy.isEnabled = false),
  };
  return screenPrivacy;
}

/** Keeps a copy of each shared file, as the receiving app does. */
export function createFakeSharing({ fileSystem }) {
  const sharedFiles = [];
  return {
    sharedFiles,
    shareArchive: async (uri) => void sharedFiles.push({ uri, bytes: fileSystem.readUri(uri) }),
  };
}
