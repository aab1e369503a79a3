import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics.js';
import { Button } from './Button.js';
import { CircleMotif } from './CircleMotif.js';
import { Text } from './Text.js';

/** An illustration, a title, one sentence and one `action`, which takes the props of Button. */
export function EmptyState({ icon, pastel, title, message, action }) {
  return (
    <View style={styles.container}>
      <CircleMotif icon={icon} pastel={pastel} />
      <Text role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button isCompact style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xxl,
  },
  title: { marginTop: SPACING.sm },
  message: { maxWidth: 300 },
  action: { marginTop: SPACING.md, minHeight: 48, paddingHorizontal: SPACING.xl },
});
