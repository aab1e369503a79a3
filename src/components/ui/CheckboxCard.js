import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics.js';
import { Card } from './Card.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** A statement that the user confirms. `isSelected` draws the outline. */
export function CheckboxCard({ label, isChecked, onChange, textVariant = 'bodyStrong', ...props }) {
  return (
    <Card
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.card}
      {...props}
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={28}
        color={isChecked ? 'primary' : 'controlBorder'}
      />
      <Text variant={textVariant} style={styles.label}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
