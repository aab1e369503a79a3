export function createFakeAccelerometer() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    isRunning: () => listeners.size > 0,
    emitGravity: (gravity) => listeners.forEach((listener) => listener(gravity)),
  };
}
