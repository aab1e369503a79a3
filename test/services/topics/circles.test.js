import { jest } from '@jest/globals';
import fc from 'fast-check';
import { layOutLabel } from '../../../src/services/topics/circleLabels.js';
import { createCircleWorld } from '../../../src/services/topics/createCircleWorld.js';
import { createSimulation } from '../../../src/services/topics/createSimulation.js';
import { layOutTopicCircles } from '../../../src/services/topics/topicCircles.js';
import { createFakeAccelerometer } from '../../fakes/accelerometer.js';

const HEIGHT = 284;
const FRAME_MS = 1_000 / 60;
const MAX_SETTLING_STEP_COUNT = 1_200;
const PROPERTY_OPTIONS = { seed: 5, numRuns: 20 };
const SINGLE_CIRCLE = { circles: [{ x: 150, y: 100, radius: 40 }], width: 300, height: 200 };

function createLayout(counts, width, name = 'Work') {
  const topicCounts = [...counts].sort((a, b) => b - a).map((count) => ({ name, count }));
  return {
    circles: layOutTopicCircles({ topicCounts, width, height: HEIGHT }),
    width,
    height: HEIGHT,
  };
}

const layoutArbitrary = fc
  .tuple(
    fc.array(fc.integer({ min: 1, max: 60 }), { minLength: 1, maxLength: 14, size: 'max' }),
    fc.integer({ min: 260, max: 370 }),
  )
  .map(([counts, width]) => createLayout(counts, width));
const componentArbitrary = fc.integer({ min: -20, max: 20 }).map((tenths) => tenths / 10);
const gravitiesArbitrary = fc.array(fc.record({ x: componentArbitrary, y: componentArbitrary }), {
  maxLength: 5,
});

function runSteps(world, stepCount) {
  for (let index = 0; index < stepCount; index += 1) world.step();
}

function runUntilSettled(world) {
  for (let index = 0; index < MAX_SETTLING_STEP_COUNT && !world.isSettled(); index += 1) {
    world.step();
  }
}

function getMaxOverlap({ circles }, positions) {
  const overlaps = positions.flatMap((first, firstIndex) =>
    positions.slice(0, firstIndex).map((second, secondIndex) => {
      const distance = Math.hypot(first.x - second.x, first.y - second.y);
      return circles[firstIndex].radius + circles[secondIndex].radius - distance;
    }),
  );
  return Math.max(0, ...overlaps);
}

describe('layout', () => {
  test('many topics are reduced to the ten most frequent', () => {
    const counts = Array.from({ length: 30 }, (_, index) => index + 1);

    const { circles } = createLayout(counts, 330);

    expect(circles.map(({ count }) => count)).toEqual([30, 29, 28, 27, 26, 25, 24, 23, 22, 21]);
  });

  test('the least frequent topics are omitted when that makes long names legible', () => {
    const { circles } = createLayout(Array(10).fill(2), 330, 'Relationships');

    expect(circles.length).toBeLessThan(10);
    expect(circles.filter(({ label }) => !label.hasWholeWords)).toEqual([]);
  });

  test.each([
    ['Work', 24, { lines: ['Work'], fontSize: 12, hasWholeWords: true }],
    ['Work', 96, { lines: ['Work'], fontSize: 19, hasWholeWords: true }],
    ['Self-worth', 26, { lines: ['Self-', 'worth'], hasWholeWords: true }],
    ['Perfectionism', 28, { lines: ['Perfec-', 'tionism'], fontSize: 11 }],
    ['Procrastination', 24, { lines: ['Procrastination'], fontSize: 11, hasWholeWords: false }],
  ])('the label %s in radius %d is %j', (name, radius, expected) => {
    expect(layOutLabel(name, radius)).toMatchObject(expected);
  });
});

