import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useNudgeStatus } from '../../hooks/nudges/useNudgeStatus.js';
import { useDateFormat } from '../../hooks/useDateFormat.js';
import { ListRow } from '../ui/index.js';

/** The Settings row, with the chosen times. */
export function NudgesRow() {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatTime } = useDateFormat();
  const { preference, isBlocked } = useNudgeStatus();
  const times = [...new Set(preference.nudgeTimes)].sort().map(formatTime).join(', ');
  return (
    <ListRow
      icon="notifications-outline"
      title={t('nudges.title')}
      value={isBlocked ? t('nudges.blocked') : times || t('nudges.off')}
      onPress={() => router.push('/settings/nudges')}
    />
  );
}
