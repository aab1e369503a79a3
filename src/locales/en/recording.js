export const recording = {
  consent: {
    screenTitle: 'New session',
    title: 'Ask before you record',
    script:
      'You could say: “I’d like to record today so I can reflect on it later. Is that okay with you?”',
    privacy:
      'Audio goes to Afterword for transcription and is then deleted there. The transcript stays in your account.',
    video: 'Video session? Take the call on another device with its speaker on.',
    agreed: 'My therapist agreed',
    start: 'Start recording',
    skip: 'Not recording today',
    lowStorageTitle: 'Your phone is low on space',
    lowStorage: 'There’s room for about {{duration}} of recording.',
  },
  freeUpSpace: 'Free up space',
  failure: {
    permissionDenied: {
      title: 'Afterword can’t use the microphone',
      message: 'Allow the microphone in your phone’s settings, then try again.',
    },
    storageFull: {
      title: 'There’s no room to record',
      message: 'Free up some space on your phone, then try again.',
    },
    unavailable: {
      title: 'The microphone didn’t start',
      message: 'End any call or other recording on this phone, then try again.',
    },
  },
  status: { recording: 'Recording', paused: 'Paused', interrupted: 'Interrupted' },
  timerLabel: '{{duration}} recorded',
  saved: {
    online: 'Saved as you talk, and sent for transcription',
    offline: 'Saved on this phone. Will process when online',
    paused: 'The microphone is off. Everything so far is saved',
    interrupted: 'Everything so far is saved',
  },
  notice: {
    saveFailed: {
      title: 'Saving is delayed',
      message:
        'Your audio is still on this phone, which may be out of space. Free some up, then try again.',
    },
    interrupted: {
      title: 'Recording was interrupted',
      message:
        'A call or another app may have the microphone. If recording doesn’t continue by itself afterwards, tap Resume.',
    },
    storageFull: {
      title: 'Your phone is almost full',
      message:
        'Recording stopped so that nothing is lost. Free up space to resume, or tap Stop to finish.',
    },
    recovered: {
      title: 'Your recording is safe',
      message: 'Afterword closed during this session. Resume to continue, or tap Stop to finish.',
    },
    silent: {
      title: 'We can’t hear anything',
      message: 'Check that the microphone isn’t covered, muted or in use by a call.',
    },
    nearLimit: {
      title: 'Less than 10 minutes left',
      message: 'A session stops and saves by itself at 3 hours.',
    },
    foregroundOnly: {
      title: 'Keep Afterword open',
      message: 'With notifications off, recording pauses when you lock your phone or switch apps.',
    },
    gap: {
      title: 'Recording again after an interruption',
      message: 'What was said during it is missing. The rest is saved.',
    },
  },
  limitNotification: {
    title: 'Your recording is nearing 3 hours',
    message: 'It stops and saves by itself in 10 minutes.',
  },
  controls: { mark: 'Mark moment', stop: 'Stop', pause: 'Pause', resume: 'Resume' },
  markCount_one: '1 moment marked, at {{offset}}',
  markCount_other: '{{count}} moments marked, the last at {{offset}}',
  stopDialog: {
    title: 'Finish this session?',
    message: 'Afterword will save the recording and find its key moments.',
    confirm: 'Stop and save',
    keepRecording: 'Keep recording',
    notYet: 'Not yet',
  },
  bar: {
    label: '{{status}}. Back to your session',
    silent: 'No sound',
    nearLimit: 'Ending soon',
  },
  recovered: {
    title: 'Your recording is safe',
    message: 'Afterword closed during your session. {{duration}} of audio was saved.',
    finish: 'Finish session',
    continue: 'Continue recording',
  },
  ended: {
    recovered: 'We recovered your session',
    limit: 'Recording stopped at 3 hours',
    notification: 'Recording stopped from the notification',
    message: '{{duration}} of audio is saved.',
    open: 'Open session',
    dismiss: 'Dismiss',
  },
};
