import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGoBack } from '../../hooks/useGoBack.js';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/metrics.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';

const EXITS = {
  back: { icon: 'chevron-back', labelKey: 'common.back' },
  close: { icon: 'close', labelKey: 'common.close' },
  minimize: { icon: 'chevron-down', labelKey: 'common.close' },
};

/** `exit` is `back`, `close` or `minimize`, and leaves the screen unless `onExit` is given. */
export function ScreenHeader({ title, exit = 'back', onExit, trailing }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { icon, labelKey } = EXITS[exit];
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton icon={icon} label={t(labelKey)} onPress={onExit ?? goBack} />
      </View>
      {title ? (
        <Text
          role="heading"
          variant="bodyStrong"
          typography={{ maxScale: 1.3 }}
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <View style={[styles.side, styles.trailing]}>
        {trailing || <View style={styles.spacer} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  side: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', minWidth: MIN_TARGET_SIZE },
  trailing: { justifyContent: 'flex-end', gap: SPACING.sm },
  // Balances the exit button, so that the title is centred.
  spacer: { width: MIN_TARGET_SIZE },
  title: { flexShrink: 1 },
});
