const MIN_FONT_SIZE = 11;
const MAX_FONT_SIZE = 19;
const FONT_SIZE_PER_RADIUS = 0.3;
const LABEL_WIDTH_PER_RADIUS = 1.8;
const SECOND_LINE_WIDTH_RATIO = 0.88;

/** The long default names. React Native cannot hyphenate on both platforms. */
const HYPHENATED_NAMES = [
  'Bound-aries',
  'Break-ups',
  'Friend-ships',
  'Inti-macy',
  'Loneli-ness',
  'Motiva-tion',
  'Parent-ing',
  'Perfec-tionism',
  'Relation-ships',
];

/** Returns the approximate width of `text` in Manrope Bold at a font size of 1. */
function estimateWidth(text) {
  let width = 0;
  for (const character of text) {
    if ('fijlrtI -'.includes(character)) width += 0.34;
    else if ('mwMW'.includes(character) || character > '\u2E7F') width += 0.92;
    else width += 0.61;
  }
  return width;
}

/** Returns `name` as one line, and as each pair of lines that a space or hyphen allows. */
function listLineBreaks(name) {
  const pairs = [...name.matchAll(/[ -](?=.)/g)].map(({ index }) => [
    name.slice(0, index + 1).trimEnd(),
    name.slice(index + 1),
  ]);
  return [[name], ...pairs];
}

function fitLines(name, radius) {
  const width = LABEL_WIDTH_PER_RADIUS * radius;
  const preferredFontSize = Math.max(MIN_FONT_SIZE + 1, FONT_SIZE_PER_RADIUS * radius);
  const candidates = listLineBreaks(name).map((lines) => {
    // Two lines reach further from the centre, where the circle is narrower.
    const lineWidth = lines.length === 1 ? width : SECOND_LINE_WIDTH_RATIO * width;
    const fittingFontSize = lineWidth / Math.max(...lines.map(estimateWidth));
    const fontSize = Math.floor(Math.min(fittingFontSize, preferredFontSize, MAX_FONT_SIZE));
    return { lines, fontSize, width };
  });
  return candidates.sort((left, right) => right.fontSize - left.fontSize)[0];
}

/**
 * Returns `{ lines, fontSize, width, hasWholeWords }` for `name` in a circle of `radius`. A name
 * that does not fit at the minimum font size is hyphenated, or left for the view to truncate.
 */
export function layOutLabel(name, radius) {
  const label = fitLines(name, radius);
  if (label.fontSize >= MIN_FONT_SIZE) return { ...label, hasWholeWords: true };
  const hyphenatedName = HYPHENATED_NAMES.find((candidate) => candidate.replace('-', '') === name);
  const narrowLabel = hyphenatedName ? fitLines(hyphenatedName, radius) : label;
  return { ...narrowLabel, fontSize: MIN_FONT_SIZE, hasWholeWords: false };
}
