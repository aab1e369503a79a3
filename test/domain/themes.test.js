import { createSessionTitle } from 'afterword-functions/domain/sessionTitle';
import { createTopic, detectThemes, THEME_IDS } from 'afterword-functions/domain/themes';

function detectThemeIds(text) {
  return detectThemes(text).map((theme) => theme.themeId);
}

describe('detectThemes', () => {
  test('ranks the theme with the most evidence first', () => {
    const text = 'I lie awake for hours, the insomnia is back, and my boss has noticed.';

    expect(detectThemeIds(text)).toEqual(['sleep', 'work']);
  });

  test('finds no theme in neutral text', () => {
    expect(detectThemes('The bus came at nine.')).toEqual([]);
  });

  test('a longer phrase overrides a word inside it', () => {
    expect(detectThemeIds('I started working out.')).toEqual(['health']);
  });

  test('ignores a theme word used in another sense', () => {
    expect(detectThemes('I should drink more water.')).toEqual([]);
  });

  test('one weak cue gives no theme', () => {
    expect(detectThemes('I love this time of year.')).toEqual([]);
  });

  test('a related theme makes a weak cue count', () => {
    expect(detectThemeIds('The insomnia leaves me restless.')).toEqual(['sleep', 'anxiety']);
  });

  test('a narrow theme brings the broader one', () => {
    expect(detectThemeIds('The breakup was in May.')).toEqual(['breakup', 'relationship']);
  });

  test('drops a passing mention in a long text', () => {
    const text = `${'The panic came back on the train today. '.repeat(100)} My sister called.`;

    expect(detectThemeIds(text)).toEqual(['anxiety']);
  });

  test('returns at most six themes', () => {
    const text = 'Then: anxiety, grief, debt, insomnia, exams, guilt, loneliness and burnout.';

    expect(detectThemes(text)).toHaveLength(6);
  });
});

describe('createTopic', () => {
  test.each(THEME_IDS)('gives %s a name and a color', (themeId) => {
    expect(createTopic(themeId)).toEqual({
      name: expect.stringMatching(/^[A-Z]/),
      color: expect.stringMatching(/^#[0-9A-F]{6}$/),
    });
  });

  test.each([
    [['anxiety', 'depression', 'stress', 'self_esteem', 'sleep', 'relationship']],
    [['work', 'boundaries', 'stress', 'guilt', 'perfectionism', 'anxiety']],
    [['relationship', 'intimacy', 'breakup', 'family', 'parenting', 'conflict']],
  ])('gives different colors to %j', (themeIds) => {
    expect(new Set(themeIds.map((themeId) => createTopic(themeId).color)).size).toBe(6);
  });

  test('rejects an unknown themeId', () => {
    expect(() => createTopic('weather')).toThrow('received weather');
  });
});

describe('createSessionTitle', () => {
  test('joins the first two names', () => {
    expect(createSessionTitle(['Boundaries', 'Work', 'Sleep'])).toBe('Boundaries and work');
  });

  test('keeps the case of a name that the user chose', () => {
    expect(createSessionTitle(['Guilt', 'Mum'])).toBe('Guilt and Mum');
  });

  test('skips a name with self-harm language', () => {
    expect(createSessionTitle(['Suicidal thoughts', 'Work'])).toBe('Work');
  });

  test('uses one name when two exceed the title limit', () => {
    expect(createSessionTitle(['Work', 'x'.repeat(120)])).toBe('Work');
  });

  test('returns null for no names', () => {
    expect(createSessionTitle([])).toBeNull();
  });
});
