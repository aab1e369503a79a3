import { buildExcerpt } from '../../../src/services/search/buildExcerpt.js';
import { createTranscriptScan } from '../../../src/services/search/createTranscriptScan.js';
import { searchRecords } from '../../../src/services/search/searchRecords.js';
import { parseTerms } from '../../../src/services/search/searchTerms.js';
import { createFakeLogger } from '../../fakes/system.js';
import {
  buildHomework,
  buildJournal,
  buildMoodEntry,
  buildReflection,
  buildSession,
} from '../../support/journalRecords.js';

function listMatchIds(overrides, query) {
  const sections = searchRecords(buildJournal(overrides), parseTerms(query));
  return sections.flatMap(({ matches }) => matches.map(({ id }) => id));
}

describe('records', () => {
  test.each([
    ['Coffee at the CAFÉ', 'cafe'],
    ['Coffee at the cafe', 'Café'],
    ['I don’t know', "don't"],
    ["I don't know", 'don’t'],
    ['Die Straße in Łódź', 'STRASSE lodz'],
    ['Ο δρόμος', 'ΔΡΟΜΟΣ'],
    ['The unsent letter', 'letter  sent'],
    ['What (if) anything?', '(if)'],
    ['A new start 🌱', '🌱'],
  ])('"%s" is found by "%s"', (body, query) => {
    const reflections = [buildReflection({ body })];

    expect(listMatchIds({ reflections }, query)).toEqual(['reflections/reflection']);
  });

  test.each(['', '  ', '\u0301', 'report holiday', '.*'])('"%s" finds nothing', (query) => {
    expect(listMatchIds({ reflections: [buildReflection()] }, query)).toEqual([]);
  });

  test('matches are grouped by collection, and newest first within one', () => {
    const overrides = {
      homework: [
        buildHomework({ id: 'older', createdAt: '2027-01-01T00:00:00.000Z' }),
        buildHomework({ id: 'newer' }),
      ],
      moodEntries: [buildMoodEntry({ note: 'Work again' }), buildMoodEntry({ id: 'noNote' })],
    };

    expect(listMatchIds(overrides, 'work')).toEqual([
      'sessions/session',
      'homework/newer',
      'homework/older',
      'moodEntries/mood',
    ]);
  });

  test('dismissed homework is not found', () => {
    expect(listMatchIds({ homework: [buildHomework({ status: 'dismissed' })] }, 'six')).toEqual([]);
  });
});

describe('excerpts', () => {
  function formatExcerpt(text, query) {
    return buildExcerpt(text, parseTerms(query))
      .map((part) => (part.isMatch ? `[${part.text}]` : part.text))
      .join('');
  }

  test.each([
    ['Rest, then REST again', 'rest', '[Rest], then [REST] again'],
    ['Große Pause im Café', 'cafe', 'Große Pause im [Café]'],
    ['Un cafe\u0301 noir', 'café', 'Un [cafe\u0301] noir'],
    ['오늘은 잠을 잤다', '잠', '오늘은 [잠]을 잤다'],
    ['One\n\n(two)', '(two', 'One [(two])'],
  ])('in "%s", "%s" is highlighted as "%s"', (text, query, expected) => {
    expect(formatExcerpt(text, query)).toBe(expected);
  });

  test('an excerpt of a long text starts at a word shortly before the match', () => {
    const text = `${'before '.repeat(5_000)}needle${' after'.repeat(5_000)}`;

    expect(formatExcerpt(text, 'needle')).toMatch(/^…(before ){5}\[needle\]( after){23} ?a?…$/);
  });
});

describe('transcripts', () => {
  /** `linesByDay` maps a day of May 2027, which is also the session ID, to its transcript. */
  function createScan(linesByDay, overrides) {
    const sessionIds = Object.keys(linesByDay);
    const sessions = sessionIds.map((id) =>
      buildSession({ id, recordedAt: `2027-05-${id}T20:00:00.000Z` }),
    );
    const getCached = async (id) => linesByDay[id].map((text, startSec) => ({ startSec, text }));
    return createTranscriptScan({
      records: { getAll: async () => sessions },
      transcripts: { getCached },
      clock: { getMonotonicMs: () => 0 },
      logger: createFakeLogger(),
      sessionIds,
      terms: ['rest'],
      ...overrides,
    });
  }

  function createSlowClock() {
    let nowMs = 0;
    return { getMonotonicMs: () => (nowMs += 3) };
  }

  test('matches come from the newest session first, each with the start of its line', async () => {
    const scan = createScan({ 10: ['I need rest'], 17: ['Hello', 'RÉSTING helps'] });

    await scan.scanNextPage();

    expect(scan.store.getState().matches.map(({ record }) => record)).toEqual([
      { sessionId: '17', startSec: 1 },
      { sessionId: '10', startSec: 0 },
    ]);
  });

  test('the scan pauses after a page of matches and continues on request', async () => {
    const scan = createScan({ 10: ['rest'], 17: Array(60).fill('rest') });
    const getProgress = () => [scan.store.getState().status, scan.store.getState().matches.length];

    await scan.scanNextPage();
    expect(getProgress()).toEqual(['paused', 60]);

    await scan.scanNextPage();
    expect(getProgress()).toEqual(['done', 61]);
  });

  test('a timer runs in the middle of a transcript that outlasts the time slice', async () => {
    const scan = createScan({ 10: Array(10).fill('rest') }, { clock: createSlowClock() });
    const statusAtTimer = new Promise((resolve) => {
      setTimeout(() => resolve(scan.store.getState().status), 0);
    });

    await scan.scanNextPage();

    expect(await statusAtTimer).toBe('scanning');
  });

  test('a cancelled scan finds nothing more', async () => {
    const scan = createScan({ 10: ['rest'] });

    const page = scan.scanNextPage();
    scan.cancel();
    await page;

    expect(scan.store.getState().matches).toEqual([]);
  });

  test('a failed read is reported, and the next page repeats it', async () => {
    const results = [new Error('storage is unavailable'), [{ startSec: 0, text: 'rest' }]];
    async function getCached() {
      const result = results.shift();
      if (result instanceof Error) throw result;
      return result;
    }
    const scan = createScan({ 10: [] }, { transcripts: { getCached } });

    await scan.scanNextPage();
    expect(scan.store.getState().status).toBe('failed');

    await scan.scanNextPage();
    expect(scan.store.getState().matches).toHaveLength(1);
  });
});
