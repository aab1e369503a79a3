import { getRecapId } from 'afterword-functions/domain/recap';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction.js';
import { useDateFormat } from '../../hooks/useDateFormat.js';
import { useToday } from '../../hooks/useNow.js';
import { useServices } from '../../hooks/useServices.js';
import { listSkippedOccurrences } from '../../services/appointments/scheduleOverview.js';
import { Icon, ListGroup, ListRow, SectionHeader } from '../ui/index.js';
import { DateTile } from './DateTile.js';

export function SkippedOccurrences({ appointments }) {
  const { t } = useTranslation();
  const { formatLongDate } = useDateFormat();
  const [restoreOccurrence] = useAction(useServices().appointments.restoreOccurrence);
  const occurrences = listSkippedOccurrences(appointments, useToday());
  if (occurrences.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('appointments.skipped')} />
      <ListGroup>
        {occurrences.map((occurrence) => (
          <ListRow
            key={getRecapId(occurrence)}
            leading={<DateTile date={occurrence.date} />}
            title={formatLongDate(occurrence.date)}
            subtitle={t('appointments.restore')}
            trailing={<Icon name="arrow-undo-outline" />}
            onPress={() => restoreOccurrence(occurrence)}
          />
        ))}
      </ListGroup>
    </>
  );
}
