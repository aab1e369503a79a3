import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics.js';
import { Card, IconBadge, Text } from '../ui/index.js';

/** Explains why processing needs the user. `children` are the actions. */
export function NoticeCard({ icon, pastel, title, message, children }) {
  return (
    <Card aria-live="polite" style={styles.card}>
      <View style={styles.header}>
        <IconBadge icon={icon} pastel={pastel} />
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text color="textSecondary">{message}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xl, gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
