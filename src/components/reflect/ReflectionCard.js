import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsInNextRecap } from '../../hooks/reflect/useIsInNextRecap.js';
import { usePrompt } from '../../hooks/reflect/usePrompts.js';
import { useReflectionTopics } from '../../hooks/reflect/useReflectionTopics.js';
import { useDateFormat } from '../../hooks/useDateFormat.js';
import { SPACING } from '../../theme/metrics.js';
import { createExcerpt } from '../../utils/excerpt.js';
import { Card, Chip, Text } from '../ui/index.js';

/** The start of a reflection, in a list. It opens the reflection. */
export function ReflectionCard({ reflection }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatRelativeDate, formatTime } = useDateFormat();
  const prompt = usePrompt(reflection.promptId);
  const topics = useReflectionTopics(reflection.id);
  const isInNextRecap = useIsInNextRecap(reflection.bringUpAt);
  const { createdAt } = reflection;
  const title = reflection.kind === 'sessionNote' ? t('reflect.kinds.sessionNote') : prompt?.text;
  return (
    <Card onPress={() => router.push(`/reflection/${reflection.id}`)} style={styles.card}>
      <Text variant="caption" color="textSecondary">
        {t('reflect.writtenAt', {
          date: formatRelativeDate(createdAt),
          time: formatTime(createdAt),
        })}
      </Text>
      {title && (
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
      )}
      <Text numberOfLines={3}>{createExcerpt(reflection.body)}</Text>
      {(topics.length > 0 || isInNextRecap) && (
        <View style={styles.chips}>
          {topics.map((topic) => (
            <Chip key={topic.id} label={topic.name} pastelColor={topic.color} />
          ))}
          {isInNextRecap && <Chip icon="bookmark" label={t('reflect.detail.bringUpLabel')} />}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.xs },
});
