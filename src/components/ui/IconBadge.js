import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Icon } from './Icon.js';

/** An icon on a muted tile, or with `pastel` (a key of `colors.pastel`) on a coloured circle. */
export function IconBadge({ icon, color = 'primary', pastel, size = 40 }) {
  const { colors } = useTheme();
  const appearance = pastel
    ? { backgroundColor: colors.pastel[pastel], borderRadius: size / 2 }
    : { backgroundColor: colors.surfaceMuted, borderRadius: size * 0.3 };
  return (
    <View style={[styles.badge, appearance, { width: size, height: size }]}>
      <Icon name={icon} size={size / 2} color={pastel ? 'onPastel' : color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
