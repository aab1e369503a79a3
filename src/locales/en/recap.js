export const recap = {
  title: 'Your recap',
  heading: { today: 'Before today', tomorrow: 'Before tomorrow', later: 'For next time' },
  noAppointment: {
    title: 'No appointment planned',
    message: 'A recap gets you ready for your next appointment.',
    action: 'See appointments',
  },
  soFar: 'Your recap so far',
  lastTime: 'Last time',
  nothingNew: {
    title: 'Nothing new since last session',
    message: 'Quiet weeks count too. Anything you want to say can go in your notes.',
  },
  offline: {
    title: 'Will process when online',
    message: 'Your summary needs a connection. Everything below is up to date.',
  },
  failed: {
    title: 'Can’t update your recap right now',
    message: 'Your notes are safe, and Afterword will keep trying.',
  },
  unreadySession: 'Your last session isn’t ready yet. It will be added here when it is.',
  source: {
    keyMoments: 'From your session on {{date}}',
    reflections: 'From your note on {{date}}',
    sessions: 'Your session on {{date}}',
  },
  quote: '“{{text}}”',
  homework: {
    title: 'Homework',
    progress: '{{doneCount}} of {{totalCount}}',
    done: 'done',
    none: 'None this time',
  },
  mood: {
    title: 'Mood',
    none: 'No check-ins since last time',
    rising: 'Lifting lately',
    falling: 'Harder lately',
    steady: 'Fairly steady',
    varied: 'Ups and downs',
    mostly: 'Mostly {{face}}',
    mixed: 'A mix of days',
  },
  bringUp: {
    title: 'To bring up',
    marked: {
      reflections: 'Your words from {{date}}',
      keyMoments: 'A moment from {{date}}',
    },
  },
  notes: {
    title: 'Your notes',
    placeholder: 'Anything you want to say?',
    saved: 'Saved as you type',
    saveFailed: 'Your notes couldn’t be saved. They’re still here, and your next edit tries again.',
    previous: 'Your notes from last time',
    keep: 'Keep for this appointment',
  },
};
