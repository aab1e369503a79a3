/** Original sample text for the test login. Sessions and reflections cycle through these lists. */

export const SAMPLE_SESSIONS = [
  {
    themeIds: ['boundaries', 'work', 'self_esteem'],
    moments: [
      ['I think I say yes because I’m scared of who I am when I’m not useful.', 'A realization'],
      ['Resting isn’t something I have to earn.', 'A new way to see it'],
      ['I want to leave at six and not apologize for it.', 'A commitment'],
    ],
    homework: 'Leave work by six, twice this week',
    prompt: 'Where did you say yes this week when you meant no?',
  },
  {
    themeIds: ['family', 'grief'],
    moments: [
      ['I still reach for the phone on Sundays, and then I remember.', 'A strong feeling'],
      ['Missing her and being angry with her can both be true.', 'A new way to see it'],
      ['I told my brother I didn’t want to do the holidays alone.', 'A step forward'],
    ],
    homework: 'Write the unsent letter',
    prompt: 'What would you like to have said, if there had been more time?',
  },
  {
    themeIds: ['anxiety', 'sleep', 'work'],
    moments: [
      ['The worry feels like preparing, but I never end up more prepared.', 'A realization'],
      ['I noticed my shoulders before I noticed the thought.', 'A step forward'],
      ['I’m going to leave the phone in the kitchen overnight.', 'A commitment'],
    ],
    homework: 'Ten minutes outside before opening email',
    prompt: 'What does your body do in the minute before the worry arrives?',
  },
  {
    themeIds: ['boundaries', 'family'],
    moments: [
      ['I said no, and nothing terrible happened.', 'A step forward'],
      ['Their disappointment isn’t proof that I did something wrong.', 'A new way to see it'],
      ['I felt guilty all evening, and I didn’t take it back.', 'A strong feeling'],
    ],
    homework: 'Say “let me check” before agreeing to anything',
    prompt: 'Which no from this week are you glad about?',
  },
];

export const SAMPLE_TRANSCRIPT_LINES = [
  'So where would you like to start today?',
  'It has been a full week, and I kept putting this off.',
  'What was that like for you, in the moment?',
  'Mostly I wanted to get through it without anyone noticing.',
  'Let’s slow down there for a second.',
  'I hadn’t thought about it like that before.',
  'What do you notice now, as you say it out loud?',
];

export const SAMPLE_REFLECTIONS = [
  [
    'work',
    'On Tuesday I took on the report even though I already had too much. I noticed my shoulders go tight before I answered. Next time I want to say that I’ll check and come back to it.',
  ],
  [
    'boundaries',
    'I said no to the weekend plans and spent the morning reading. The guilt showed up, stayed for an hour and left.',
  ],
  [
    'sleep',
    'Woke at three again, but this time I got up and made tea instead of arguing with the ceiling.',
  ],
  [
    'family',
    'Dinner with my family was easier than I expected. I left when I was tired, not when I was empty.',
  ],
  [
    'work',
    'I closed the laptop at six. Nobody at work noticed, which was a relief and a little bit of an insult.',
  ],
  [
    'anxiety',
    'The meeting I dreaded for four days lasted eleven minutes. Writing that down so I remember it.',
  ],
];

export const SAMPLE_MOOD_NOTES = [
  'Long walk by the river',
  'Slept badly, slow morning',
  'Left work on time',
  'Quiet evening, and that was enough',
];
