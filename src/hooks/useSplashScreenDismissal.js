import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

/** Hides the splash screen once the calling component, the first one to be visible, has mounted. */
export function useSplashScreenDismissal() {
  useEffect(() => {
    SplashScreen.hide();
  }, []);
}
