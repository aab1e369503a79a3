import { getLocalTime } from 'afterword-functions/domain/localDates';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow.js';
import { useTimeZone } from '../../hooks/useProfile.js';
import { Text } from '../ui/index.js';

function getDayPeriod(localTime) {
  if (localTime < '04:00' || localTime >= '17:00') return 'evening';
  return localTime < '12:00' ? 'morning' : 'afternoon';
}

export function Greeting() {
  const { t } = useTranslation();
  const dayPeriod = getDayPeriod(getLocalTime(useNow(), useTimeZone()));
  return <Text variant="title">{t(`home.greeting.${dayPeriod}`)}</Text>;
}
