import { packSiblings } from 'd3-hierarchy';

const MIN_RADIUS = 24;
const MAX_RADIUS = 96;

/** The radius of a count of 1, so that a single entry does not fill the canvas. */
const MAX_SCALE = 48;

const CIRCLE_GAP = 3;
const BISECTION_COUNT = 14;

/** A half turn gives the same bounding box, so the angles cover 0 to 180 degrees. */
const ROTATION_ANGLES = Array.from({ length: 24 }, (_, index) => (index * Math.PI) / 24);

function getRadius(count, scale) {
  return Math.min(MAX_RADIUS, Math.max(MIN_RADIUS, scale * Math.sqrt(count)));
}

function getExtent(circles, axis) {
  const start = Math.min(...circles.map((circle) => circle[axis] - circle.radius));
  const end = Math.max(...circles.map((circle) => circle[axis] + circle.radius));
  return { length: end - start, midpoint: (start + end) / 2 };
}

function rotateCircles(circles, angle) {
  const [sine, cosine] = [Math.sin(angle), Math.cos(angle)];
  return circles.map(({ x, y, radius }) => ({
    x: x * cosine - y * sine,
    y: x * sine + y * cosine,
    radius,
  }));
}

/** Returns `items` as one centred cluster at its best rotation, or null when it overflows. */
function packCircles({ items, scale, width, height }) {
  const cluster = packSiblings(
    items.map(({ count }) => {
      const radius = getRadius(count, scale);
      return { radius, r: radius + CIRCLE_GAP / 2 };
    }),
  );
  const candidates = ROTATION_ANGLES.map((angle) => {
    const circles = rotateCircles(cluster, angle);
    const [horizontal, vertical] = [getExtent(circles, 'x'), getExtent(circles, 'y')];
    const fillRatio = Math.max(horizontal.length / width, vertical.length / height);
    return { circles, horizontal, vertical, fillRatio };
  });
  const [best] = candidates.sort((a, b) => a.fillRatio - b.fillRatio);
  if (best.fillRatio > 1) return null;
  return best.circles.map(({ x, y, radius }, index) => ({
    ...items[index],
    radius,
    x: x - best.horizontal.midpoint + width / 2,
    y: y - best.vertical.midpoint + height / 2,
  }));
}

/** Returns the most frequent of `items` that fit the canvas at the minimum radius. */
function selectFittingItems({ items, width, height }) {
  const capacity = Math.floor((width * height) / (2 * MIN_RADIUS) ** 2);
  const selectedItems = items
    .filter((item) => item.count > 0)
    .sort((a, b) => b.count - a.count)
    .slice(0, capacity);
  while (selectedItems.length > 0) {
    if (packCircles({ items: selectedItems, scale: 0, width, height })) break;
    selectedItems.pop();
  }
  return selectedItems;
}

/**
 * Sizes and packs one circle for each of `items` (`{ count, … }`) in a `width` by `height` canvas.
 * `radius = max(24, scale × √count)`, with the largest `scale` at which no radius exceeds 96, a
 * count of 1 is at most 48, and the circles fit. Items with a count of 0 are omitted, as are the
 * least frequent when the canvas is full.
 *
 * @returns {object[]} The items, most frequent first, each with `radius` and its centre `x`, `y`.
 */
export function layOutCircles({ items, width, height }) {
  const selectedItems = selectFittingItems({ items, width, height });
  if (selectedItems.length === 0) return [];
  const packAtScale = (scale) => packCircles({ items: selectedItems, scale, width, height });

  let upperScale = Math.min(MAX_SCALE, MAX_RADIUS / Math.sqrt(selectedItems[0].count));
  const largestLayout = packAtScale(upperScale);
  if (largestLayout) return largestLayout;

  let lowerScale = 0;
  for (let step = 0; step < BISECTION_COUNT; step += 1) {
    const scale = (lowerScale + upperScale) / 2;
    if (packAtScale(scale)) lowerScale = scale;
    else upperScale = scale;
  }
  return packAtScale(lowerScale);
}
