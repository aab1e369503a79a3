import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Icon, Text, Touchable } from '../ui/index.js';

const LABEL_TYPE = { fontSize: 13, maxScale: 1.25 };

/** The way to crisis help, for the trailing end of a header. */
export function CrisisHelpButton({ onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable onPress={onPress} style={[styles.button, { backgroundColor: colors.surface }]}>
      <Icon name="help-buoy-outline" size={19} />
      <Text variant="label" typography={LABEL_TYPE} color="primary">
        {t('common.crisisHelp')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACING.md,
  },
});
