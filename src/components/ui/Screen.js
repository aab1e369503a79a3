import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { ScreenFrame, useBottomPadding } from './ScreenFrame.js';

/**
 * A scrolling screen. `footer` holds the main action: it stays above the keyboard and home bar,
 * and scrolls with the content when large text would leave no room. `refresh` is `useRefresh()`.
 */
export function Screen({ header, footer, isTab, refresh, contentStyle, children, ...props }) {
  const { isLargeText } = useTheme();
  const paddingBottom = useBottomPadding(isTab);
  const isFooterPinned = Boolean(footer) && !isLargeText;
  return (
    <ScreenFrame header={header} isTab={isTab}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={
          refresh && (
            <RefreshControl refreshing={refresh.isRefreshing} onRefresh={refresh.onRefresh} />
          )
        }
        contentContainerStyle={[styles.content, !isFooterPinned && { paddingBottom }, contentStyle]}
        {...props}
      >
        {children}
        {footer && !isFooterPinned && <View style={styles.inlineFooter}>{footer}</View>}
      </ScrollView>
      {isFooterPinned && <View style={[styles.pinnedFooter, { paddingBottom }]}>{footer}</View>}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  inlineFooter: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.md },
  pinnedFooter: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm },
});
