import { useTranslation } from 'react-i18next';
import { useNudgeStatus } from '../../hooks/nudges/useNudgeStatus.js';
import { useDateFormat } from '../../hooks/useDateFormat.js';
import { Text } from '../ui/index.js';

/** Says when the next nudge arrives, or why none is scheduled yet. */
export function NextNudgeNote() {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime } = useDateFormat();
  const { isOn, permission, nextNudgeAt } = useNudgeStatus();
  if (!isOn || permission !== 'granted') return null;
  return (
    <Text variant="caption" color="textSecondary" align="center">
      {nextNudgeAt === null
        ? t('nudges.schedule.waiting')
        : t('nudges.schedule.next', {
            date: formatRelativeDate(nextNudgeAt),
            time: formatTime(nextNudgeAt),
          })}
    </Text>
  );
}
