/** Prompts by theme ID. A prompt's ID contains its index, so only append. */
export const DAILY_LIFE_PROMPTS = {
  work: {
    subject: 'work',
    questions: [
      'Which part of work came home with you this week?',
      'When did work give you energy, and when did it take it?',
      'What would you say at work if there were no consequences?',
      'How much of your worth feels tied to your job?',
      'What would a working day that suits you look like?',
      'What did you handle at work that deserves some credit?',
    ],
  },
  school: {
    subject: 'your studies',
    questions: [
      'What drew you to what you are studying?',
      'What do you take your grades to say about you?',
      'When did learning last feel good?',
      'Whose expectations sit beside you when you study?',
      'What happens in you as a deadline gets closer?',
      'What do you want from this time, apart from results?',
    ],
  },
  money: {
    subject: 'money',
    questions: [
      'Which feelings come up when you think about money?',
      'What did you learn about money as a child?',
      'What would having enough mean to you?',
      'Which money worry is about today, and which is about someday?',
      'What is hard to say out loud about money?',
      'What gave you something this week and cost nothing?',
    ],
  },
  life_changes: {
    subject: 'this change in your life',
    questions: [
      'What is ending for you, and what is beginning?',
      'What has stayed the same while so much has moved?',
      'What is it like not to know yet how this turns out?',
      'What carried you through the last big change?',
      'What are you looking forward to, even a little?',
      'What are you sorry to leave behind?',
    ],
  },
  health: {
    subject: 'your health',
    questions: [
      'What has your body been telling you this week?',
      'What would feeling well let you do?',
      'When did looking after your health feel easy, and what made it so?',
      'How has your health shaped the way you see yourself?',
      'What are your own reasons for caring about your health?',
      'What do you wish others understood about how you feel physically?',
    ],
  },
  sleep: {
    subject: 'sleep',
    questions: [
      'What is on your mind when the lights go out?',
      'What was different about the day before your best night this week?',
      'What does your last hour before bed usually feel like?',
      'How do you treat yourself after a bad night?',
      'What feels unfinished at the end of the day?',
      'When do you remember feeling properly rested, and what was life like then?',
    ],
  },
  addiction: {
    subject: 'the habit you talked about',
    questions: [
      'What was happening the last time you felt a craving or an urge?',
      'What does the habit give you, and what does it take?',
      'What are your own reasons for wanting things to be different?',
      'When did you get through a hard moment without it, and how?',
      'Who is on your side in this, and how do they show it?',
      'What would a morning look like a year from now if things went your way?',
    ],
  },
  habits: {
    subject: 'your habits',
    questions: [
      'What usually comes just before the thing you keep doing?',
      'Which need is an old habit meeting for you?',
      'When did you do something differently this week, and what made it possible?',
      'Which small routine are you glad to have?',
      'What do you tell yourself after slipping into an old pattern?',
      'Which of your habits belongs to an earlier time in your life?',
    ],
  },
  motivation: {
    subject: 'motivation',
    questions: [
      'What are you putting off, and which feeling comes with it?',
      'When did starting feel easy recently, and why?',
      'Which of your goals are really your own?',
      'What does being stuck spare you from?',
      'What would you do even if nobody ever knew about it?',
      'What did you get done this week that you have not counted?',
    ],
  },
  self_care: {
    subject: 'looking after yourself',
    questions: [
      'What restored you this week?',
      'What goes through your mind when you rest?',
      'What do you do for others that you rarely do for yourself?',
      'How can you tell that you are running low?',
      'What would you do with an hour that was only yours?',
      'When were you kind to yourself lately, and how did it feel?',
    ],
  },
  everyday: {
    subject: 'everyday life',
    questions: [
      'Which ordinary moment from this week would you like to keep?',
      'What has been taking up the most room in your mind?',
      'What surprised you about yourself this week?',
      'What would you like more of in your days, and what less?',
      'How are you, when you take a minute to answer properly?',
      'What has changed since your last session, however small?',
    ],
  },
};
