import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../ui/index.js';

/** Shown when a screen throws or the journal cannot be opened. It needs no services. */
export function ErrorScreen({ retry }) {
  const { t } = useTranslation();
  return (
    <Screen>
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
