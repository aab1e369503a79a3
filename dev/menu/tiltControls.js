const GRAVITIES = {
  'Tilt left': { x: -0.9, y: 0.2 },
  'Tilt right': { x: 0.9, y: 0.2 },
  'Turn upside down': { x: 0, y: -1 },
  'Hold upright': { x: 0, y: 1 },
};

function emitGravity(accelerometer, gravity) {
  if (!accelerometer.isRunning?.()) throw new Error('the preview must be showing Explore');
  accelerometer.emitGravity(gravity);
}

/** Feeds the preview's fake accelerometer. A phone uses its own sensor instead. */
export const TILT_CONTROLS = Object.entries(GRAVITIES).map(([label, gravity]) => ({
  label,
  run: ({ services }) => emitGravity(services.accelerometer, gravity),
}));
