import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider.js';
import { CircleMotif } from '../ui/CircleMotif.js';

/** What the app switcher shows in place of the journal. */
export function PrivacyCover() {
  const { colors } = useTheme();
  return (
    <LinearGradient
      testID="privacy-cover"
      colors={colors.backgroundGradient}
      style={[StyleSheet.absoluteFill, styles.cover]}
    >
      <CircleMotif icon="lock-closed" />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center' },
});
