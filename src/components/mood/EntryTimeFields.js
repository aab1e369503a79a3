import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../hooks/useDateFormat.js';
import { useToday } from '../../hooks/useNow.js';
import { useRecords } from '../../hooks/useRecords.js';
import { findNearbyEntries } from '../../services/mood/replacementRule.js';
import { Banner, DateTimeRow, Text } from '../ui/index.js';

/** The day and time of a mood form, with a notice when saving would replace another entry. */
export function EntryTimeFields({ form, entryId }) {
  const { t } = useTranslation();
  const { formatTime } = useDateFormat();
  const today = useToday();
  const entries = useRecords('moodEntries');
  const { at } = form.fields;
  const nearbyEntry = useMemo(
    () => findNearbyEntries(entries ?? [], at).find((entry) => entry.id !== entryId),
    [entries, at, entryId],
  );
  return (
    <>
      <DateTimeRow
        mode="date"
        title={t('mood.form.date')}
        value={form.values.localDate}
        maximumDate={today}
        onChange={(value) => form.setValue('localDate', value)}
      />
      <DateTimeRow
        mode="time"
        title={t('mood.form.time')}
        value={form.values.localTime}
        onChange={(value) => form.setValue('localTime', value)}
      />
      {form.isInFuture && (
        <Text role="alert" variant="caption" color="danger">
          {t('mood.form.futureTime')}
        </Text>
      )}
      {nearbyEntry && !form.isInFuture && (
        <Banner
          tone="muted"
          icon="information-circle-outline"
          message={t(nearbyEntry.note ? 'mood.form.replacesWithNote' : 'mood.form.replaces', {
            time: formatTime(nearbyEntry.at),
          })}
        />
      )}
    </>
  );
}