describe('world', () => {
  test('after any shaking the circles settle without overlap', () => {
    fc.assert(
      fc.property(layoutArbitrary, gravitiesArbitrary, (layout, gravities) => {
        const world = createCircleWorld(layout);
        for (const gravity of [...gravities, { x: 0, y: 1 }]) {
          world.setGravity(gravity);
          runSteps(world, 20);
        }
        runUntilSettled(world);

        expect(world.isSettled()).toBe(true);
        expect(getMaxOverlap(layout, world.getPositions())).toBeLessThan(1);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('a circle dragged far outside stops at the edge of the canvas', () => {
    const world = createCircleWorld(SINGLE_CIRCLE);

    world.startDrag(0);
    world.moveDrag(0, { x: 5_000, y: -5_000 });
    runSteps(world, 60);

    const [{ x, y }] = world.getPositions();
    expect([Math.round(x), Math.round(y)]).toEqual([259, 41]);
  });

  test('dragging the largest circle into each corner pushes no other circle into one', () => {
    const layout = createLayout([40, 12, 9, 6, 4, 2, 1, 1, 1, 1], 260);
    const world = createCircleWorld(layout);

    world.startDrag(0);
    for (const [x, y] of [
      [-900, 900],
      [900, 900],
      [900, -900],
      [-900, -900],
    ]) {
      world.moveDrag(0, { x, y });
      runSteps(world, 40);
    }
    world.endDrag();
    runUntilSettled(world);

    expect(getMaxOverlap(layout, world.getPositions())).toBeLessThan(1);
  });

  test('a circle that is held still does not settle', () => {
    const world = createCircleWorld(SINGLE_CIRCLE);

    world.startDrag(0);
    runSteps(world, 120);

    expect(world.isSettled()).toBe(false);
  });
});

describe('simulation', () => {
  function startSimulation() {
    const accelerometer = createFakeAccelerometer();
    const onPositions = jest.fn();
    const simulation = createSimulation({ layout: SINGLE_CIRCLE, accelerometer, onPositions });
    simulation.start();
    return { simulation, accelerometer, getPosition: () => onPositions.mock.lastCall[0][0] };
  }

  function setFrameInterval(intervalMs) {
    globalThis.requestAnimationFrame = (callback) =>
      setTimeout(() => callback(Date.now()), intervalMs);
    globalThis.cancelAnimationFrame = (frameId) => clearTimeout(frameId);
  }

  beforeEach(() => {
    jest.useFakeTimers();
    setFrameInterval(FRAME_MS);
  });
  afterEach(() => jest.useRealTimers());

  test('no frame is requested once the circles have settled', () => {
    startSimulation();

    jest.advanceTimersByTime(5_000);

    expect(jest.getTimerCount()).toBe(0);
  });

  test('a tilt wakes settled circles and moves them downhill', () => {
    const { accelerometer, getPosition } = startSimulation();
    jest.advanceTimersByTime(5_000);

    accelerometer.emitGravity({ x: -0.7, y: 0.7 });
    jest.advanceTimersByTime(5_000);

    expect(getPosition().x).toBeLessThan(42);
  });

  test('sensor noise does not wake settled circles', () => {
    const { accelerometer } = startSimulation();
    jest.advanceTimersByTime(5_000);

    accelerometer.emitGravity({ x: 0.03, y: 0.97 });

    expect(jest.getTimerCount()).toBe(0);
  });

  test('circles fall no faster on a 120 Hz screen', () => {
    const getHeightAfterFall = (intervalMs) => {
      setFrameInterval(intervalMs);
      const { simulation, getPosition } = startSimulation();
      jest.advanceTimersByTime(192);
      simulation.stop();
      return getPosition().y;
    };

    expect(Math.abs(getHeightAfterFall(8) - getHeightAfterFall(16))).toBeLessThan(5);
  });

  test('stop ends the sensor and the frames', () => {
    const { simulation, accelerometer } = startSimulation();

    simulation.stop();

    expect([accelerometer.isRunning(), jest.getTimerCount()]).toEqual([false, 0]);
  });
});
