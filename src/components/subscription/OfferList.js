import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics.js';
import { Card, IconBadge, SkeletonCard, Text } from '../ui/index.js';
import { OfferCard } from './OfferCard.js';
import { useStoreName } from './useStoreName.js';

const SKELETON_LINE_WIDTHS = ['36%', '64%'];
const PROBLEM_ICONS = { offline: 'cloud-offline-outline', unavailable: 'storefront-outline' };

/** The plans to choose from, or the reason why there are none. */
export function OfferList({ offersStatus, offers, selectedId, isDisabled, onSelect }) {
  const { t } = useTranslation();
  const store = useStoreName();

  if (offersStatus === 'loading') {
    return (
      <>
        <SkeletonCard lineWidths={SKELETON_LINE_WIDTHS} />
        <SkeletonCard lineWidths={SKELETON_LINE_WIDTHS} />
      </>
    );
  }
  if (offersStatus !== 'ready') {
    return (
      <Card aria-live="polite" style={styles.problem}>
        <IconBadge icon={PROBLEM_ICONS[offersStatus]} pastel="yellow" size={52} />
        <Text role="heading" variant="heading" align="center">
          {t(`subscription.paywall.noOffers.${offersStatus}.title`, { store })}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {t(`subscription.paywall.noOffers.${offersStatus}.message`)}
        </Text>
      </Card>
    );
  }
  return (
    <View role="radiogroup" aria-label={t('subscription.paywall.plans')} style={styles.list}>
      {offers.map((offer) => (
        <OfferCard
          key={offer.id}
          offer={offer}
          isSelected={offer.id === selectedId}
          isDisabled={isDisabled}
          onSelect={() => onSelect(offer.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  problem: { alignItems: 'center', padding: SPACING.xl },
});
