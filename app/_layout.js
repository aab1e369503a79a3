import { Stack } from 'expo-router';
import { useStore } from 'zustand';
import { LockGate } from '../src/components/lock/LockGate.js';
import { DeletionNotice } from '../src/components/privacy/DeletionNotice.js';
import { FeedbackProvider } from '../src/components/shell/FeedbackProvider.js';
import { NavigationTheme } from '../src/components/shell/NavigationTheme.js';
import { useStackOptions } from '../src/components/shell/useStackOptions.js';
import { useProfile } from '../src/hooks/useProfile.js';
import { useServices } from '../src/hooks/useServices.js';
import { useSplashScreenDismissal } from '../src/hooks/useSplashScreenDismissal.js';

export { ErrorScreen as ErrorBoundary } from '../src/components/shell/ErrorScreen.js';

export default function RootLayout() {
  const { account, user } = useServices();
  const isSignInRequired = useStore(account.store, (state) => state.isSignInRequired);
  const isSignedIn = user !== undefined;
  // A profile that is missing from the cache is being fetched again, so it is not a new user.
  const needsOnboarding = useProfile()?.onboardedAt === null;
  useSplashScreenDismissal();
  return (
    <LockGate>
      <FeedbackProvider>
        <DeletionNotice />
        <NavigationTheme>
          <Stack screenOptions={useStackOptions()}>
            <Stack.Protected guard={isSignedIn && !needsOnboarding}>
              <Stack.Screen name="(journal)" />
            </Stack.Protected>
            <Stack.Protected guard={needsOnboarding}>
              <Stack.Screen name="onboarding" />
            </Stack.Protected>
            <Stack.Protected guard={!isSignedIn}>
              <Stack.Screen name="welcome" />
            </Stack.Protected>
            <Stack.Protected guard={!isSignedIn || isSignInRequired}>
              <Stack.Screen name="sign-in" />
            </Stack.Protected>
          </Stack>
        </NavigationTheme>
      </FeedbackProvider>
    </LockGate>
  );
}
