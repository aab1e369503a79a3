import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenNotice } from '../../hooks/useScreenNotice.js';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';

/** Returns the space that keeps content clear of the home bar. A tab bar already does. */
export function useBottomPadding(isTab) {
  const insets = useSafeAreaInsets();
  return isTab ? SPACING.xl : Math.max(insets.bottom, SPACING.lg);
}

/** The background and fixed header of every screen. Its content shrinks above the keyboard. */
export function ScreenFrame({ header, isTab = false, children }) {
  const { colors } = useTheme();
  const notice = useScreenNotice();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={colors.backgroundGradient}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={styles.fill}
    >
      <KeyboardAvoidingView
        behavior="padding"
        enabled={!isTab}
        style={[styles.fill, { paddingTop: insets.top + SPACING.sm }]}
      >
        {notice}
        {header && <View style={styles.header}>{header}</View>}
        {children}
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm, gap: SPACING.sm },
});
