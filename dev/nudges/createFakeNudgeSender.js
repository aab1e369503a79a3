/**
 * A `NudgeSender` that records its `calls` and delivers only on `fireNext`. `permissionAnswer` is
 * what the user chooses in the system's dialog.
 */
export function createFakeNudgeSender() {
  const scheduledById = new Map();
  const openListeners = new Set();
  let unhandledUrl = null;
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
      if (unhandledUrl !== null) listener(unhandledUrl);
      unhandledUrl = null;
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

    /** Taps a delivered nudge. With no listener yet, the tap is kept, as the system keeps it. */
    open({ url }) {
      if (openListeners.size === 0) unhandledUrl = url;
      openListeners.forEach((listener) => listener(url));
    },
  };
  return sender;
}
