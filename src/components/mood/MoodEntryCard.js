import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateFormat } from '../../hooks/useDateFormat.js';
import { SPACING } from '../../theme/metrics.js';
import { createExcerpt } from '../../utils/excerpt.js';
import { Card, Icon, MoodFace, Text } from '../ui/index.js';

/** One entry of the history list. It opens the entry for editing. */
export function MoodEntryCard({ entry }) {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime } = useDateFormat();
  const router = useRouter();
  const faceName = t(`common.faces.${entry.face}`);
  const excerpt = createExcerpt(entry.note ?? '');
  const dateAndTime = t('mood.history.entryTime', {
    date: formatRelativeDate(entry.localDate),
    time: formatTime(entry.at),
  });
  return (
    <Card
      aria-label={[faceName, dateAndTime, excerpt].filter(Boolean).join('. ')}
      onPress={() => router.push(`/mood-entry/${entry.id}`)}
      style={styles.card}
    >
      <View style={styles.row}>
        <MoodFace face={entry.face} size={44} />
        <View style={styles.text}>
          <Text variant="bodyStrong">{faceName}</Text>
          <Text variant="caption" color="textSecondary">
            {dateAndTime}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </View>
      {excerpt !== '' && <Text numberOfLines={4}>{excerpt}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: 1 },
});
