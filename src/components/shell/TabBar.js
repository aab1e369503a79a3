import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { HeroGradient, Icon, Text, Touchable } from '../ui/index.js';

const TAB_ICONS = { index: 'home', sessions: 'albums', reflect: 'create', explore: 'planet' };
const TAB_TYPE = { fontSize: 11, lineHeight: 15, maxScale: 1.2 };
const RECORD_BUTTON_SIZE = 52;

function Tab({ name, isSelected, onPress }) {
  const { t } = useTranslation();
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      pressedScale={0.92}
      style={styles.tab}
    >
      <Icon
        name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
        size={24}
        color={color}
      />
      <Text variant="label" typography={TAB_TYPE} color={color}>
        {t(`common.tabs.${name}`)}
      </Text>
    </Touchable>
  );
}

/** Four tabs with Record in the middle. The props come from the tab navigator. */
export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const router = useRouter();
  const tabs = state.routes.map((route, index) => (
    <Tab
      key={route.key}
      name={route.name}
      isSelected={index === state.index}
      onPress={() => navigation.navigate(route.name)}
    />
  ));
  const surface = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingBottom: Math.max(insets.bottom - SPACING.sm, SPACING.sm),
  };
  return (
    <View role="tablist" style={[styles.bar, surface]}>
      {tabs.slice(0, 2)}
      <Touchable
        aria-label={t('common.record')}
        onPress={() => router.push('/record')}
        pressedScale={0.9}
        style={[styles.record, { boxShadow: `0 4px 12px ${colors.heroShadow}` }]}
      >
        <HeroGradient borderRadius={RECORD_BUTTON_SIZE / 2} />
        <Icon name="mic" size={26} color="onHero" style={styles.recordIcon} />
      </Touchable>
      {tabs.slice(2)}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    paddingTop: 6,
    paddingHorizontal: SPACING.xs,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: 52 },
  record: {
    width: RECORD_BUTTON_SIZE,
    height: RECORD_BUTTON_SIZE,
    borderRadius: RECORD_BUTTON_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: 10,
  },
  recordIcon: { position: 'relative' },
});
