import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

const captureKeys = [];

/** Hides the app in the app switcher. Android's only means, FLAG_SECURE, also blocks screenshots. */
export const screenPrivacy = Platform.select({
  ios: {
    blocksScreenshots: false,
    enable: () => enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
    disable: () => disableAppSwitcherProtectionAsync(),
  },
  android: {
    blocksScreenshots: true,
    // The flag belongs to the activity, which Android can recreate while the process lives. The
    // library ignores a repeated key, so each request has its own.
    enable() {
      const key = `screenPrivacy${captureKeys.length}`;
      captureKeys.push(key);
      return preventScreenCaptureAsync(key);
    },
    async disable() {
      for (const key of captureKeys.splice(0)) await allowScreenCaptureAsync(key);
    },
  },
});
