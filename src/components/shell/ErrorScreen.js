import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSplashScreenDismissal } from '../../hooks/useSplashScreenDismissal.js';
import { CrisisHelp } from '../crisis/CrisisHelp.js';
import { Button, EmptyState, Screen } from '../ui/index.js';

/** Shown when a screen throws or the journal cannot be opened. It needs only the adapters. */
export function ErrorScreen({ retry }) {
  const { t } = useTranslation();
  const [isCrisisHelpOpen, setIsCrisisHelpOpen] = useState(false);
  useSplashScreenDismissal();
  if (isCrisisHelpOpen) return <CrisisHelp onClose={() => setIsCrisisHelpOpen(false)} />;

  const crisisButton = (
    <Button
      variant="secondary"
      icon="help-buoy-outline"
      label={t('common.crisisHelp')}
      onPress={() => setIsCrisisHelpOpen(true)}
    />
  );
  return (
    <Screen footer={crisisButton}>
      <EmptyState
        icon="leaf"
        pastel="mint"
        title={t('common.error.title')}
        message={t('common.error.message')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: retry }}
      />
    </Screen>
  );
}
