export const recovery = {
  restore: {
    title: 'Bringing back your journal',
    progress: 'Restore progress',
    starting: 'Looking up your account…',
    count_one: '{{count, number}} item so far. There’s no need to wait.',
    count_other: '{{count, number}} items so far. There’s no need to wait.',
    offline: 'Your journal is safe in your account. This carries on when you’re back online.',
    failed: 'We couldn’t reach your account just now. Your journal is safe there.',
    retry: 'Try again',
    notice: 'Still bringing back your journal, so some of it may be missing here.',
  },
  loss: {
    keyTitle: 'This phone’s copy couldn’t be opened',
    keyMessage:
      'Its key never leaves the phone that made it, so this can happen after restoring a backup.',
    title: 'Part of this phone’s copy was damaged',
    message: 'The copy in your account wasn’t affected.',
    recovered: 'Back from your account',
    pending: 'Coming back from your account',
    everything: 'Everything that had synced',
    counts: {
      sessions_one: '{{count, number}} session',
      sessions_other: '{{count, number}} sessions',
      reflections_one: '{{count, number}} reflection',
      reflections_other: '{{count, number}} reflections',
      moodEntries_one: '{{count, number}} check-in',
      moodEntries_other: '{{count, number}} check-ins',
    },
    lost: 'Couldn’t be recovered',
    nothingLost: 'Nothing was lost.',
    all: {
      unsentChanges: 'Any changes that hadn’t synced',
      audio: 'Session audio, and any recording that hadn’t uploaded',
      drafts: 'Any unsaved drafts',
    },
    some: {
      unsentChanges: 'Some changes that hadn’t synced. Check what you wrote last.',
      audio: 'The audio of some sessions, and any of it that hadn’t uploaded',
      drafts: 'An unsaved draft',
    },
    settings: 'This phone’s settings. Face lock is on, to be safe.',
    appearance: 'Your appearance and crisis-line choices',
    dismiss: 'Got it',
  },
  signedOut: {
    title: 'Sign in to get your journal back',
    message:
      'This phone’s sign-in couldn’t be read. Everything that had synced is in your account.',
  },
};
