export const nudges = {
  title: 'Nudges',
  off: 'Off',
  blocked: 'Not allowed',
  intro: {
    title: 'Carry it into your week',
    message: 'A gentle reminder of your homework or a recent topic, at most twice a day.',
  },
  times: {
    first: 'Time',
    second: 'Second time',
    twiceDaily: 'Twice a day',
    same: 'Both times are the same, so you’ll get one nudge.',
  },
  style: {
    title: 'On your lock screen',
    discreet: 'Discreet',
    discreetHint: 'Says nothing about you or therapy',
    detailed: 'Detailed',
    detailedHint: 'Shows the homework or topic',
    faceLock: 'Face lock is on, so nudges stay discreet.',
  },
  preview: {
    label: 'Preview: {{title}}. {{body}}',
    homework: 'Take a ten-minute walk after lunch',
  },
  schedule: {
    next: 'Next nudge: {{date}} at {{time}}.\nThey stay silent while you record.',
    waiting: 'Nudges begin with your next homework or topic.',
  },
  permission: {
    title: 'Nudges can’t reach you',
    denied: 'Notifications are off for Afterword. You can allow them in your phone’s settings.',
    undetermined: 'This phone hasn’t allowed notifications from Afterword yet.',
    allow: 'Allow notifications',
  },
  text: {
    discreetTitle: 'Afterword',
    discreetBody: 'A moment for you, whenever you’re ready.',
    homeworkTitle: 'Something to try',
    promptTitle: 'A question for today',
    topicTitle: '{{name}} came up recently',
    topicBody: 'How has that been for you since?',
  },
};
