import { THEME_IDS } from 'afterword-functions/domain/themes';
import { createPrompts } from 'afterword-functions/src/analysis/prompts';
import { SAMPLE_LINES } from '../../../dev/sample/sampleLines.js';
import { analyzeLines } from './analyzeLines.js';

const REALIZATION = 'I realized that my boss has never once asked me to stay late.';

function collectPrompts(sessionCount, createSessionPrompts) {
  const prompts = [];
  for (let index = 0; index < sessionCount; index += 1) {
    prompts.push(...createSessionPrompts(prompts.map((prompt) => prompt.bankPromptId)));
  }
  return prompts;
}

function collectThemePrompts(themeId, sessionCount) {
  const themes = [{ themeId, score: 1 }];
  return collectPrompts(sessionCount, (usedPromptIds) =>
    createPrompts({ themes, quotableMoments: [], usedPromptIds }),
  );
}

test('a transcript with no speech gives an empty analysis', () => {
  expect(analyzeLines([' '])).toEqual({
    keyMoments: [],
    themes: [],
    homework: [],
    prompts: [],
    hasSelfHarmLanguage: false,
  });
});

test('speech with no detectable theme gets the everyday theme', () => {
  expect(analyzeLines(['The bus came at nine.']).themes).toEqual([
    { themeId: 'everyday', score: 0 },
  ]);
});

test('a five-minute session reports only its three leading themes', () => {
  const { themes } = analyzeLines(SAMPLE_LINES.map(({ text }) => text));

  expect(themes.map(({ themeId }) => themeId)).toEqual(['work', 'boundaries', 'guilt']);
});

describe('prompts', () => {
  test('no prompt quotes a transcript with many misrecognized words', () => {
    const { prompts } = analyzeLines([REALIZATION, 'Then the of we my went to is a they.']);

    expect(prompts.filter(({ text }) => text.includes('“'))).toEqual([]);
  });

  test('no prompt quotes a remark to the other person', () => {
    const { prompts } = analyzeLines(['I realized that I have never asked you about your boss.']);

    expect(prompts.filter(({ text }) => text.includes('“'))).toEqual([]);
  });

  test('one prompt quotes a key moment and two follow the theme', () => {
    expect(analyzeLines([REALIZATION]).prompts).toMatchObject([
      { themeId: 'work', text: expect.stringContaining(`“${REALIZATION}”`) },
      { themeId: 'work', bankPromptId: 'work-0' },
      { themeId: 'work', bankPromptId: 'work-1' },
    ]);
  });

  test('a disfluent moment is not quoted in a prompt', () => {
    const { prompts } = analyzeLines([
      'I realized that my, uh, the my boss never asked me to stay late.',
    ]);

    expect(prompts.map((prompt) => prompt.bankPromptId)).toEqual(['work-0', 'work-1', 'work-2']);
  });

  test('26 identical sessions repeat no prompt', () => {
    const prompts = collectPrompts(
      26,
      (usedPromptIds) => analyzeLines([REALIZATION], { usedPromptIds }).prompts,
    );

    expect(new Set(prompts.map((prompt) => prompt.text)).size).toBe(78);
  });

  test.each(THEME_IDS)('26 sessions on %s alone give 78 different open questions', (themeId) => {
    const texts = collectThemePrompts(themeId, 26).map((prompt) => prompt.text);
    const openQuestions = texts.filter((text) =>
      /^(What|When|Where|Which|Who|How|If).*\?$/.test(text),
    );

    expect(new Set(openQuestions).size).toBe(78);
  });

  test('an exhausted bank starts again with the oldest prompts', () => {
    const prompts = collectThemePrompts('work', 27);

    expect(prompts.slice(78)).toEqual(prompts.slice(0, 3));
  });
});

describe('self-harm language', () => {
  const lines = [
    'I realized that I want to kill myself whenever the house goes quiet.',
    'I feel so ashamed of how often my mind goes to that place.',
    'For homework, write down each time you think about suicide.',
  ];

  test('sets hasSelfHarmLanguage', () => {
    expect(analyzeLines(lines).hasSelfHarmLanguage).toBe(true);
  });

  test('is not picked as a moment, and neither is the sentence beside it', () => {
    expect(analyzeLines(lines).keyMoments).toEqual([]);
  });

  test('is not suggested as homework', () => {
    expect(analyzeLines(lines).homework).toEqual([]);
  });

  test('is not quoted in a prompt even when marked', () => {
    const { prompts } = analyzeLines(lines, { markerOffsetsSec: [5] });

    expect(prompts.filter((prompt) => prompt.text.includes('“'))).toEqual([]);
  });

  test('is not quoted when it is a denial', () => {
    expect(
      analyzeLines(['I realized that I would never hurt myself, whatever else happens.'])
        .keyMoments,
    ).toEqual([]);
  });
});
