import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics.js';
import { Icon, Text } from '../ui/index.js';

/** A labelled list of `lines`, each after the same icon. */
export function LossList({ label, icon, color, lines }) {
  return (
    <View style={styles.list}>
      <Text role="heading" variant="sectionLabel" color="textSecondary">
        {label}
      </Text>
      {lines.map((line) => (
        <View key={line} style={styles.row}>
          <Icon name={icon} size={20} color={color} />
          <Text variant="label" style={styles.line}>
            {line}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, marginVertical: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.sm },
  line: { flex: 1 },
});
