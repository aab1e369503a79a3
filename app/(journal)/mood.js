import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyMoodHistory } from '../../src/components/mood/EmptyMoodHistory.js';
import { MoodHistoryList } from '../../src/components/mood/MoodHistoryList.js';
import { SUMMARY_CANVAS_HEIGHT } from '../../src/components/mood/MoodSummaryCard.js';
import { IconButton, Screen, ScreenHeader, SkeletonCard } from '../../src/components/ui/index.js';
import { useRecords } from '../../src/hooks/useRecords.js';

export default function MoodHistoryScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const entries = useRecords('moodEntries');
  const header = (
    <ScreenHeader
      title={t('mood.history.title')}
      trailing={
        <IconButton
          icon="add"
          label={t('mood.calendar.add')}
          color="primary"
          onPress={() => router.push('/check-in')}
        />
      }
    />
  );

  if (entries === undefined) {
    return (
      <Screen header={header}>
        <SkeletonCard lineWidths={['100%']} />
        <SkeletonCard lineWidths={[]} blockHeight={SUMMARY_CANVAS_HEIGHT} />
        <SkeletonCard lineWidths={['24%']} blockHeight={SUMMARY_CANVAS_HEIGHT} />
      </Screen>
    );
  }
  if (entries.length === 0) return <EmptyMoodHistory header={header} />;
  return <MoodHistoryList header={header} entries={entries} />;
}
