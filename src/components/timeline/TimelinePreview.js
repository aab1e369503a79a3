import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTimeline } from '../../hooks/timeline/useTimeline.js';
import { SPACING } from '../../theme/metrics.js';
import { Card, SectionHeader, SkeletonCard, Text } from '../ui/index.js';
import { TimelineEntry } from './TimelineEntry.js';
import { TimelineTrack } from './TimelineTrack.js';

const PREVIEW_ENTRY_COUNT = 4;

function EmptyTimelineEntry() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <TimelineTrack type="milestone">
      <Card onPress={() => router.push('/record')} style={styles.card}>
        <Text variant="bodyStrong">{t('explore.timeline.emptyTitle')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('explore.timeline.emptyMessage')}
        </Text>
        <Text variant="label" color="primary" style={styles.action}>
          {t('explore.record')}
        </Text>
      </Card>
    </TimelineTrack>
  );
}

/** The latest timeline entries on Explore, as siblings under their section header. */
export function TimelinePreview() {
  const { t } = useTranslation();
  const router = useRouter();
  const entries = useTimeline(PREVIEW_ENTRY_COUNT);
  const seeAllAction = {
    label: t('common.seeAll'),
    'aria-label': t('explore.timeline.seeAll'),
    onPress: () => router.push('/timeline'),
  };
  return (
    <>
      <SectionHeader
        title={t('explore.timeline.section')}
        action={entries?.length > 0 && seeAllAction}
      />
      {entries === undefined && <SkeletonCard />}
      {entries?.length === 0 && <EmptyTimelineEntry />}
      {entries?.map((entry) => (
        <TimelineEntry key={entry.id} entry={entry} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  action: { marginTop: SPACING.sm },
});
