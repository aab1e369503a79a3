import Matter from 'matter-js';

const { Bodies, Body, Composite, Engine, Vector } = Matter;

export const STEP_MS = 1_000 / 60;

const WALL_THICKNESS = 400;

/** matter-js approximates a circle by an inscribed polygon, so the body is slightly larger. */
const BODY_MARGIN = 1;
const GRAVITY_SCALE = 0.0014;

// With friction, unequal masses or the default iterations, circles jam between walls and overlap.
const BODY_OPTIONS = { restitution: 0.4, friction: 0, frictionStatic: 0, frictionAir: 0.015 };
const BODY_MASS = 5;
const SOLVER_OPTIONS = { positionIterations: 20, velocityIterations: 8 };

/** In points a step. It is below the smallest radius, so no circle passes through another. */
const MAX_SPEED = 18;

/** The fraction of its distance to the finger that a dragged circle covers in one step. */
const DRAG_RESPONSE = 0.3;

/** In points a step, per step. The limit keeps a dragged circle from being forced into another. */
const MAX_DRAG_ACCELERATION = 2.5;

/** The circles have settled when none moved SETTLED_DISTANCE in SETTLED_STEP_COUNT steps. */
const SETTLED_DISTANCE = 1;
const SETTLED_STEP_COUNT = 30;

/** Jammed circles can vibrate indefinitely, so this many steps without input also end the motion. */
const MAX_STEPS_WITHOUT_INPUT = 600;

function createWalls(width, height) {
  const offset = WALL_THICKNESS / 2;
  const [outerWidth, outerHeight] = [width + 2 * WALL_THICKNESS, height + 2 * WALL_THICKNESS];
  return [
    [width / 2, -offset, outerWidth, WALL_THICKNESS],
    [width / 2, height + offset, outerWidth, WALL_THICKNESS],
    [-offset, height / 2, WALL_THICKNESS, outerHeight],
    [width + offset, height / 2, WALL_THICKNESS, outerHeight],
  ].map((rectangle) => Bodies.rectangle(...rectangle, { isStatic: true }));
}

function clamp(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

function accelerateToTarget({ body, target }) {
  const velocity = Body.getVelocity(body);
  const targetVelocity = Vector.mult(Vector.sub(target, body.position), DRAG_RESPONSE);
  const change = Vector.sub(targetVelocity, velocity);
  const acceleration = Math.min(Vector.magnitude(change), MAX_DRAG_ACCELERATION);
  Body.setVelocity(body, Vector.add(velocity, Vector.mult(Vector.normalise(change), acceleration)));
}

/** Simulates `circles` (`{ x, y, radius }`) under gravity inside a `width` by `height` box. */
export function createCircleWorld({ circles, width, height }) {
  const engine = Engine.create({
    ...SOLVER_OPTIONS,
    gravity: { x: 0, y: 1, scale: GRAVITY_SCALE },
  });
  const bodies = circles.map(({ x, y, radius }) =>
    Bodies.circle(x, y, radius + BODY_MARGIN, BODY_OPTIONS),
  );
  bodies.forEach((body) => Body.setMass(body, BODY_MASS));
  Composite.add(engine.world, [...bodies, ...createWalls(width, height)]);
  let drag = null;
  let stillStepCount = 0;
  let stepCountSinceInput = 0;
  let referencePositions = getPositions();

  function clampToCanvas({ x, y }, index) {
    const { radius } = circles[index];
    return { x: clamp(x, radius, width - radius), y: clamp(y, radius, height - radius) };
  }

  /** Returns each circle's centre. A collision can push a body into a wall for a few steps. */
  function getPositions() {
    return bodies.map((body, index) => clampToCanvas(body.position, index));
  }

  function updateStillStepCount() {
    const positions = getPositions();
    const hasMoved = positions.some(
      (position, index) =>
        Vector.magnitude(Vector.sub(position, referencePositions[index])) > SETTLED_DISTANCE,
    );
    stillStepCount = hasMoved ? 0 : stillStepCount + 1;
    if (hasMoved) referencePositions = positions;
  }

  /** Advances the simulation by STEP_MS. */
  function step() {
    if (drag !== null) accelerateToTarget(drag);
    for (const body of bodies) {
      if (Body.getSpeed(body) > MAX_SPEED) Body.setSpeed(body, MAX_SPEED);
    }
    Engine.update(engine, STEP_MS);
    stepCountSinceInput += 1;
    updateStillStepCount();
  }

  function resetStepCounts() {
    stillStepCount = 0;
    stepCountSinceInput = 0;
  }

  function setGravity({ x, y }) {
    Object.assign(engine.gravity, { x, y });
    resetStepCounts();
  }

  function startDrag(index) {
    const origin = Vector.clone(bodies[index].position);
    drag = { index, body: bodies[index], origin, target: origin };
  }

  /** `translation` is the finger's offset from where the drag of the circle at `index` started. */
  function moveDrag(index, translation) {
    if (drag?.index !== index) return;
    drag.target = clampToCanvas(Vector.add(drag.origin, translation), index);
  }

  function endDrag() {
    drag = null;
    resetStepCounts();
  }

  function isSettled() {
    if (drag !== null) return false;
    return stillStepCount >= SETTLED_STEP_COUNT || stepCountSinceInput >= MAX_STEPS_WITHOUT_INPUT;
  }

  return { step, getPositions, isSettled, setGravity, startDrag, moveDrag, endDrag };
}
