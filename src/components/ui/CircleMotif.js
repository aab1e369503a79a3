import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider.js';
import { IconBadge } from './IconBadge.js';

const WIDTH = 200;
const HEIGHT = 132;

const SATELLITES = [
  { cx: 52, cy: 86, r: 27, pastel: 'lavender' },
  { cx: 147, cy: 40, r: 24, pastel: 'peach' },
  { cx: 158, cy: 100, r: 13, pastel: 'mint' },
  { cx: 40, cy: 30, r: 10, pastel: 'yellow' },
  { cx: 186, cy: 72, r: 5, pastel: 'pink' },
  { cx: 12, cy: 62, r: 5, pastel: 'aqua' },
];

/** The brand's overlapping circles around an icon. */
export function CircleMotif({ icon, pastel = 'blue' }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.motif}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        {SATELLITES.map(({ pastel: name, ...circle }) => (
          <Circle key={name} fill={colors.pastel[name === pastel ? 'blue' : name]} {...circle} />
        ))}
      </Svg>
      <IconBadge icon={icon} pastel={pastel} size={88} />
    </View>
  );
}

const styles = StyleSheet.create({
  motif: { width: WIDTH, height: HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
