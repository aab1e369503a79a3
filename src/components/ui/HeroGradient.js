import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider.js';

/** Fills its parent with the brand gradient. */
export function HeroGradient({ borderRadius, children }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={colors.heroGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, styles.gradient, { borderRadius }]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  gradient: { overflow: 'hidden', pointerEvents: 'none' },
});
