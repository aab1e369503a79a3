import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Banner } from '../ui/index.js';
import { useStoreName } from './useStoreName.js';

const NOTICES = {
  offline: { tone: 'warning', icon: 'cloud-offline-outline' },
  cancelled: { tone: 'info', icon: 'information-circle-outline' },
  failed: { tone: 'warning', icon: 'alert-circle-outline' },
  stalled: { tone: 'warning', icon: 'time-outline' },
  awaitingApproval: { tone: 'info', icon: 'hourglass-outline' },
  notConfirmed: { tone: 'warning', icon: 'alert-circle-outline' },
  ownedByAnotherAccount: { tone: 'warning', icon: 'person-circle-outline' },
  nothingToRestore: { tone: 'info', icon: 'information-circle-outline' },
  restoreFailed: { tone: 'warning', icon: 'alert-circle-outline' },
  switched: { tone: 'info', icon: 'checkmark-circle-outline' },
  switchPending: { tone: 'info', icon: 'calendar-outline' },
  otherStoreAccount: { tone: 'warning', icon: 'person-circle-outline' },
};

export function hasCheckoutNotice(status) {
  return status in NOTICES;
}

/** How the last change of plan ended, or the last purchase or restore that did not end in Plus. */
export function CheckoutNotice({ status }) {
  const { t } = useTranslation();
  const store = useStoreName();
  const title =
    hasCheckoutNotice(status) && t(`subscription.paywall.results.${status}.title`, { store });

  // VoiceOver does not read a live region.
  useEffect(() => {
    if (title) AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  if (!title) return null;
  const message = t(`subscription.paywall.results.${status}.message`, { store });
  return <Banner {...NOTICES[status]} title={title} message={message} />;
}
