import { useTheme } from '../../theme/ThemeProvider.js';

const SLIDE_UP_ROUTES = ['record', 'paywall', 'crisis'];

// A contained modal stays inside the app's own view, so toasts and the lock are drawn above it.
const SHEET_OPTIONS = {
  headerShown: false,
  presentation: 'containedTransparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};

/** Returns the `screenOptions` of a stack. Routes in a `(sheets)` group render a Sheet. */
export function useStackOptions() {
  const { colors } = useTheme();
  return ({ route }) => {
    if (route.name.startsWith('(sheets)/')) return SHEET_OPTIONS;
    return {
      headerShown: false,
      animation: SLIDE_UP_ROUTES.includes(route.name) ? 'slide_from_bottom' : 'default',
      contentStyle: { backgroundColor: colors.backgroundGradient[0] },
    };
  };
}
