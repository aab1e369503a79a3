import { Stack } from 'expo-router';
import { RecordingBar } from '../../src/components/recording/RecordingBar.js';
import { useStackOptions } from '../../src/components/shell/useStackOptions.js';
import { useSignInRedirect } from '../../src/hooks/signIn/useSignInRedirect.js';
import { ScreenNoticeContext } from '../../src/hooks/useScreenNotice.js';
import { useServices } from '../../src/hooks/useServices.js';

/** A deep link opens above the tabs, so Back leads to Home. */
export const unstable_settings = { anchor: '(tabs)' };

function JournalStack() {
  useSignInRedirect();
  return <Stack screenOptions={useStackOptions()} />;
}
const RECORDING_BAR = <RecordingBar />;

export default function JournalLayout() {
  const { user } = useServices();
  // The route outlives a sign-out by one render, in which the user's services are already gone.
  return user ? <JournalStack /> : null;
  if (!user) return null;
  return (
    <ScreenNoticeContext value={RECORDING_BAR}>
      <Stack screenOptions={screenOptions} />
    </ScreenNoticeContext>
  );
}
