/**
 * A `NudgeSender` that records its `calls` and delivers only on `fireNext`. `permissionAnswer` is
 * what the user chooses in the system's dialog.
 */
export function createFakeNudgeSender() {
  const scheduledById = new Map();
  const openListeners = new Set();
  const sender = {
    calls: [],
    delivered: [],
    permission: 'undetermined',
    permissionAnswer: 'granted',

    getPermission: async () => sender.permission,
    async requestPermission() {
      sender.calls.push({ name: 'requestPermission' });
      if (sender.permission === 'undetermined') sender.permission = sender.permissionAnswer;
    },
    async schedule(nudge) {
      sender.calls.push({ name: 'schedule', nudge });
      if (sender.permission === 'granted') scheduledById.set(nudge.id, nudge);
    },
    async cancel(id) {
      sender.calls.push({ name: 'cancel', id });
      scheduledById.delete(id);
    },
    listScheduledIds: async () => [...scheduledById.keys()],
    dismissDelivered: async () => void (sender.delivered = []),
    subscribeToOpens(listener) {
      openListeners.add(listener);
      return () => openListeners.delete(listener);
    },

    /** Returns the scheduled nudges, earliest first. */
    getScheduled: () =>
      [...scheduledById.values()].sort((a, b) => a.scheduledFor.localeCompare(b.scheduledFor)),

    /** Delivers the earliest nudge and returns it. */
    fireNext() {
      const [nudge] = sender.getScheduled();
      if (!nudge) throw new Error('No nudge is scheduled');
      scheduledById.delete(nudge.id);
      sender.delivered.push(nudge);
      return nudge;
    },

    /** Taps a delivered nudge. */
    open: (nudge) => openListeners.forEach((listener) => listener(nudge.url)),
  };
  return sender;
}
