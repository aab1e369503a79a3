import { StyleSheet, View } from 'react-native';
import { useRecord } from '../../hooks/useRecords.js';
import { SPACING } from '../../theme/metrics.js';
import { Chip, Text } from '../ui/index.js';

/** The topic of a prompt beside `source`, which says where it comes from. */
export function PromptOrigin({ prompt, source }) {
  const topic = useRecord('topics', prompt.themeId);
  return (
    <View style={styles.row}>
      {topic && <Chip label={topic.name} pastelColor={topic.color} />}
      <Text variant="caption" color="textSecondary" style={styles.source}>
        {source}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  source: { flexShrink: 1 },
});
