import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics.js';
import { Text } from './Text.js';

/** The title and first sentence of a screen. */
export function PageIntro({ title, message, align }) {
  return (
    <View style={styles.intro}>
      <Text variant="title" align={align} style={align === 'center' && styles.centeredTitle}>
        {title}
      </Text>
      {message && (
        <Text color="textSecondary" align={align}>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: SPACING.sm, marginBottom: SPACING.sm },
  centeredTitle: { alignSelf: 'center', maxWidth: 280 },
});
