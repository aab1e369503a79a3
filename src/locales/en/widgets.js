export const widgets = {
  checkIn: { title: 'How are you right now?', face: 'Check in: {{face}}' },
  showingUp: {
    title: 'Showing up',
    subtitle: 'This week',
    reflections_one: 'reflection',
    reflections_other: 'reflections',
    homework: 'homework done',
    empty: 'A fresh week. Start whenever you like.',
    summary: 'This week: {{rows}}',
  },
  record: { title: 'Record', subtitle: 'Start a session', label: 'Record a session' },
};
