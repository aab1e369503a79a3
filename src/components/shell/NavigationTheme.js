import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { useTheme } from '../../theme/ThemeProvider.js';

/** Colours the navigators' own background, which shows between screens during a transition. */
export function NavigationTheme({ children }) {
  const { isDark } = useTheme();
  return <ThemeProvider value={isDark ? DarkTheme : DefaultTheme}>{children}</ThemeProvider>;
}
