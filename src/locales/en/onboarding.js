export const onboarding = {
  progress: 'Step {{step}} of {{stepCount}}',
  schedule: {
    title: 'When do you meet?',
    message: 'Your recap is ready the day before. You can change this any time.',
    therapistLabel: 'What do you call your therapist?',
    therapistPlaceholder: 'Dr. K',
    therapistHint: 'Any name works. They need no account.',
    weekday: 'Usual day',
    time: 'Usual time',
    skip: 'I don’t have a regular time',
  },
  nudges: {
    title: 'Carry it into your week',
    message: 'A gentle nudge about homework or a recent theme, twice a day at most.',
  },
  timeZone: {
    title: 'Time zone',
    search: 'Search by city or country',
    phone: 'This phone’s time zone',
    current: 'Your current choice',
    emptyTitle: 'No match',
    emptyMessage: 'Try your country, or the largest city near you.',
  },
};
