import { analyzeTranscript } from 'afterword-functions/src/analysis/analyzeTranscript';
import fc from 'fast-check';
import { SAMPLE_LINES } from '../../../dev/sample/sampleLines.js';
import { analyzeLines } from './analyzeLines.js';

const REALIZATION = 'I realized that I apologize before I have even done anything wrong.';
const SMALL_TALK = 'The weather has turned quite cold over the last few days.';

function findQuotes(lines, parameters) {
  return analyzeLines(lines, parameters).keyMoments.map((moment) => moment.quote);
}

describe('picked moments', () => {
  test.each([
    [REALIZATION, 'A realization'],
    ['I feel so small whenever the whole room turns to look at me.', 'A strong feeling'],
    ['I need to stop answering messages in the middle of dinner.', 'A step to take'],
    ['For the first time I walked in there without rehearsing my lines.', 'A sign of progress'],
    ['I want to be someone who turns up for the people I love.', 'What matters'],
    ["Needing a rest doesn't make you a selfish person, does it?", 'Another way to see it'],
  ])('"%s" has the note "%s"', (quote, note) => {
    expect(analyzeLines([SMALL_TALK, quote]).keyMoments).toEqual([
      { startSec: 10, quote, note: expect.stringContaining(note), source: 'analysis' },
    ]);
  });

  test('the note names the theme of the quote', () => {
    const { keyMoments } = analyzeLines([
      'I realized that my boss has never once asked me to stay late.',
    ]);

    expect(keyMoments[0].note).toBe('A realization · Work');
  });

  test('scheduling and payment are skipped', () => {
    const lines = [
      'I need to reschedule because I want to be at the dentist that morning.',
      'I realized that I still need to send my insurance the last invoice.',
    ];

    expect(findQuotes(lines)).toEqual([]);
  });

  test('small talk is not used as padding', () => {
    expect(findQuotes([SMALL_TALK, REALIZATION, 'The bus was on time for once.'])).toEqual([
      REALIZATION,
    ]);
  });

  test('a step ranks lower when the speech around it argues against change', () => {
    const doubtedStep = 'I need to stop answering messages in the middle of dinner.';
    const step = 'I need to stop carrying the laptop upstairs every single evening.';
    const filler = Array(4).fill(SMALL_TALK);
    const doubt = "It is too hard, I can't, everyone does it and it is not a big deal.";

    expect(findQuotes([...filler, step, ...filler, doubtedStep, doubt, ...filler])[0]).toBe(step);
  });

  test('a repeated thought is quoted once', () => {
    expect(findQuotes([REALIZATION, SMALL_TALK, REALIZATION])).toEqual([REALIZATION]);
  });

  test('fillers at the start of a quote are removed', () => {
    expect(findQuotes([`Um, yeah, you know, ${REALIZATION}`])).toEqual([REALIZATION]);
  });

  test('a sentence that spans two segments is quoted whole', () => {
    const lines = ['I realized that I apologize because', 'I expect everyone to be cross with me.'];

    expect(findQuotes(lines)).toEqual([lines.join(' ')]);
  });

  test('a thought is cut out of a long run with no punctuation', () => {
    const line =
      'the roads were busy on the way over and the car park was nearly full today okay what has ' +
      'been on your mind lately i realized that i apologize before doing anything wrong at all ' +
      'okay what do you make of that when you hear it said out loud';

    expect(findQuotes([line])).toEqual([
      'i realized that i apologize before doing anything wrong at all',
    ]);
  });

  test('the sample conversation gives three to eight moments', () => {
    const { keyMoments } = analyzeTranscript({
      segments: SAMPLE_LINES,
      recordedAt: new Date(),
      timeZone: 'UTC',
    });

    expect(keyMoments.length).toBeGreaterThanOrEqual(3);
    expect(keyMoments.length).toBeLessThanOrEqual(8);
  });

  test('every quote is verbatim, for any order of words', () => {
    const words = SAMPLE_LINES.flatMap((line) => line.text.split(' '));
    const lineArbitrary = fc.array(fc.constantFrom(...words, '—', '"', '🙂'), { maxLength: 60 });

    fc.assert(
      fc.property(fc.array(lineArbitrary, { maxLength: 12 }), (wordLists) => {
        const lines = wordLists.map((list) => list.join(' '));
        const transcript = wordLists.flat().join(' ');
        return findQuotes(lines, { markerOffsetsSec: [15] }).every((quote) =>
          transcript.includes(quote),
        );
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});

describe('marked moments', () => {
  test('a marker quotes what was just said and comes first', () => {
    const { keyMoments } = analyzeLines([REALIZATION, ...Array(5).fill('Mm.'), SMALL_TALK], {
      markerOffsetsSec: [69],
    });

    expect(keyMoments).toMatchObject([
      { startSec: 60, quote: SMALL_TALK, note: 'You marked this moment', source: 'marker' },
      { quote: REALIZATION, source: 'analysis' },
    ]);
  });

  test('a marked passage is not picked again', () => {
    expect(analyzeLines([REALIZATION], { markerOffsetsSec: [9] }).keyMoments).toMatchObject([
      { source: 'marker' },
    ]);
  });

  test('two markers on one passage give one moment', () => {
    expect(findQuotes([SMALL_TALK], { markerOffsetsSec: [7, 8] })).toEqual([SMALL_TALK]);
  });

  test('a marker in a long silence gives no moment', () => {
    expect(findQuotes([SMALL_TALK], { markerOffsetsSec: [200] })).toEqual([]);
  });
});
