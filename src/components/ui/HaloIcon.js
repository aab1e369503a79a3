import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider.js';
import { IconBadge } from './IconBadge.js';

/** The large ringed icon at the top of a screen with one message. */
export function HaloIcon({ icon, pastel = 'blue', size = 132 }) {
  const { colors } = useTheme();
  const halo = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View style={[styles.halo, halo, { backgroundColor: `${colors.pastel[pastel]}4D` }]}>
      <IconBadge icon={icon} pastel={pastel} size={size * 0.8} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
