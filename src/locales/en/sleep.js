export const sleep = {
  title: 'Sleep',
  providers: { appleHealth: 'Apple Health', healthConnect: 'Health Connect' },
  switchSubtitle: 'Read from {{provider}}. Never leaves this phone.',
  problems: {
    denied: {
      title: 'Sleep access is off',
      message:
        'To see your nights beside your mood, allow Afterword to read Sleep in Health Connect.',
    },
    unreadable: {
      title: 'No sleep could be read',
      message:
        'Either access is off, or Apple Health has no sleep yet. In Settings, check Privacy & Security, then Health, then Afterword.',
    },
    unavailable: {
      title: '{{provider}} isn’t available',
      message: 'Sleep needs an up-to-date {{provider}} on this phone.',
    },
  },
  card: {
    subtitle: 'Last 7 nights',
    average: '{{duration}} on average, last 7 nights',
    hours: '{{hours, number}} h',
    noSleep: 'No sleep recorded',
    empty: '{{provider}} has no sleep for these nights.',
    failed: 'Couldn’t read {{provider}} just now. Your journal isn’t affected.',
    findings: {
      higher: 'In the last four weeks, your days tended to feel better after longer nights.',
      lower: 'In the last four weeks, your days tended to feel harder after longer nights.',
    },
  },
};
