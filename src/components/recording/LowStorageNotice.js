import { useTranslation } from 'react-i18next';
import { useStorageAction } from '../../hooks/recording/useStorageAction.js';
import { formatDuration } from '../../utils/formatting.js';
import { Banner } from '../ui/index.js';

export function LowStorageNotice({ recordableSec }) {
  const { t } = useTranslation();
  const action = useStorageAction();
  return (
    <Banner
      icon="server-outline"
      title={t('recording.consent.lowStorageTitle')}
      message={t('recording.consent.lowStorage', { duration: formatDuration(recordableSec) })}
      action={action}
    />
  );
}
