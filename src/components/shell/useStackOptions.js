import { useTheme } from '../../theme/ThemeProvider.js';

const SLIDE_UP_ROUTES = ['record', 'paywall', 'crisis'];

// A contained modal stays inside the app's own view, so toasts and the lock are drawn above it.
const SHEET_OPTIONS = {
  headerShown: false,
  presentation: 'containedTransparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};

function isSheet(route) {
  return route.name.startsWith('(sheets)/');
}

/** A nudge or a link can open a screen while a sheet is open. */
function isAboveSheet(route, routes) {
  const sheetIndex = routes.findIndex(isSheet);
  return sheetIndex !== -1 && sheetIndex < routes.findIndex(({ key }) => key === route.key);
}

/** Returns the `screenOptions` of a stack. Routes in a `(sheets)` group render a Sheet. */
export function useStackOptions() {
  const { colors } = useTheme();
  return ({ route, navigation }) => {
    if (isSheet(route)) return SHEET_OPTIONS;
    return {
      headerShown: false,
      // By default iOS presents a screen above a sheet as a system modal, which would cover the lock.
      presentation: isAboveSheet(route, navigation.getState().routes) ? 'containedModal' : 'card',
      animation: SLIDE_UP_ROUTES.includes(route.name) ? 'slide_from_bottom' : 'default',
      contentStyle: { backgroundColor: colors.backgroundGradient[0] },
    };
  };
}
