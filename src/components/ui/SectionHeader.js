import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics.js';
import { Button } from './Button.js';
import { Text } from './Text.js';

/** A small tracked label above a group of cards. `action` is `{ label, onPress }`. */
export function SectionHeader({ title, action }) {
  return (
    <View style={styles.header}>
      <Text variant="sectionLabel" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="text" isCompact style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginTop: SPACING.sm },
  title: { flex: 1 },
  // The target stays 44 pt high without making the row taller than its label.
  action: { marginVertical: -14, justifyContent: 'flex-end' },
});
