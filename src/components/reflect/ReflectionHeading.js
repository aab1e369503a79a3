import { detectSelfHarmLanguage } from 'afterword-functions/domain/selfHarm';
import { useRouter } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePrompt } from '../../hooks/reflect/usePrompts.js';
import { useReflectionTopics } from '../../hooks/reflect/useReflectionTopics.js';
import { useDateFormat } from '../../hooks/useDateFormat.js';
import { SPACING } from '../../theme/metrics.js';
import { CrisisCard } from '../crisis/CrisisCard.js';
import { Chip, Text } from '../ui/index.js';

/** What comes above a reflection's text: its date, question and topics, and support if needed. */
export function ReflectionHeading({ reflection }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatLongDate, formatTime } = useDateFormat();
  const prompt = usePrompt(reflection.promptId);
  const topics = useReflectionTopics(reflection.id);
  const { body, createdAt } = reflection;
  const hasSelfHarmLanguage = useMemo(() => detectSelfHarmLanguage(body), [body]);
  const [isCrisisCardDismissed, setIsCrisisCardDismissed] = useState(false);
  const date = formatLongDate(createdAt);
  const time = formatTime(createdAt);

  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" variant={prompt ? 'heading' : 'title'}>
          {prompt?.text ?? date}
        </Text>
        <Text color="textSecondary">{prompt ? t('reflect.writtenAt', { date, time }) : time}</Text>
        <View style={styles.topics}>
          {topics.map((topic) => (
            <Chip
              key={topic.id}
              label={topic.name}
              pastelColor={topic.color}
              onPress={() => router.push(`/topics/${topic.id}`)}
            />
          ))}
        </View>
      </View>
      {hasSelfHarmLanguage && !isCrisisCardDismissed && (
        <CrisisCard onDismiss={() => setIsCrisisCardDismissed(true)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingTop: SPACING.sm },
  topics: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
