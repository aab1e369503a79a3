import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTopicJournal } from '../../hooks/topics/useTopicJournal.js';
import { countTopics } from '../../services/topics/topicCounts.js';
import { SPACING } from '../../theme/metrics.js';
import { Chip, EmptyState, Text } from '../ui/index.js';

const MAX_TOPIC_COUNT = 8;

/** What the search screen shows before anything is typed. */
export function SearchIntro() {
  const { t } = useTranslation();
  const router = useRouter();
  const journal = useTopicJournal();
  const topics = useMemo(
    () => (journal ? countTopics({ ...journal, period: 'all' }).slice(0, MAX_TOPIC_COUNT) : []),
    [journal],
  );
  return (
    <View>
      <EmptyState icon="search" title={t('search.introTitle')} message={t('search.introMessage')} />
      {topics.length > 0 && (
        <Text variant="sectionLabel" color="textSecondary" align="center">
          {t('search.topics')}
        </Text>
      )}
      <View style={styles.topics}>
        {topics.map(({ id, name, color }) => (
          <Chip
            key={id}
            label={name}
            pastelColor={color}
            onPress={() => router.push(`/topics/${id}`)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  topics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    rowGap: 2,
    marginTop: SPACING.sm,
  },
});
