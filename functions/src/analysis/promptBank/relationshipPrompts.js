/** Prompts by theme ID. A prompt's ID contains its index, so only append. */
export const RELATIONSHIP_PROMPTS = {
  relationship: {
    subject: 'your love life',
    questions: [
      'When did you last feel understood by someone you love?',
      'What do you need in a relationship that is hard to ask for?',
      'Which moment between you keeps repeating, and what is your part in it?',
      'How do you show love, and how do you like to receive it?',
      'What does trust look like to you in small, daily things?',
      'Who are you in a relationship when it is going well?',
    ],
  },
  intimacy: {
    subject: 'closeness',
    questions: [
      'What helps you feel close to someone?',
      'What happens in you when someone gets very near?',
      'What would you like to be able to say about what you want?',
      'When have you felt both safe and fully seen?',
      'What did you learn about affection when you were young?',
      'What kind of closeness are you missing at the moment?',
    ],
  },
  breakup: {
    subject: 'the end of a relationship',
    questions: [
      'What do you miss, and what do you not miss?',
      'What did that relationship teach you about what you need?',
      'Which part of yourself are you getting back?',
      'What is still unsaid between you?',
      'Which time of day is hardest now, and what gets you through it?',
      'What would you like to take with you into whatever comes next?',
    ],
  },
  family: {
    subject: 'your family',
    questions: [
      'Which role do you slip into around your family?',
      'What did you need growing up, and how does that show today?',
      'Which family rule was never spoken but always followed?',
      'How do you feel in the hour after talking with family?',
      'What from your family do you want to keep, and what ends with you?',
      'What do you wish one person in your family knew about you?',
    ],
  },
  parenting: {
    subject: 'being a parent',
    questions: [
      'Which moment with your child do you want to remember from this week?',
      'When did parenting ask more than you had, and what did you need?',
      'What do you hope your child learns from watching you?',
      'Where do you hear your own parents in your voice?',
      'What are you doing well as a parent that goes unnoticed?',
      'Who are you, apart from being a parent?',
    ],
  },
  friendship: {
    subject: 'your friendships',
    questions: [
      'Who leaves you feeling more like yourself, and how?',
      'What do you give in friendships, and what do you get back?',
      'Which friend has been on your mind, and why?',
      'What do you tend to hold back, even with friends?',
      'How has what you want from a friend changed?',
      'When did you last feel welcome somewhere?',
    ],
  },
  boundaries: {
    subject: 'your boundaries',
    questions: [
      'Where did you say yes this week when you meant no?',
      'What do you fear would happen if you disappointed someone?',
      'How does your body tell you that a line has been crossed?',
      'What would a no make room for?',
      'Who respects your limits, and what is that like?',
      'Which of the things you feel responsible for are really yours?',
    ],
  },
  conflict: {
    subject: 'conflict',
    questions: [
      'What was your last disagreement really about?',
      'What did you most want the other person to hear?',
      'What do you tend to do when voices rise, and where did you learn it?',
      'How might the other person tell the same story?',
      'What does making up look like to you?',
      'Which conversation are you putting off, and what makes it hard?',
    ],
  },
};
