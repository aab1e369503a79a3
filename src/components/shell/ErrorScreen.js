import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSplashScreenDismissal } from '../../hooks/useSplashScreenDismissal.js';
import { CrisisHelp } from '../crisis/CrisisHelp.js';
import { CrisisHelpButton } from '../crisis/CrisisHelpButton.js';
import { EmptyState, Screen } from '../ui/index.js';

/** Shown when a screen throws or the journal cannot be opened. It needs only the adapters. */
export function ErrorScreen({ retry }) {
  const { t } = useTranslation();
  const [isCrisisHelpOpen, setIsCrisisHelpOpen] = useState(false);
  useSplashScreenDismissal();
  if (isCrisisHelpOpen) return <CrisisHelp onClose={() => setIsCrisisHelpOpen(false)} />;

  return (
    <Screen header={<CrisisHelpButton onPress={() => setIsCrisisHelpOpen(true)} />}>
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
