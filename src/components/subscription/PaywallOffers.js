import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePlan } from '../../hooks/usePlan.js';
import { useServices } from '../../hooks/useServices.js';
import { isCheckoutBusy } from '../../services/subscription/createCheckout.js';
import { SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Banner, Button, Screen, ScreenHeader, Text } from '../ui/index.js';
import { CheckoutNotice, hasCheckoutNotice } from './CheckoutNotice.js';
import { OfferList } from './OfferList.js';
import { PaymentProblemNotice } from './PaymentProblemNotice.js';
import { PaywallFooter } from './PaywallFooter.js';
import { PlusHero } from './PlusHero.js';

/** The paywall before a purchase. Its props are the checkout's state. */
export function PaywallOffers({ offersStatus, offers, status }) {
  const { t } = useTranslation();
  const { checkout, haptics } = useServices();
  const { canRecord, isSuspendedOnPlay } = usePlan();
  const { isLargeText } = useTheme();
  const scrollRef = useRef(null);
  const [selectedId, setSelectedId] = useState(null);
  const offer = offers.find(({ id }) => id === selectedId) ?? offers[0];
  const isBusy = isCheckoutBusy(status);
  const hasNotice = hasCheckoutNotice(status);

  // With large text the footer scrolls, so the notice is shown at the top and brought into view.
  useEffect(() => {
    if (hasNotice && isLargeText) scrollRef.current.scrollTo({ y: 0 });
  }, [hasNotice, isLargeText]);

  function selectOffer(id) {
    haptics.play('selection');
    setSelectedId(id);
  }

  const restoreButton = (
    <Button
      variant="text"
      label={t('subscription.paywall.restore')}
      isDisabled={isBusy}
      onPress={checkout.restore}
    />
  );
  const footer = (
    <>
      {!isLargeText && <CheckoutNotice status={status} />}
      <PaywallFooter offersStatus={offersStatus} status={status} offer={offer} />
    </>
  );
  return (
    <Screen
      ref={scrollRef}
      header={<ScreenHeader exit="close" trailing={restoreButton} />}
      footer={footer}
    >
      {isLargeText && <CheckoutNotice status={status} />}
      <PaymentProblemNotice />
      <PlusHero label={t('subscription.plusName')} title={t('subscription.paywall.title')} />
      {isSuspendedOnPlay ? (
        <Banner
          tone="info"
          icon="pause-circle-outline"
          title={t('subscription.paywall.suspended.title')}
          message={t('subscription.paywall.suspended.message')}
        />
      ) : (
        <OfferList
          offersStatus={offersStatus}
          offers={offers}
          selectedId={offer?.id}
          isDisabled={isBusy}
          onSelect={selectOffer}
        />
      )}
      {!hasNotice && (
        <Text variant="caption" color="textSecondary" align="center" style={styles.note}>
          {t(`subscription.allowance.${canRecord ? 'description' : 'spent'}`)}{' '}
          {t('subscription.staysYours')}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: SPACING.xs, marginHorizontal: SPACING.md },
});
