export const lock = {
  title: 'Afterword is locked',
  message: 'Use your face, fingerprint or passcode to open your journal.',
  unlock: 'Unlock',
  recording: 'Still recording',
  failed: 'Still locked. Try again, or use your passcode when your phone offers it.',
  unavailable: 'This phone no longer has a passcode, so Afterword can’t check that it’s you.',
  turnOff: 'Turn off face lock and open',
  prompts: {
    unlock: 'Unlock Afterword',
    enable: 'Turn on face lock',
    disable: 'Turn off face lock',
    changeTimeout: 'Change when Afterword locks',
  },
  switch: 'Face lock',
  switchSubtitle: 'Face, fingerprint or passcode',
  needsPasscode: 'Set a passcode in your phone’s settings first, then turn on face lock.',
  unchanged: 'Face lock wasn’t changed, because your phone couldn’t confirm it’s you.',
  lockNow: 'Lock now',
  cover: {
    switch: 'Hide in app switcher',
    subtitle: 'Covers your journal in recent apps',
    screenshotsSubtitle: 'Also blocks screenshots',
  },
  timeout: {
    title: 'Lock after leaving',
    message: 'Afterword also locks each time it starts, and can lock sooner if your phone sleeps.',
    immediately: 'Immediately',
    minutes: 'After {{count}} minutes',
    shortMinutes: '{{count}} min',
  },
  offer: {
    title: 'Keep it just for you',
    message:
      'Face lock hides your journal from anyone else who picks up your phone. Crisis help stays open.',
    note: 'You can change this any time in Settings.',
    finish: 'Open my journal',
  },
};
