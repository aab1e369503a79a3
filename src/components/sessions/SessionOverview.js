import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSessionTopics } from '../../hooks/sessions/useSessionTopics.js';
import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useServices.js';
import { SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { CrisisCard } from '../crisis/CrisisCard.js';
import { Banner, Chip, SegmentedControl } from '../ui/index.js';
import { AudioNotice } from './AudioNotice.js';

const VIEWS = ['highlights', 'transcript'];

/** What both views of a ready session start with: topics, notices and the switch between them. */
export function SessionOverview({ session, progress, view, onChangeView }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { isLargeText } = useTheme();
  const topics = useSessionTopics()(session);
  const { records } = useServices();
  const [dismissCrisisCard] = useAction(() =>
    records.update('sessions', session.id, { isCrisisCardDismissed: true }),
  );
  return (
    <>
      {topics.length > 0 && (
        <View style={[styles.topics, isLargeText && styles.largeTopics]}>
          {topics.map(({ mention, topic }) => (
            <Chip
              key={mention.id}
              label={topic.name}
              pastelColor={topic.color}
              onPress={() => router.push(`/topics/${topic.id}`)}
            />
          ))}
        </View>
      )}
      {session.hasSelfHarmLanguage && !session.isCrisisCardDismissed && (
        <CrisisCard onDismiss={dismissCrisisCard} />
      )}
      {!session.canResurface && (
        <Banner tone="info" icon="eye-off-outline" message={t('sessions.resurfacingNotice')} />
      )}
      <AudioNotice progress={progress} />
      <SegmentedControl
        options={VIEWS.map((value) => ({ value, label: t(`sessions.views.${value}`) }))}
        value={view}
        onChange={onChangeView}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Each chip's 44 pt target already spaces the rows.
  topics: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, marginVertical: -6 },
  largeTopics: { rowGap: SPACING.sm, marginVertical: 0 },
});
