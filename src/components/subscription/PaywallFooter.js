import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction.js';
import { usePlan } from '../../hooks/usePlan.js';
import { useServices } from '../../hooks/useServices.js';
import { isCheckoutBusy } from '../../services/subscription/createCheckout.js';
import { SPACING } from '../../theme/metrics.js';
import { Button, Text } from '../ui/index.js';
import { useStoreName } from './useStoreName.js';

function ResumeButton() {
  const { t } = useTranslation();
  const { subscription } = useServices();
  const [openStoreSettings] = useAction(subscription.openStoreSettings);
  return <Button label={t('subscription.paywall.suspended.resume')} onPress={openStoreSettings} />;
}

function PurchaseButton({ offersStatus, status, offer }) {
  const { t } = useTranslation();
  const { checkout } = useServices();
  const store = useStoreName();
  if (isCheckoutBusy(status)) {
    return <Button isLoading label={t(`subscription.paywall.busy.${status}`, { store })} />;
  }
  if (offersStatus === 'loading') {
    return <Button isDisabled label={t('subscription.paywall.busy.loading')} />;
  }
  if (offersStatus !== 'ready') {
    return <Button label={t('common.retry')} onPress={checkout.loadOffers} />;
  }
  return (
    <Button
      label={t(`subscription.paywall.subscribe.${offer.id}`, { price: offer.displayPrice })}
      onPress={() => checkout.purchase(offer.id)}
    />
  );
}

/** The main action, the renewal terms and the legal links. */
export function PaywallFooter({ offersStatus, status, offer }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { isSuspendedOnPlay } = usePlan();
  const store = useStoreName();
  return (
    <>
      {isSuspendedOnPlay ? (
        <ResumeButton />
      ) : (
        <PurchaseButton offersStatus={offersStatus} status={status} offer={offer} />
      )}
      <View>
        {offersStatus === 'ready' && !isSuspendedOnPlay && (
          <Text variant="caption" color="textSecondary" align="center" style={styles.terms}>
            {t('subscription.paywall.renewalTerms', { store })}
          </Text>
        )}
        <View style={styles.links}>
          {['terms', 'privacy'].map((page) => (
            <Button
              key={page}
              role="link"
              variant="text"
              label={t(`subscription.paywall.${page}`)}
              onPress={() => router.push(`/legal/${page}`)}
            />
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  terms: { marginHorizontal: SPACING.xl },
  links: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.xl,
    marginBottom: -SPACING.sm,
  },
});
