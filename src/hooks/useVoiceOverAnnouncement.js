import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks each new `message` on iOS, which ignores `aria-live`. */
export function useVoiceOverAnnouncement(message) {
  useEffect(() => {
    if (Platform.OS !== 'ios' || !message) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
