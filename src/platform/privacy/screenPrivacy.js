import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

/** Hides the app in the app switcher. Android's only means, FLAG_SECURE, also blocks screenshots. */
export const screenPrivacy = Platform.select({
  ios: {
    enable: () => enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
    disable: () => disableAppSwitcherProtectionAsync(),
  },
  android: {
    // The flag belongs to the activity, which Android can recreate while the process lives, and the
    // library ignores a repeated request until it has been released.
    async enable() {
      await allowScreenCaptureAsync();
      await preventScreenCaptureAsync();
    },
    disable: () => allowScreenCaptureAsync(),
  },
});
