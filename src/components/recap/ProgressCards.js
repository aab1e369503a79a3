import {
  countFaces,
  getMoodTrend,
  getMostFrequentFace,
} from 'afterword-functions/domain/moodTrend';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { MoodSparkline } from '../mood/MoodSparkline.js';
import { Card, MoodFace, Text } from '../ui/index.js';
import { ProgressRing } from './ProgressRing.js';

const CHART_HEIGHT = 48;

function ProgressCard({ title, url, children }) {
  const router = useRouter();
  const { isLargeText } = useTheme();
  return (
    <Card onPress={() => router.push(url)} style={!isLargeText && styles.column}>
      <Text variant="sectionLabel" color="textSecondary">
        {title}
      </Text>
      <View style={styles.content}>{children}</View>
    </Card>
  );
}

function Caption(props) {
  return <Text variant="caption" color="textSecondary" {...props} />;
}

function HomeworkProgress({ doneCount, totalCount }) {
  const { t } = useTranslation();
  if (totalCount === 0) return <Caption>{t('recap.homework.none')}</Caption>;
  return (
    <View style={styles.homework}>
      <ProgressRing fraction={doneCount / totalCount} />
      <View>
        <Text variant="heading">{t('recap.homework.progress', { doneCount, totalCount })}</Text>
        <Caption>{t('recap.homework.done')}</Caption>
      </View>
    </View>
  );
}

function MoodProgress({ entries }) {
  const { t } = useTranslation();
  if (entries.length === 0) return <Caption>{t('recap.mood.none')}</Caption>;
  const { days, direction } = getMoodTrend(entries);
  const face = getMostFrequentFace(countFaces(entries));
  const finding = direction ?? (face === null ? 'mixed' : 'mostly');
  return (
    <>
      {days.length === 1 && face !== null ? (
        <MoodFace face={face} size={CHART_HEIGHT} />
      ) : (
        <MoodSparkline days={days} height={CHART_HEIGHT} />
      )}
      <Caption>
        {t(`recap.mood.${finding}`, { face: face && t(`common.faces.${face}`).toLowerCase() })}
      </Caption>
    </>
  );
}

/** Homework and mood since the last appointment, from the records on this phone. */
export function ProgressCards({ view }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  return (
    <View style={[styles.cards, !isLargeText && styles.row]}>
      <ProgressCard title={t('recap.homework.title')} url="/homework">
        <HomeworkProgress doneCount={view.doneCount} totalCount={view.homeworkCount} />
      </ProgressCard>
      <ProgressCard title={t('recap.mood.title')} url="/mood">
        <MoodProgress entries={view.moodEntries} />
      </ProgressCard>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xs },
  homework: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
});
