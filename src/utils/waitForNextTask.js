/** Local reads resolve as microtasks, so only a timer lets the screen draw and take touches. */
export function waitForNextTask() {
  return new Promise((resolve) => setTimeout(resolve));
}
