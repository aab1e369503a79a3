import { createCircleWorld, STEP_MS } from './createCircleWorld.js';

/** After a long frame the simulation slows down instead of blocking the next one. */
const MAX_STEPS_PER_FRAME = 3;

/** In g. A smaller change is hand tremor or sensor noise, and does not wake the simulation. */
const MIN_GRAVITY_CHANGE = 0.08;

/** In g. It keeps the circles at the bottom of the canvas while the phone lies flat. */
const DOWNWARD_BIAS = 0.15;

/**
 * Runs a circle world on animation frames, under the gravity of `accelerometer`. `onPositions`
 * receives the centres after each frame. No frame is requested while the circles are settled.
 */
export function createSimulation({ layout, accelerometer, onPositions }) {
  const world = createCircleWorld(layout);
  let appliedGravity = { x: 0, y: 1 };
  let unsubscribe = null;
  let frameId = null;
  let simulatedTimeMs = null;

  function runFrame(timeMs) {
    simulatedTimeMs = Math.max(
      simulatedTimeMs ?? timeMs - STEP_MS,
      timeMs - MAX_STEPS_PER_FRAME * STEP_MS,
    );
    const stepCount = Math.round((timeMs - simulatedTimeMs) / STEP_MS);
    for (let index = 0; index < stepCount; index += 1) world.step();
    simulatedTimeMs += stepCount * STEP_MS;
    if (stepCount > 0) onPositions(world.getPositions());
    frameId = world.isSettled() ? null : requestAnimationFrame(runFrame);
  }

  function requestFrames() {
    if (unsubscribe === null || frameId !== null) return;
    simulatedTimeMs = null;
    frameId = requestAnimationFrame(runFrame);
  }

  function applyGravity(gravity) {
    const change = Math.hypot(gravity.x - appliedGravity.x, gravity.y - appliedGravity.y);
    if (change < MIN_GRAVITY_CHANGE) return;
    appliedGravity = gravity;
    world.setGravity({ x: gravity.x, y: gravity.y + DOWNWARD_BIAS });
    requestFrames();
  }

  function start() {
    unsubscribe ??= accelerometer.subscribe(applyGravity);
    requestFrames();
  }

  /** Stops the sensor and the frames. The circles keep their positions for the next `start`. */
  function stop() {
    unsubscribe?.();
    unsubscribe = null;
    if (frameId !== null) cancelAnimationFrame(frameId);
    frameId = null;
    world.endDrag();
  }

  function startDrag(index) {
    world.startDrag(index);
    requestFrames();
  }

  return { start, stop, startDrag, moveDrag: world.moveDrag, endDrag: world.endDrag };
}
