import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Icon, Text, Touchable } from '../ui/index.js';
import { StatusNotice } from './StatusNotice.js';

const CRISIS_TYPE = { fontSize: 13, maxScale: 1.25 };

/** The fixed header of a tab: a `title` or `leading` control, `trailing` controls and crisis help. */
export function TabHeader({ title, leading, trailing, showsRestore = true }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const router = useRouter();
  return (
    <>
      <View style={styles.header}>
        {leading}
        {title && <Text variant="title">{title}</Text>}
        <View style={styles.actions}>
          {trailing}
          <Touchable
            onPress={() => router.push('/crisis')}
            style={[styles.crisis, { backgroundColor: colors.surface }]}
          >
            <Icon name="help-buoy-outline" size={19} />
            <Text variant="label" typography={CRISIS_TYPE} color="primary">
              {t('common.crisisHelp')}
            </Text>
          </Touchable>
        </View>
      </View>
      <StatusNotice showsRestore={showsRestore} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  actions: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.sm },
  crisis: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACING.md,
  },
});
