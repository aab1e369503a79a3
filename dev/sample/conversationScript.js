/** An invented session, one array a minute. Each line is `[speaker, text]`. */
export const CONVERSATION_SCRIPT = [
  [
    ['therapist', 'Come on in. Did you get caught in the rain?'],
    ['client', 'Only a little. The bus was late, so I walked the last two stops.'],
    ['therapist', 'Well, take a moment to dry off. How has the week been?'],
    [
      'client',
      'Busy. My manager asked me to take over another project at work, and I said yes before she had finished the sentence.',
    ],
    ['therapist', 'Before she had finished the sentence.'],
    [
      'client',
      'I know. I already have two deadlines this month. I stayed at the office until nine on three nights.',
    ],
    ['therapist', 'What was it like, walking back to your desk after you agreed?'],
    [
      'client',
      'I felt this tight knot in my chest, and I was angry with myself for the rest of the afternoon.',
    ],
    ['therapist', 'And when you got home?'],
    ['client', 'I could not sleep. I lay awake going through the list again and again.'],
  ],
  [
    [
      'therapist',
      'Can we slow that moment down? She asks, and there is half a second before you answer. What happens in it?',
    ],
    [
      'client',
      'I picture her face if I say no. She looks disappointed, and then she stops asking me for things.',
    ],
    ['therapist', 'And if she stopped asking you for things, what would that mean?'],
    ['client', 'That she does not need me, I suppose. That anyone could do my job.'],
    ['therapist', 'Stay with that for a second. There is no rush.'],
    [
      'client',
      "I just realized that I say yes because I'm scared of who I am when I'm not useful.",
    ],
    ['therapist', 'That sounds like an important thing to have said out loud.'],
    [
      'client',
      'I have never put it that way before. It makes me feel sad, honestly, and a bit ashamed.',
    ],
    ['therapist', 'Does the feeling seem familiar?'],
  ],
  [
    [
      'client',
      'Very. Growing up, I was the easy one. I got noticed when I helped, so I kept helping.',
    ],
    ['therapist', 'So saying yes was a good solution once. It kept you close to people.'],
    [
      'client',
      'It did. But now I have no boundaries at all, and I end up resenting people who only asked a question.',
    ],
    [
      'therapist',
      'If a friend had worked three late nights and wanted an evening off, what would you tell them?',
    ],
    ['client', 'I would tell them to go home. I would not think any less of them.'],
    ['therapist', 'Would they have to finish everything first?'],
    ['client', 'No. Of course not.'],
    ['client', "Maybe another way to look at it is that rest isn't something I have to earn."],
    ['therapist', 'How does it feel to hear yourself say that?'],
    ['client', 'Strange. But my shoulders just dropped.'],
  ],
  [
    [
      'therapist',
      'I saw that. Was there any moment this week when you did set a boundary, even a small one?',
    ],
    [
      'client',
      'Actually, yes. A colleague wanted help on Sunday, and I said it could wait until Monday.',
    ],
    ['therapist', 'And what happened?'],
    [
      'client',
      'Nothing. He said that was fine. I noticed that the guilt only lasted ten minutes, and then I felt proud of myself.',
    ],
    ['therapist', 'So the guilt came, and it also left. Shall we build on that?'],
    ['client', 'Okay. As long as it is something small.'],
    ['therapist', 'For homework, I want you to leave work by six on two days this week.'],
    ['client', 'Two days. Yes, I can do that.'],
    ['therapist', 'And this week, try to write down what you feel each time you want to say no.'],
    ['client', 'All right. I will keep a note on my phone.'],
  ],
  [
    ['therapist', 'What might get in the way?'],
    [
      'client',
      'Someone will ask for something at ten to six, and I will feel anxious and sit back down.',
    ],
    ['therapist', 'What could you say to them instead?'],
    ['client', 'Let me check my week and get back to you tomorrow. That does not even sound rude.'],
    ['therapist', 'It does not. We have a minute left. What are you taking with you today?'],
    [
      'client',
      'I think I am learning that I can disappoint someone and still be worth having around.',
    ],
    ['therapist', 'That is a good place to stop. Does the same time next week still work?'],
    ['client', 'It does. I may be five minutes late if the buses are like today.'],
    ['therapist', 'That is no problem. Do not forget your umbrella.'],
    ['client', 'Thank you. See you next week.'],
  ],
];
