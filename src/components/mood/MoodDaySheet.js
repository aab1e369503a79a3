import { sortNewestFirst } from 'afterword-functions/domain/sorting';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSessionsByDate } from '../../hooks/mood/useSessionsByDate.js';
import { useSessionTitles } from '../../hooks/sessions/useSessionTitles.js';
import { useDateFormat } from '../../hooks/useDateFormat.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useRecords } from '../../hooks/useRecords.js';
import { createExcerpt } from '../../utils/excerpt.js';
import { Button, IconBadge, ListRow, MoodFace, Sheet, Text } from '../ui/index.js';

const LEADING_SIZE = 44;

/** The entries and sessions of one calendar day. */
export function MoodDaySheet({ localDate }) {
  const { t } = useTranslation();
  const { formatLongDate, formatTime } = useDateFormat();
  const router = useRouter();
  const goBack = useGoBack();
  const getTitle = useSessionTitles();
  const sessions = useSessionsByDate(localDate.slice(0, 7)).get(localDate) ?? [];
  const entries = (useRecords('moodEntries') ?? []).filter(
    (entry) => entry.localDate === localDate,
  );
  return (
    <Sheet onClose={goBack}>
      <Text role="heading" variant="heading">
        {formatLongDate(localDate)}
      </Text>
      <View>
        {sortNewestFirst(entries, 'at').map((entry) => (
          <ListRow
            key={entry.id}
            leading={<MoodFace face={entry.face} size={LEADING_SIZE} />}
            title={t(`common.faces.${entry.face}`)}
            subtitle={entry.note && createExcerpt(entry.note)}
            value={formatTime(entry.at)}
            onPress={() => router.replace(`/mood-entry/${entry.id}`)}
          />
        ))}
        {sessions.map((session) => (
          <ListRow
            key={session.id}
            leading={<IconBadge icon="mic" pastel="blue" size={LEADING_SIZE} />}
            title={getTitle(session)}
            subtitle={t('mood.calendar.session')}
            value={formatTime(session.recordedAt)}
            onPress={() => router.replace(`/session/${session.id}`)}
          />
        ))}
      </View>
      <Button
        variant="muted"
        icon="add"
        label={t('mood.calendar.add')}
        onPress={() => router.replace(`/check-in?date=${localDate}`)}
      />
    </Sheet>
  );
}
