/** Returns a function that calls `load` once and shares its result. A rejection is not kept. */
export function memoizeAsync(load) {
  let promise = null;
  return function getResult() {
    promise ??= load().catch((error) => {
      promise = null;
      throw error;
    });
    return promise;
  };
}
