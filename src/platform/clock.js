export const clock = {
  now: () => new Date(),
  /** Unaffected by changes to the phone's clock. It may not advance while the phone sleeps. */
  getMonotonicMs: () => performance.now(),
};
