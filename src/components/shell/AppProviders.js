import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { NowProvider } from '../../hooks/useNow.js';
import { ServicesProvider } from '../../hooks/useServices.js';
import { ThemeProvider, useTheme } from '../../theme/ThemeProvider.js';

function ThemedStatusBar() {
  return <StatusBar style={useTheme().isDark ? 'light' : 'dark'} />;
}

/** Provides the services, the user's theme and the current time. */
export function AppProviders({ services, children }) {
  const { appearance, textScale } = useStore(services.preferences.store);
  useEffect(() => {
    services.colorScheme.setAppearance(appearance);
  }, [services, appearance]);
  return (
    <ServicesProvider services={services}>
      <ThemeProvider appearance={appearance} textScale={textScale}>
        <ThemedStatusBar />
        <NowProvider>{children}</NowProvider>
      </ThemeProvider>
    </ServicesProvider>
  );
}
