import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStorageAction } from '../../hooks/recording/useStorageAction.js';
import { useServices } from '../../hooks/useServices.js';
import { formatDuration } from '../../utils/formatting.js';
import { Banner } from '../ui/index.js';

/** A double session, with time to run over. */
const WARNING_THRESHOLD_SEC = 7_200;

export function LowStorageNotice() {
  const { t } = useTranslation();
  const { recording } = useServices();
  const action = useStorageAction();
  const [recordableSec, setRecordableSec] = useState(recording.getRecordableSec);
  useFocusEffect(useCallback(() => setRecordableSec(recording.getRecordableSec()), [recording]));
  if (recordableSec >= WARNING_THRESHOLD_SEC) return null;
  return (
    <Banner
      icon="server-outline"
      title={t('recording.consent.lowStorageTitle')}
      message={t('recording.consent.lowStorage', { duration: formatDuration(recordableSec) })}
      action={action}
    />
  );
}
