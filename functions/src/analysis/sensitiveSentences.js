import { mentionsSelfHarm } from '../../domain/selfHarm.js';

const CONTEXT_SENTENCE_COUNT = 2;

/**
 * Sets `isSensitive` on each sentence that mentions self-harm and on its neighbours, which often
 * refer to it without naming it: "I think about it every night".
 */
export function flagSensitiveSentences(sentences) {
  // Reading each sentence with the next one finds a phrase that a wrong boundary has split.
  const mentions = sentences.map((sentence, index) =>
    mentionsSelfHarm(`${sentence.text} ${sentences[index + 1]?.text ?? ''}`),
  );
  return sentences.map((sentence, index) => ({
    ...sentence,
    isSensitive: mentions
      .slice(Math.max(0, index - CONTEXT_SENTENCE_COUNT), index + CONTEXT_SENTENCE_COUNT)
      .includes(true),
  }));
}
