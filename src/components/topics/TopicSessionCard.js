import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSessionTitles } from '../../hooks/sessions/useSessionTitles.js';
import { useUndoableRemoval } from '../../hooks/sessions/useUndoableRemoval.js';
import { useAction } from '../../hooks/useAction.js';
import { useDateFormat } from '../../hooks/useDateFormat.js';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useServices } from '../../hooks/useServices.js';
import { SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Card, IconBadge, IconButton, Text, Touchable } from '../ui/index.js';

/** Opens a session of `topic`, or removes the topic from it by deleting all of `mentionIds`. */
export function TopicSessionCard({ topic, session, mentionIds }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const router = useRouter();
  const { records } = useServices();
  const { confirm } = useFeedback();
  const removeMention = useUndoableRemoval('topicMentions');
  const title = useSessionTitles()(session);
  const date = useDateFormat().formatDate(session.recordedAt);
  const subtitle = `${date} · ${t('explore.timeline.types.session')}`;

  const [removeTopic] = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('explore.topic.removeTitle', { name: topic.name }),
      message: t('explore.topic.removeMessage'),
      confirmLabel: t('explore.topic.removeConfirm'),
    });
    if (!isConfirmed) return;
    const [mentionId, ...duplicateIds] = mentionIds;
    for (const duplicateId of duplicateIds) await records.remove('topicMentions', duplicateId);
    await removeMention(mentionId, t('explore.topic.removed'));
  });

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${title}, ${subtitle}`}
        onPress={() => router.push(`/session/${session.id}`)}
        style={styles.link}
      >
        {!isLargeText && <IconBadge icon="mic" pastel="blue" />}
        <View style={styles.text}>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
          <Text variant="bodyStrong" numberOfLines={3}>
            {title}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="remove-circle-outline"
        color="textSecondary"
        background={null}
        label={t('explore.topic.remove', { name: topic.name, title, date })}
        onPress={removeTopic}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingRight: 6 },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingRight: 0,
  },
  text: { flex: 1, gap: 2 },
});
