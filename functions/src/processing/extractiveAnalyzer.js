/** The production analyzer. It loads on first use, since every function process loads this file. */
export const extractiveAnalyzer = {
  async analyzeTranscript(input) {
    const { analyzeTranscript } = await import('../analysis/analyzeTranscript.js');
    return analyzeTranscript(input);
  },
};
