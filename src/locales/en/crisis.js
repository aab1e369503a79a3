export const crisis = {
  title: 'You don’t have to be alone with this',
  subtitle: 'Someone is there to listen, any time.',
  lineNames: {
    US: '988 Suicide & Crisis Lifeline',
    CA: '9-8-8 Suicide Crisis Helpline',
    GB: 'Samaritans',
    IE: 'Samaritans',
    AU: 'Lifeline',
    NZ: '1737, Need to talk?',
  },
  lineDetails: 'Confidential support, 24 hours a day',
  call: 'Call {{number}}',
  text: 'Text {{number}}',
  danger: 'In immediate danger?',
  callEmergency: 'Call emergency services on {{number}}',
  elsewhere: {
    title: 'Reach someone near you',
    message:
      'If you’re in danger, call your local emergency number or go to the nearest hospital. Your therapist, a doctor or someone you trust can help you find a crisis line.',
  },
  cannotOpen: {
    tel: 'This device can’t make calls. From any phone, call {{number}}.',
    sms: 'This device can’t send texts. From any phone, text {{number}}.',
  },
  countries: {
    US: 'United States',
    CA: 'Canada',
    GB: 'United Kingdom',
    IE: 'Ireland',
    AU: 'Australia',
    NZ: 'New Zealand',
    other: 'Somewhere else',
  },
  change: 'Change',
  chooseCountry: 'Where are you?',
  disclaimer: 'Afterword is a journal. It does not replace therapy, treatment or emergency care.',
  card: {
    title: 'That sounds like a lot to carry',
    message: 'If you’re thinking about hurting yourself, someone can talk with you right now.',
    action: 'Get support',
    dismiss: 'Not now',
  },
};
