/** Cues for tasks between sessions. Pattern syntax: functions/domain/phraseMatcher.js. */

/** Verbs that can open a task, each as its base form and its -ing form. */
export const TASK_VERBS = `add/adding ask/asking attend/attending avoid/avoiding book/booking
  breathe/breathing bring/bringing call/calling catch/catching check/checking choose/choosing
  complete/completing contact/contacting cook/cooking count/counting cut/cutting do/doing
  draft/drafting drink/drinking eat/eating email/emailing exercise/exercising fill/filling
  find/finding finish/finishing get/getting give/giving go/going have/having invite/inviting
  join/joining jot/jotting journal/journaling keep/keeping leave/leaving let/letting limit/limiting
  list/listing listen/listening log/logging look/looking make/making meditate/meditating meet/meeting
  message/messaging name/naming note/noting notice/noticing pause/pausing pay/paying phone/phoning
  pick/picking plan/planning practice/practicing practise/practising put/putting rate/rating
  reach/reaching read/reading record/recording reflect/reflecting repeat/repeating ring/ringing
  run/running say/saying schedule/scheduling send/sending set/setting share/sharing sign/signing
  sit/sitting skip/skipping speak/speaking spend/spending start/starting stay/staying stop/stopping
  switch/switching take/taking talk/talking tell/telling text/texting think/thinking track/tracking
  try/trying turn/turning use/using visit/visiting wait/waiting walk/walking watch/watching
  write/writing`;

/** Words that introduce a task that one person gives to the other. */
export const ASSIGNMENT_PATTERNS = `
  i/id/would want/like/love/encourage/invite for? you to, im/am going/gonna to? ask you to,
  can/could/would/will you, would/are you be? willing/open/able to, do you think you could/can,
  how would you feel about, how/what about you?, why dont/not you?, see if/whether you can,
  lets have you, i suggest/recommend that? you?,
  homework/task/assignment/experiment _? _? _? _? is/be to?, you could/might, maybe _? _? you can,
  week you can, you agreed to, agreed that? youll, lets try/practice/practise,
  id/i like/want you to do/try is to?, please`;

/** Words that introduce a task that the speaker takes on. */
export const COMMITMENT_PATTERNS = `
  ill, i will, i can/could, i plan/promise/commit/agree to, my plan/goal is to`;

/** Words that introduce either a task or an ordinary plan. */
export const INTENTION_PATTERNS = 'im/am going/gonna to?, i want to, i wanna';

/** Phrases that a bare imperative can follow: "This week, write it down". */
export const IMPERATIVE_LEAD_IN_PATTERNS = `
  this/next/coming week/weekend, homework, experiment, next time/session,
  each/every day/morning/night/evening, between now and then, between now and our/the? next _,
  before/until we _? meet/talk/speak again?, tomorrow, tonight, before bed`;

/** Signs that a plan is asked for or welcomed. */
export const AGREEMENT_PATTERNS = `
  good/great/solid plan/idea/start/step/goal, sounds good/great/doable, deal, willing, commit,
  try, when will/could you, what could/can/will/would you, one/small/first/next thing/step,
  let me know how, i can do that, ill do that`;

/** A task that is called homework needs no other evidence. */
export const HOMEWORK_PATTERNS = `
  for/as/your/some homework, the/my homework is, homework for/this,
  your/an assignment/task/experiment, try a/an _? experiment, between now and,
  between our? sessions, before/until/by our/the/your? next session/time/appointment/week,
  before/until we _? meet/talk/speak, before/until i see you, one thing to try,
  to try/practice/practise at home`;

/** Times that put an action after the session. */
export const FUTURE_TIME_PATTERNS = `
  this/next/coming week/weekend/month/evening,
  over/during/for the _? _? _? week/weeks/weekend/days, tomorrow, tonight,
  each/every day/morning/night/evening/time, daily, once/twice/times a/this day/week,
  monday/tuesday/wednesday/thursday/friday/saturday/sunday, before bed,
  next time you/i/it/he/she/that, by the end of,
  by january/february/march/april/may/june/july/august/september/october/november/december,
  in/within the? next? _ days/weeks, by the _ of`;

/** Activities that are homework even with no time attached, when they are assigned. */
export const EXERCISE_PATTERNS = `
  thought record/log/diary, keep/keeping/start a _? _? journal/diary/log/record/list, worksheet,
  keep/keeping track, write/writing/jot/jotting _? down, write/writing a letter/list,
  make/making a list, breathing exercise*`;

/** Signs that an action is in the session, administrative, past or hypothetical. */
export const EXCLUSION_PATTERNS = `
  right now/here, for a moment/second, close your eyes, tell/give/show/walk/call/text/email me,
  have/get _? _? beer/beers/drinks/drunk/cigarette*,
  move/book/schedule/cancel our/another/the/your next? session, another appointment,
  say/talk more, a bit/little more about,
  see/send/email/text/call/give/bill/charge/meet/get/tell you, talk/speak/check in? with/to you,
  have/take a seat, on a scale, last week/time/session/night i/you/we, used to,
  i/you/he/she/we said/told/asked/thought _? _? ill/id/im/to/could/would/can, supposed to, i wish,
  i doubt, i dont think/know, not sure, no homework, do/did/doing my/your/his/her/their homework,
  forgot, talk/think about that/this/it, appointment with me, our next? appointment, reschedul*,
  invoice, copay, insurance, payment, front desk, same time`;

export const REFUSAL_PATTERNS = `
  id rather not, i dont think i/so/thats, i dont want/wanna, i cant do, i couldnt do, not ready,
  no way, i wont, thats/feels/sounds too much/hard, lets not/skip/leave/forget/drop, never mind,
  not this week`;
