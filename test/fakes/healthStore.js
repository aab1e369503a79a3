/** `promptAnswer` is the HealthAccess that the next prompt gives. `readError` fails each read. */
export function createFakeHealthStore() {
  const healthStore = {
    provider: 'healthConnect',
    access: 'denied',
    promptAnswer: 'granted',
    intervals: [],
    readError: null,
    calls: [],
    async requestAccess() {
      healthStore.calls.push('requestAccess');
      healthStore.access = healthStore.promptAnswer;
      return healthStore.access;
    },
    async getAccess() {
      healthStore.calls.push('getAccess');
      return healthStore.access;
    },
    async readAsleepIntervals({ startMs, endMs }) {
      healthStore.calls.push('readAsleepIntervals');
      if (healthStore.readError) throw healthStore.readError;
      return healthStore.intervals.filter((item) => item.endMs > startMs && item.startMs < endMs);
    },
    openSettings: async () => void healthStore.calls.push('openSettings'),
  };
  return healthStore;
}
