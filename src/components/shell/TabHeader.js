import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics.js';
import { CrisisHelpButton } from '../crisis/CrisisHelpButton.js';
import { Text } from '../ui/index.js';
import { StatusNotice } from './StatusNotice.js';

/** The fixed header of a tab: a `title` or `leading` control, `trailing` controls and crisis help. */
export function TabHeader({ title, leading, trailing, showsRestore = true }) {
  const router = useRouter();
  return (
    <>
      <View style={styles.header}>
        {leading}
        {title && <Text variant="title">{title}</Text>}
        <View style={styles.actions}>
          {trailing}
          <CrisisHelpButton onPress={() => router.push('/crisis')} />
        </View>
      </View>
      <StatusNotice showsRestore={showsRestore} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  actions: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.sm },
});
