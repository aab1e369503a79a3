import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../theme/ThemeProvider.js';

/** A decorative Ionicon. `color` is a key of the theme's colours. */
export function Icon({ name, size = 20, color = 'primary', style }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
