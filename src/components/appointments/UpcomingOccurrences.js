import { listNextOccurrences } from 'afterword-functions/domain/appointments';
import { getRecapId } from 'afterword-functions/domain/recap';
import { useTranslation } from 'react-i18next';
import { useOccurrenceMenu } from '../../hooks/appointments/useOccurrenceMenu.js';
import { useDateFormat } from '../../hooks/useDateFormat.js';
import { useNow } from '../../hooks/useNow.js';
import { useTimeZone } from '../../hooks/useProfile.js';
import { Icon, ListGroup, ListRow, SectionHeader } from '../ui/index.js';
import { DateTile } from './DateTile.js';

const OCCURRENCE_COUNT = 5;

export function UpcomingOccurrences({ appointments }) {
  const { t } = useTranslation();
  const { formatDate, formatLongDate, formatTime } = useDateFormat();
  const openMenu = useOccurrenceMenu();
  const now = useNow();
  const timeZone = useTimeZone();
  const occurrences = listNextOccurrences({ appointments, now, timeZone, count: OCCURRENCE_COUNT });
  if (occurrences.length === 0) return null;

  function formatSubtitle({ appointmentId, time, therapistLabel: therapist }) {
    const { movedFromDate } = appointments.find(({ id }) => id === appointmentId);
    const subtitle = t('appointments.timeWithTherapist', { time: formatTime(time), therapist });
    if (movedFromDate === null) return subtitle;
    return `${subtitle}\n${t('appointments.movedFrom', { date: formatDate(movedFromDate) })}`;
  }

  return (
    <>
      <SectionHeader title={t('appointments.upcoming')} />
      <ListGroup>
        {occurrences.map((occurrence, index) => (
          <ListRow
            key={getRecapId(occurrence)}
            leading={<DateTile date={occurrence.date} isHighlighted={index === 0} />}
            title={formatLongDate(occurrence.date)}
            subtitle={formatSubtitle(occurrence)}
            trailing={<Icon name="ellipsis-horizontal" color="textSecondary" />}
            onPress={() => openMenu(occurrence)}
          />
        ))}
      </ListGroup>
    </>
  );
}
