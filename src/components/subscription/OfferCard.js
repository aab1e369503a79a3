import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Card, Icon, Text } from '../ui/index.js';

/** One plan to choose. The billed price is its most prominent figure, as the stores require. */
export function OfferCard({ offer, isSelected, isDisabled, onSelect }) {
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  const { id, displayPrice, monthlyPrice, savingPercent } = offer;
  const name = t(`subscription.planNames.${id}`);
  const billing = t(`subscription.paywall.billing.${id}`, { monthlyPrice });
  const saving = savingPercent && t('subscription.paywall.saving', { percent: savingPercent });
  const price = <Text variant="heading">{displayPrice}</Text>;
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      aria-label={[name, displayPrice, billing, saving].filter(Boolean).join(', ')}
      isSelected={isSelected}
      isDisabled={isDisabled && !isSelected}
      onPress={onSelect}
      style={styles.card}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={24}
        color={isSelected ? 'primary' : 'controlBorder'}
      />
      <View style={styles.text}>
        <View style={styles.nameRow}>
          <Text variant="heading">{name}</Text>
          {saving && (
            <View style={[styles.saving, { backgroundColor: colors.pastel.mint }]}>
              <Text variant="caption" color="onPastel">
                {saving}
              </Text>
            </View>
          )}
        </View>
        {isLargeText && price}
        <Text variant="caption" color="textSecondary">
          {billing}
        </Text>
      </View>
      {!isLargeText && price}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 84 },
  text: { flex: 1, gap: 2 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  saving: { borderRadius: RADIUS.pill, paddingHorizontal: 10, paddingVertical: 3 },
});
