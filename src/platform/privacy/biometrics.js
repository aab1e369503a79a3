import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export const biometrics = {
  /**
   * Shows the system's prompt, which falls back to the passcode. Resolves to `passed`, `failed`
   * (also when cancelled) or `unavailable` (the phone has no passcode).
   */
  async authenticate(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
    const { success } = await authenticateAsync({
      promptMessage,
      disableDeviceFallback: false,
      requireConfirmation: false,
    });
    return success ? 'passed' : 'failed';
  },
};
