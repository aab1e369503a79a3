/** Creates an analyzer that derives one result of each kind from the first segment. */
export function createFakeAnalyzer() {
  const inputs = [];
  return {
    inputs,
    analyzeTranscript(input) {
      inputs.push(input);
      const segments = input.segments.slice(0, 1);
      return {
        keyMoments: segments.map(({ startSec, text }) => ({
          startSec,
          quote: text,
          note: 'An insight',
          source: 'analysis',
        })),
        themes: segments.map(() => ({ themeId: 'work', score: 1 })),
        homework: segments.map(({ startSec, text }) => ({ text, startSec, dueDate: null })),
        prompts: segments.map(() => ({ bankPromptId: 'work-1', themeId: 'work', text: 'Why?' })),
        hasSelfHarmLanguage: false,
      };
    },
  };
}
