import { analyzeLines } from './analyzeLines.js';

const OPENING = ['How has the week been?', 'Fairly quiet.'];

function findHomework(lines, parameters) {
  return analyzeLines([...OPENING, ...lines], parameters).homework;
}

describe('tasks', () => {
  test.each([
    ["For homework, I'd like you to keep a thought record.", 'Keep a thought record'],
    [
      'This week, try writing down one good thing each evening.',
      'Write down one good thing each evening',
    ],
    ['Would you be willing to call your sister before Friday?', 'Call your sister before Friday'],
    [
      "I'll tell my dad on Sunday how I was feeling.",
      'Tell your dad on Sunday how you were feeling',
    ],
    [
      'between now and next time notice when you hold your breath',
      'Notice when you hold your breath',
    ],
    [
      'I want you to, um, take a, a short walk every day because it helps.',
      'Take a short walk every day',
    ],
  ])('"%s" becomes "%s"', (line, text) => {
    expect(findHomework([line])).toMatchObject([{ text, startSec: 20 }]);
  });

  test.each([
    ['an earlier assignment', ['Last week I asked you to keep a sleep diary.']],
    ['an exercise in the session', ['I want you to write down the first word, right now.']],
    ['a request to say more', ['Can you tell me what happened on Monday?']],
    ['an errand of the other person', ["I'll send you the worksheet tomorrow."]],
    ['news of an ordinary plan', ["I'm going to visit my aunt on Sunday."]],
    ['a refused task', ['Could you go for a run every day this week?', "I'd rather not."]],
    ['a task with no object', ["I'll do that this week."]],
  ])('%s is not homework', (name, lines) => {
    expect(findHomework(lines)).toEqual([]);
  });

  test('a task that is repeated back appears once, with the day from the repetition', () => {
    const lines = [
      'For homework, write a letter to your brother.',
      "I'll write my brother the letter on Saturday.",
    ];

    expect(findHomework(lines)).toMatchObject([{ dueDate: '2027-01-16' }]);
  });

  test('at most three tasks are suggested', () => {
    const tasks = ['walk to the park', 'call a friend', 'cook one proper meal', 'read ten pages'];

    expect(findHomework(tasks.map((task) => `This week I want you to ${task}.`))).toHaveLength(3);
  });
});

describe('due dates', () => {
  test.each([
    ['tonight', '2027-01-12'],
    ['tomorrow', '2027-01-13'],
    ['by Friday', '2027-01-15'],
    ['by Tuesday', '2027-01-19'],
    ['by next Friday', '2027-01-22'],
    ['this weekend', '2027-01-17'],
    ['in the next three days', '2027-01-15'],
    ['by February third', '2027-02-03'],
    ['this week', '2027-01-26'],
    ['every night, starting tomorrow', '2027-01-26'],
    ['about where you sat last Monday', '2027-01-26'],
  ])('"%s" is due on %s when the next appointment is on 2027-01-26', (phrase, dueDate) => {
    const lines = [`For homework, write a short letter ${phrase}.`];

    expect(findHomework(lines, { nextAppointmentDate: '2027-01-26' })).toMatchObject([{ dueDate }]);
  });

  test('a deadline in the reply applies to the task', () => {
    const lines = ['For homework, write a short letter.', 'Could you do that by Thursday?'];

    expect(findHomework(lines)).toMatchObject([{ dueDate: '2027-01-14' }]);
  });

  test('tomorrow counts from the local day of the recording', () => {
    const homework = findHomework(["I'll call my sister tomorrow."], {
      timeZone: 'Pacific/Auckland',
    });

    expect(homework).toMatchObject([{ dueDate: '2027-01-14' }]);
  });

  test('dueDate is null with no deadline and no appointment', () => {
    expect(findHomework(['For homework, write a short letter.'])).toMatchObject([
      { dueDate: null },
    ]);
  });
});
