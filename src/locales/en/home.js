export const home = {
  settings: 'Settings',
  greeting: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  firstSession: {
    title: 'Record your first session',
    message: 'Afterword keeps the moments that mattered, so you can just be there.',
    action: 'Start recording',
  },
  nextAppointment: 'Next appointment',
  currentAppointment: 'Today’s appointment',
  readRecap: 'Read recap',
  addNote: 'Add notes',
  changeAppointment: 'Change appointment',
  noAppointment: {
    title: 'Nothing planned',
    message: 'Add one, and a recap will be ready the day before.',
    action: 'Add an appointment',
  },
  onBreak: {
    title: 'Taking a break',
    message: 'Your journal is here in the meantime.',
    action: 'See appointments',
  },
  privacy: 'Your journal is encrypted and never sold. Your therapist needs no account.',
};
