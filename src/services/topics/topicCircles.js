import { layOutCircles } from '../../utils/circleLayout.js';
import { layOutLabel } from './circleLabels.js';

const MAX_CIRCLE_COUNT = 10;

/** A label that does not fit removes the least frequent circles only down to this count. */
const MIN_CIRCLE_COUNT = 7;

/** The cluster leaves this much of the canvas free, so that circles can roll past each other. */
const FREE_WIDTH = 12;
const FREE_HEIGHT = 40;

/** Like `layOutCircles`, with room left around the cluster. */
export function layOutMovableCircles({ items, width, height }) {
  const circles = layOutCircles({ items, width: width - FREE_WIDTH, height: height - FREE_HEIGHT });
  return circles.map((circle) => ({
    ...circle,
    x: circle.x + FREE_WIDTH / 2,
    y: circle.y + FREE_HEIGHT / 2,
  }));
}

/**
 * Returns the most frequent of `topicCounts` that fit the canvas with legible labels, each with
 * `radius`, `x`, `y` and `label`. Fewer circles are larger, which makes room for a long name.
 */
export function layOutTopicCircles({ topicCounts, width, height }) {
  const items = topicCounts.slice(0, MAX_CIRCLE_COUNT);
  const circles = layOutMovableCircles({ items, width, height }).map((circle) => ({
    ...circle,
    label: layOutLabel(circle.name, circle.radius),
  }));
  const isLegible = circles.every(({ label }) => label.hasWholeWords);
  if (isLegible || circles.length <= MIN_CIRCLE_COUNT) return circles;
  return layOutTopicCircles({ topicCounts: items.slice(0, circles.length - 1), width, height });
}
