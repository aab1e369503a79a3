import fc from 'fast-check';
import { layOutCircles } from '../../src/utils/circleLayout.js';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 200 };
const TOLERANCE = 1e-6;

/** The screen's margin and the card's padding, on both sides. */
const CARD_INSET = 72;
const NARROWEST_CANVAS = { width: 320 - CARD_INSET, height: 244 };

const count = fc.oneof(fc.integer({ min: 1, max: 12 }), fc.integer({ min: 1, max: 50_000 }));
const canvas = fc.record({
  width: fc.integer({ min: 320 - CARD_INSET, max: 430 - CARD_INSET }),
  height: fc.integer({ min: 160, max: 300 }),
});

function layOutCounts(counts, size = NARROWEST_CANVAS) {
  return layOutCircles({ items: counts.map((value) => ({ count: value })), ...size });
}

function getRadii(counts) {
  return layOutCounts(counts).map((circle) => circle.radius);
}

function assertEveryLayout(predicate) {
  const counts = fc.array(count, { minLength: 1, maxLength: 20, size: 'max' });
  const property = fc.property(counts, canvas, (values, size) =>
    predicate(layOutCounts(values, size), size),
  );
  fc.assert(property, PROPERTY_OPTIONS);
}

function listPairs(circles) {
  return circles.flatMap((a, index) => circles.slice(index + 1).map((b) => [a, b]));
}

test('every radius is from 24 to 96', () => {
  assertEveryLayout((circles) => circles.every(({ radius }) => radius >= 24 && radius <= 96));
});

test('radii above the minimum are in the ratio of the square roots of their counts', () => {
  assertEveryLayout((circles) =>
    listPairs(circles.filter(({ radius }) => radius > 24)).every(
      ([a, b]) => Math.abs(a.radius / b.radius - Math.sqrt(a.count / b.count)) < TOLERANCE,
    ),
  );
});

test('no two circles overlap', () => {
  assertEveryLayout((circles) =>
    listPairs(circles).every(([a, b]) => Math.hypot(a.x - b.x, a.y - b.y) >= a.radius + b.radius),
  );
});

test('no circle leaves the canvas', () => {
  assertEveryLayout((circles, { width, height }) =>
    circles.every(
      ({ x, y, radius }) => Math.min(x, y, width - x, height - y) >= radius - TOLERANCE,
    ),
  );
});

test('all five faces fit the small canvas of the mood card on the narrowest phone', () => {
  const counts = fc.array(count, { minLength: 5, maxLength: 5 });
  const size = { width: 132, height: 160 };
  const property = fc.property(counts, (values) => layOutCounts(values, size).length === 5);

  fc.assert(property, PROPERTY_OPTIONS);
});

test('counts of 4 and 1 are exactly 2 to 1 on the narrowest phone', () => {
  const [largeRadius, smallRadius] = getRadii([1, 4]);

  expect(largeRadius / smallRadius).toBe(2);
});

test('a single entry has a radius of 48', () => {
  expect(getRadii([1])).toEqual([48]);
});

test('500 against 1 spans the whole range of radii', () => {
  expect(getRadii([500, 1])).toEqual([expect.closeTo(96), 24]);
});

test('five equal counts have one radius', () => {
  expect(new Set(getRadii([9, 9, 9, 9, 9])).size).toBe(1);
});

test('a year of counts still shows differences', () => {
  expect(new Set(getRadii([20, 50, 90, 140, 60])).size).toBe(5);
});

test('a count of 0 has no circle', () => {
  expect(layOutCounts([0, 0])).toEqual([]);
});

test('a full canvas keeps the most frequent items', () => {
  const circles = layOutCounts([1, 9, 3, 7], { width: 100, height: 50 });

  expect(circles.map((circle) => circle.count)).toEqual([9, 7]);
});
