export const legal = {
  contact: 'Questions? Write to {{email}}',
  disclaimer: {
    short: 'What Afterword is',
    title: 'A journal, not treatment',
    message: 'Afterword helps you remember and reflect. It works alongside therapy.',
    sections: [
      {
        icon: 'book-outline',
        title: 'It doesn’t replace care',
        text: 'Afterword gives no diagnosis or medical advice, and does not replace therapy, treatment or emergency care.',
      },
      {
        icon: 'sparkles-outline',
        title: 'It can get things wrong',
        text: 'Transcripts, key moments and suggestions are made automatically. They can mishear words, miss what mattered, and can’t tell who was speaking.',
      },
      {
        icon: 'help-buoy-outline',
        title: 'Nobody is reading along',
        text: 'No one is alerted by what you write or record. If you’re in danger, use Crisis help or call your local emergency number.',
      },
    ],
  },
  privacy: {
    short: 'Privacy',
    title: 'What’s stored where',
    message:
      'Your journal is encrypted in transit and at rest. It is never sold, and there are no ads or trackers.',
    sections: [
      {
        icon: 'phone-portrait-outline',
        title: 'On this phone',
        text: 'Your recordings, drafts and a copy of your journal, encrypted with a key that stays on this phone. While you record, play or export, a working file is unencrypted inside the app, and is removed afterwards. Sleep data never leaves the phone.',
      },
      {
        icon: 'cloud-outline',
        title: 'In your account',
        text: 'Your email address, settings, plan, transcripts, key moments, topics, reflections, homework, moods and recaps. They are kept on Google Firebase, so that a new phone can restore them.',
      },
      {
        icon: 'mic-outline',
        title: 'Your audio',
        text: 'It goes to Afterword’s server a minute at a time, and is deleted there once transcribed, or after a day if it can’t be. No session is sent to a third-party AI service.',
      },
      {
        icon: 'eye-outline',
        title: 'Who can read it',
        text: 'No other user can, and your therapist has no access. Afterword’s server reads audio and text in order to process them, so this is not end-to-end encryption.',
      },
      {
        icon: 'people-outline',
        title: 'Others involved',
        text: 'Our email provider delivers sign-in codes. Apple or Google handle payment, and sign-in if you choose them. Dictation runs on your phone unless you agree to its online recognition.',
      },
      {
        icon: 'download-outline',
        title: 'It’s yours',
        text: 'On any plan, you can export everything or delete your account in Settings. An export is not encrypted. Deleting your account erases your journal from the server and this phone, and from your other phones when they next connect. Only a marker that the account was deleted remains, without your email or anything you wrote.',
      },
    ],
  },
  terms: {
    short: 'Terms',
    title: 'Terms of use',
    message: 'By using Afterword, you agree to these terms.',
    sections: [
      {
        icon: 'chatbubbles-outline',
        title: 'Record only with consent',
        text: 'Ask everyone in the room before each recording. You are responsible for following the recording laws where you and they are.',
      },
      {
        icon: 'book-outline',
        title: 'Not medical care',
        text: 'Afterword is a journal for adults. It is provided as it is, its automatic results can be wrong, and it does not replace therapy, treatment or emergency care.',
      },
      {
        icon: 'create-outline',
        title: 'Your words stay yours',
        text: 'You own what you record and write. You allow Afterword to store and process it only to provide the app to you.',
      },
      {
        icon: 'card-outline',
        title: 'Afterword Plus',
        text: 'Your first two hours of recording are free. Plus is billed by your app store and renews automatically until you cancel there, at least 24 hours before the period ends. The store handles refunds. Without Plus you keep everything you’ve made.',
      },
      {
        icon: 'log-out-outline',
        title: 'Leaving',
        text: 'You can delete your account at any time. That does not cancel a subscription, which you end in your store account.',
      },
    ],
  },
};
