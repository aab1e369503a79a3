import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { useBottomPadding } from './ScreenFrame.js';

function createBackdrop(pressBehavior) {
  return function Backdrop({ style, ...props }) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    return (
      <BottomSheetBackdrop
        {...props}
        accessibilityLabel={t('common.close')}
        accessibilityHint=""
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.55}
        pressBehavior={pressBehavior}
        style={[style, { backgroundColor: colors.scrim }]}
      />
    );
  };
}

const DismissingBackdrop = createBackdrop('close');
const InertBackdrop = createBackdrop('none');

function SheetBackground({ style }) {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

function SheetHandle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.border }]} />;
}

/**
 * A bottom sheet as tall as its content. `onClose` runs after a drag down or a tap outside, and
 * `ref.current.close()` starts the same animation. Set `isDismissible` to false while the sheet
 * holds unsaved text, and offer Cancel.
 */
export function Sheet({ ref, onClose, isDismissible = true, children }) {
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding(false);
  const [containerHeight, setContainerHeight] = useState(null);
  // When the keyboard shrinks the container, the library ignores a move to position 0 and leaves
  // the sheet behind the keyboard. So the sheet always ends a little below the top.
  const maxHeight = containerHeight ? containerHeight - insets.top - SPACING.sm : undefined;
  return (
    <KeyboardAvoidingView aria-modal behavior="padding" style={StyleSheet.absoluteFill}>
      <View
        style={styles.container}
        onLayout={({ nativeEvent }) => setContainerHeight(nativeEvent.layout.height)}
      >
        <BottomSheet
          ref={ref}
          // By default the sheet is one accessibility element, which hides its content.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backdropComponent={isDismissible ? DismissingBackdrop : InertBackdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          enablePanDownToClose={isDismissible}
          topInset={insets.top}
          maxDynamicContentSize={maxHeight}
          onClose={onClose}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ ...styles.content, paddingBottom }}
          >
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  background: { borderTopLeftRadius: RADIUS.extraLarge, borderTopRightRadius: RADIUS.extraLarge },
  handle: { alignSelf: 'center', width: 40, height: 5, borderRadius: 3, marginVertical: 10 },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm },
});
