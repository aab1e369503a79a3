import { foldText } from '../../utils/foldText.js';

/** Returns `empty`, `taken` when another of `topics` has `name`, or null when it can be used. */
export function findNameProblem({ name, topicId, topics }) {
  const foldedName = foldText(name.trim());
  if (foldedName === '') return 'empty';
  const isTaken = topics.some(
    (topic) => topic.id !== topicId && foldText(topic.name) === foldedName,
  );
  return isTaken ? 'taken' : null;
}
