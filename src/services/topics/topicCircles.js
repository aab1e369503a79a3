import { layOutCircles } from '../../utils/circleLayout.js';

const MAX_CIRCLE_COUNT = 10;

/** A label that does not fit removes the least frequent circles only down to this count. */
const MIN_CIRCLE_COUNT = 7;

const MIN_FONT_SIZE = 11;
const MAX_FONT_SIZE = 19;
const FONT_SIZE_PER_RADIUS = 0.3;
const LABEL_WIDTH_PER_RADIUS = 1.8;
const SECOND_LINE_WIDTH_RATIO = 0.88;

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

/** Returns `{ lines, fontSize, width, isTruncated }`: the largest legible form of `name`. */
export function layOutLabel(name, radius) {
  const width = LABEL_WIDTH_PER_RADIUS * radius;
  const preferredFontSize = Math.max(MIN_FONT_SIZE + 1, FONT_SIZE_PER_RADIUS * radius);
  const candidates = listLineBreaks(name).map((lines) => {
    // Two lines reach further from the centre, where the circle is narrower.
    const lineWidth = lines.length === 1 ? width : SECOND_LINE_WIDTH_RATIO * width;
    const fittingFontSize = lineWidth / Math.max(...lines.map(estimateWidth));
    return { lines, fontSize: Math.floor(Math.min(fittingFontSize, preferredFontSize)) };
  });
  const [{ lines, fontSize }] = candidates.sort((left, right) => right.fontSize - left.fontSize);
  return {
    lines,
    width,
    fontSize: Math.min(MAX_FONT_SIZE, Math.max(MIN_FONT_SIZE, fontSize)),
    isTruncated: fontSize < MIN_FONT_SIZE,
  };
}

/**
 * Returns the most frequent of `topicCounts` that fit the canvas with legible labels, each with
 * `radius`, `x`, `y` and `label`. Fewer circles are larger, which makes room for a long name.
 */
export function layOutTopicCircles({ topicCounts, width, height }) {
  const items = topicCounts.slice(0, MAX_CIRCLE_COUNT);
  const circles = layOutCircles({ items, width, height }).map((circle) => ({
    ...circle,
    label: layOutLabel(circle.name, circle.radius),
  }));
  const isLegible = circles.every(({ label }) => !label.isTruncated);
  if (isLegible || circles.length <= MIN_CIRCLE_COUNT) return circles;
  return layOutTopicCircles({ topicCounts: items.slice(0, circles.length - 1), width, height });
}
