import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics.js';
import { ScreenFrame, useBottomPadding } from './ScreenFrame.js';

function ItemGap() {
  return <View style={styles.gap} />;
}

function getItemId(item) {
  return item.id;
}

/**
 * A screen around one virtualized list. `children` scroll above the items, and `bottomBar` is
 * fixed below them. `refresh` is `useRefresh()`. Other props reach the FlashList.
 */
export function ListScreen({ header, bottomBar, isTab, refresh, children, ...props }) {
  const paddingBottom = useBottomPadding(isTab || Boolean(bottomBar));
  return (
    <ScreenFrame header={header} isTab={isTab}>
      <FlashList
        keyExtractor={getItemId}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={ItemGap}
        ListHeaderComponent={children ? <View style={styles.listHeader}>{children}</View> : null}
        onRefresh={refresh?.onRefresh}
        refreshing={refresh?.isRefreshing}
        contentContainerStyle={{ ...styles.content, paddingBottom }}
        {...props}
      />
      {bottomBar}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs },
  listHeader: { gap: SPACING.md, paddingBottom: SPACING.md },
  gap: { height: SPACING.md },
});
