/** Prompts by theme ID. A prompt's ID contains its index, so only append. */
export const INNER_LIFE_PROMPTS = {
  anxiety: {
    subject: 'anxiety',
    questions: [
      'When did worry get loud this week, and what was happening just before?',
      'Where in your body does anxiety arrive first, and what is it like?',
      'What did you expect to go wrong recently, and what happened in the end?',
      'If your worry is trying to protect something, what might that be?',
      'What would you have done this week with a little less fear?',
      'When did you last feel settled, and what was around you?',
    ],
  },
  depression: {
    subject: 'your mood',
    questions: [
      'What did the heaviest part of this week feel like from the inside?',
      'Which moment this week was even slightly lighter than the rest?',
      'What took effort today that nobody else would have noticed?',
      'What do you miss enjoying, and what did it give you?',
      'How does your mood move between morning and night?',
      'What do you wish people understood about your low days?',
    ],
  },
  stress: {
    subject: 'stress',
    questions: [
      'What are you carrying right now that nobody sees?',
      'Which of this week’s demands came from others, and which from you?',
      'How can you tell when you are close to your limit?',
      'What would happen if one thing on your list stayed undone?',
      'When did the pressure ease this week, even briefly?',
      'What gets dropped first when life is too full, and how do you feel about that?',
    ],
  },
  anger: {
    subject: 'anger',
    questions: [
      'What was underneath the last time you felt angry?',
      'What does your anger want people to know?',
      'How was anger handled in the home you grew up in?',
      'What do you notice in the seconds before your temper rises?',
      'What felt unfair this week?',
      'How do you usually feel an hour after the anger has passed?',
    ],
  },
  grief: {
    subject: 'your loss',
    questions: [
      'Which memory has been close to you this week?',
      'What would you say if you had one more ordinary afternoon together?',
      'Where did grief catch you by surprise lately?',
      'What do you carry with you from the one you lost?',
      'How has missing them changed over time?',
      'What do you wish people would ask you about your loss?',
    ],
  },
  loneliness: {
    subject: 'loneliness',
    questions: [
      'When did you feel most alone this week, and what were you longing for?',
      'Who has made you feel known, and how did they do it?',
      'How is being alone different from being lonely for you?',
      'What goes through your mind just before you decide whether to reach out?',
      'Which small moment of contact stayed with you this week?',
      'What would belonging look like on an ordinary day?',
    ],
  },
  guilt: {
    subject: 'guilt',
    questions: [
      'What are you still holding against yourself?',
      'Which part of what happened was yours, and which part was not?',
      'Whose voice does your guilt sound like?',
      'What do you know now that you could not have known then?',
      'What does your guilt say about what you care about?',
      'What would forgiving yourself mean to you?',
    ],
  },
  self_esteem: {
    subject: 'how you see yourself',
    questions: [
      'How did you speak to yourself this week, and in what tone?',
      'When did you last feel like enough, just as you were?',
      'What would someone who loves you say that you overlook in yourself?',
      'Where did you first learn what makes a person worthy?',
      'What did you do this week that you quietly respect?',
      'What happens inside you when someone pays you a compliment?',
    ],
  },
  perfectionism: {
    subject: 'your standards',
    questions: [
      'What would good enough have looked like this week?',
      'What do you imagine would follow if someone saw you make a mistake?',
      'Who set the standard that you measure yourself against?',
      'What has getting it exactly right cost you lately?',
      'What do you enjoy even though you are not good at it?',
      'How do you decide that something is finished?',
    ],
  },
  body_image: {
    subject: 'how you feel about your body',
    questions: [
      'What did your body let you do or enjoy today?',
      'When did you feel most at home in your body this week?',
      'Where did your ideas about how a body should look come from?',
      'What would you have room for if you thought less about your appearance?',
      'Who do you feel at ease around, however you look, and why?',
      'If your body could write you a short note, what would it say?',
    ],
  },
  identity: {
    subject: 'who you are',
    questions: [
      'When did you feel most like yourself this week?',
      'Which part of you gets the least room in daily life?',
      'Which words for yourself fit, and which have you outgrown?',
      'Who sees you the way you want to be seen?',
      'What have you always known about yourself?',
      'What are you still finding out about who you are?',
    ],
  },
  spirituality: {
    subject: 'your beliefs',
    questions: [
      'When did you last feel part of something larger than yourself?',
      'Which of your beliefs did you inherit, and which did you choose?',
      'What question about faith or meaning are you living with?',
      'Where do you turn when nothing makes sense?',
      'Which ritual or place brings you peace, and how?',
      'How have your beliefs changed as you have?',
    ],
  },
  trauma: {
    subject: 'what you have been through',
    questions: [
      'What helped you feel safe this week, even for a moment?',
      'What brings you back to the present when the past feels close?',
      'Which of your strengths helped you get this far?',
      'What is different about your life now, compared with then?',
      'Who or what feels steady to you at the moment?',
      'What pace feels right for you in this work?',
    ],
  },
};
