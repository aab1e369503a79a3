import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Icon } from '../ui/index.js';

const MARK_SIZE = 18;

/** The badge of a calendar day that has a session. */
export function SessionMark({ style }) {
  const { colors } = useTheme();
  const fill = { backgroundColor: colors.primary, borderColor: colors.surface };
  return (
    <View style={[styles.mark, fill, style]}>
      <Icon name="mic" size={10} color="onPrimary" />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARK_SIZE / 2,
    borderWidth: 1.5,
  },
});
