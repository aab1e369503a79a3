import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Card } from './Card.js';
import { HeroGradient } from './HeroGradient.js';

/** The one gradient card of a screen. Text on it uses the colour `onHero`. */
export function HeroCard({ children, style, ...props }) {
  const { colors } = useTheme();
  const circleColor = { backgroundColor: colors.heroCircle };
  const surface = {
    backgroundColor: colors.heroGradient[0],
    boxShadow: `0 10px 22px ${colors.heroShadow}`,
  };
  return (
    <Card style={[styles.card, surface, style]} {...props}>
      <HeroGradient borderRadius={RADIUS.extraLarge}>
        <View style={[styles.circle, styles.largeCircle, circleColor]} />
        <View style={[styles.circle, styles.smallCircle, circleColor]} />
      </HeroGradient>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.extraLarge, padding: SPACING.xl },
  circle: { position: 'absolute', borderRadius: RADIUS.pill },
  largeCircle: { width: 170, height: 170, top: -70, right: -50 },
  smallCircle: { width: 110, height: 110, bottom: -70, right: 50 },
});
