import { createPhraseMatcher, createWordSet } from '../../domain/phraseMatcher.js';
import {
  ASSIGNMENT_PATTERNS,
  COMMITMENT_PATTERNS,
  IMPERATIVE_LEAD_IN_PATTERNS,
  INTENTION_PATTERNS,
  TASK_VERBS,
} from './lexicons/homeworkCues.js';

const BASE_VERBS = new Map(
  TASK_VERBS.split(/\s+/).flatMap((entry) => {
    const forms = entry.split('/');
    return forms.map((form) => [form, forms[0]]);
  }),
);

const OPENING_WORDS = createWordSet('and so then also okay ok now alright good great um uh');
const SOFTENING_WORDS = createWordSet(`just maybe really actually also definitely probably perhaps
  please simply like to um uh`);
const NEGATION_WORDS = createWordSet('not never dont cant if whether');
const SUBJECT_WORDS = createWordSet('you i we they');
/** At the start of a sentence these verbs rarely give a task: "Do you...", "Let me...". */
const CONVERSATIONAL_VERBS = createWordSet('do have get let look listen think go wait');

const findLeadIns = createPhraseMatcher([
  { kind: 'assignment', isFirstPerson: false, patterns: ASSIGNMENT_PATTERNS },
  { kind: 'imperative', isFirstPerson: false, patterns: IMPERATIVE_LEAD_IN_PATTERNS },
  { kind: 'commitment', isFirstPerson: true, patterns: COMMITMENT_PATTERNS },
  { kind: 'intention', isFirstPerson: true, patterns: INTENTION_PATTERNS },
]);

/** Returns the index of the verb that opens a task at `index`, or -1. It skips "try to". */
function findVerbIndex(tokens, index) {
  const [token, next, afterNext] = tokens.slice(index, index + 3);
  if (SOFTENING_WORDS.has(token)) return findVerbIndex(tokens, index + 1);
  if (BASE_VERBS.get(token) === 'try') {
    if (['to', 'and'].includes(next) && BASE_VERBS.has(afterNext)) return index + 2;
    if (BASE_VERBS.has(next) && next.endsWith('ing')) return index + 1;
  }
  return BASE_VERBS.has(token) && !SUBJECT_WORDS.has(next) ? index : -1;
}

function isImperativeAt(tokens, index) {
  const token = tokens.slice(index).find((candidate) => !SOFTENING_WORDS.has(candidate));
  return BASE_VERBS.get(token) === token;
}

function listOpeningImperatives({ text }, tokens) {
  const endIndex = tokens.findIndex((token) => !OPENING_WORDS.has(token));
  if (endIndex === -1 || text.endsWith('?') || CONVERSATIONAL_VERBS.has(tokens[endIndex]))
    return [];
  return [{ label: { kind: 'imperative', isFirstPerson: false }, startIndex: 0, endIndex }];
}

/** Returns `{ kind, isFirstPerson, verb, verbIndex }` for the first task in `sentence`, or null. */
export function findTaskStart(sentence) {
  const tokens = sentence.words.map((word) => word.token);
  const leadIns = [...listOpeningImperatives(sentence, tokens), ...findLeadIns(tokens)];
  for (const { label, startIndex, endIndex } of leadIns) {
    if (NEGATION_WORDS.has(tokens[startIndex - 1])) continue;
    if (label.kind === 'imperative' && !isImperativeAt(tokens, endIndex)) continue;
    const verbIndex = findVerbIndex(tokens, endIndex);
    if (verbIndex !== -1) return { ...label, verb: BASE_VERBS.get(tokens[verbIndex]), verbIndex };
  }
  return null;
}
