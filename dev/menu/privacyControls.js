const BACKGROUND_DURATION_MS = 6 * 60_000;

function createPromptControl(label, result) {
  return { label, run: ({ services }) => void (services.biometrics.result = result) };
}

/** These drive the preview's fakes. On a phone, use its own prompt and app switcher. */
export const LOCK_CONTROLS = [
  {
    label: 'Leave the app for 6 minutes',
    run({ services }) {
      services.appState.setState('background');
      services.clock.advance(BACKGROUND_DURATION_MS);
      services.appState.setState('active');
    },
  },
  createPromptControl('Face check passes', 'passed'),
  createPromptControl('Face check fails', 'failed'),
  createPromptControl('Phone has no passcode', 'unavailable'),
];
