import { Stack } from 'expo-router';
import { RecordingBar } from '../../src/components/recording/RecordingBar.js';
import { useStackOptions } from '../../src/components/shell/useStackOptions.js';
import { useNudgeNavigation } from '../../src/hooks/nudges/useNudgeNavigation.js';
import { useSignInRedirect } from '../../src/hooks/signIn/useSignInRedirect.js';
import { ScreenNoticeContext } from '../../src/hooks/useScreenNotice.js';
import { useServices } from '../../src/hooks/useServices.js';

/** A deep link opens above the tabs, so Back leads to Home. */
export const unstable_settings = { anchor: '(tabs)' };

const RECORDING_BAR = <RecordingBar />;

function JournalStack() {
  useSignInRedirect();
  useNudgeNavigation();
  return (
    <ScreenNoticeContext value={RECORDING_BAR}>
      <Stack screenOptions={useStackOptions()} />
    </ScreenNoticeContext>
  );
}

export default function JournalLayout() {
  const { user } = useServices();
  // The route outlives a sign-out by one render, in which the user's services are already gone.
  return user ? <JournalStack /> : null;
}
