import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics.js';
import { Icon, ProgressBar, Text } from '../ui/index.js';

const STATE_ICONS = {
  done: { name: 'checkmark-circle', color: 'success' },
  pending: { name: 'ellipse-outline', color: 'textSecondary' },
  failed: { name: 'alert-circle', color: 'warning' },
};

/** `state` is `done`, `active`, `pending` or `failed`. An active step shows `icon`. */
export function ProcessingStep({ title, detail, state, icon, fraction }) {
  const hasBar = fraction !== undefined;
  return (
    <View style={styles.step}>
      <Icon size={26} {...(STATE_ICONS[state] ?? { name: icon })} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
        {hasBar && (
          <View style={styles.bar}>
            <ProgressBar fraction={fraction} label={title} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: 1, paddingTop: 1 },
  bar: { marginTop: 6 },
});
