import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices.js';
import { isUserLost } from '../../services/recovery/createRecovery.js';
import { Banner } from '../ui/index.js';

/** Explains a Welcome screen that the user did not reach by signing out. */
export function LostUserNotice() {
  const { t } = useTranslation();
  const isLost = useStore(useServices().deviceStore.losses, isUserLost);
  if (!isLost) return null;
  return (
    <Banner
      tone="info"
      icon="key-outline"
      title={t('recovery.signedOut.title')}
      message={t('recovery.signedOut.message')}
    />
  );
}
