import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** A round button. `label` is spoken. `background` is a theme colour key, or null for none. */
export function IconButton({
  icon,
  label,
  size = MIN_TARGET_SIZE,
  color = 'textPrimary',
  background = 'surface',
  style,
  ...props
}) {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <Touchable
      aria-label={label}
      pressedScale={0.9}
      style={[styles.button, shape, { backgroundColor: colors[background] }, style]}
      {...props}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
