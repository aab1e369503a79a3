const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const MINUTES_ASLEEP = [432, 468, 395, 505, 447, 455, 342, 410, 462, 318, 401, 475, 356, 490];

/** Returns two weeks of asleep intervals for the fake health store, each ending at 11:00 UTC. */
export function buildSampleSleep(now) {
  const latestEndMs = new Date(now).setUTCHours(11, 0, 0, 0);
  return MINUTES_ASLEEP.map((minutes, index) => {
    const endMs = latestEndMs - index * DAY_MS;
    return { startMs: endMs - minutes * MINUTE_MS, endMs };
  });
}
