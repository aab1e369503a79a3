import { Stack } from 'expo-router';
import { useStackOptions } from '../../src/components/shell/useStackOptions.js';
import { useServices } from '../../src/hooks/useServices.js';

/** A deep link opens above the tabs, so Back leads to Home. */
export const unstable_settings = { anchor: '(tabs)' };

export default function JournalLayout() {
  const { user } = useServices();
  const screenOptions = useStackOptions();
  // The route outlives a sign-out by one render, in which the user's services are already gone.
  if (!user) return null;
  return <Stack screenOptions={screenOptions} />;
}
