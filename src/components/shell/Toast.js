import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TARGET_SIZE, RADIUS, SCREEN_MARGIN, SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Text, Touchable } from '../ui/index.js';

const MESSAGE_DURATION_MS = 4_000;
const ACTION_DURATION_MS = 8_000;

/** Keeps the toast above the tab bar and a screen's main button. */
const BOTTOM_OFFSET = 80;

export function Toast({ message, action, onHide }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(onHide, action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message, action, onHide]);

  function runAction() {
    onHide();
    action.onPress();
  }

  return (
    <KeyboardStickyView style={[styles.anchor, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Animated.View
        entering={FadeInDown}
        style={[styles.toast, { backgroundColor: colors.inverseSurface }]}
      >
        <Text variant="label" color="onInverse" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={runAction} style={styles.action}>
            <Text variant="label" color="primaryOnInverse">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: SCREEN_MARGIN, right: SCREEN_MARGIN },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderRadius: RADIUS.medium,
    paddingHorizontal: SPACING.lg,
  },
  message: { flex: 1, paddingVertical: 15 },
  action: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, justifyContent: 'center' },
});
