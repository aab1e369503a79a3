import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext } from '../../hooks/useServices.js';
import { i18n } from '../../locales/i18n.js';
import { FONT_FILES } from '../../theme/fontFiles.js';
import { ThemeProvider } from '../../theme/ThemeProvider.js';
import { AppProviders } from './AppProviders.js';
import { ErrorScreen } from './ErrorScreen.js';

// Otherwise the splash screen gives way to an empty view while the journal opens.
SplashScreen.preventAutoHideAsync();

function useOpenedServices(getServices, logger) {
  const [result, setResult] = useState({});
  const [attemptCount, setAttemptCount] = useState(1);
  useEffect(() => {
    getServices().then(
      (services) => setResult({ services }),
      (error) => {
        logger.error(error);
        setResult({ error });
      },
    );
  }, [getServices, logger, attemptCount]);
  return { ...result, retry: () => setAttemptCount(attemptCount + 1) };
}

/**
 * The app. An entry passes its `adapters`, `getServices`, which resolves to the services built on
 * them, and `routes`, the module context of app/. `children` are drawn above the screens.
 */
export function AppRoot({ adapters, getServices, routes, children }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const { services, error, retry } = useOpenedServices(getServices, adapters.logger);
  const canDrawText = areFontsLoaded || fontError !== null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <I18nextProvider i18n={i18n}>
        <KeyboardProvider>
          {canDrawText && services && (
            <AppProviders services={services}>
              <ExpoRoot context={routes} />
              {children}
            </AppProviders>
          )}
          {canDrawText && error && (
            <SafeAreaProvider>
              <ThemeProvider>
                <ServicesContext value={adapters}>
                  <ErrorScreen retry={retry} />
                </ServicesContext>
              </ThemeProvider>
            </SafeAreaProvider>
          )}
        </KeyboardProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
