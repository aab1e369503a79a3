import { LIMIT_WARNING_ID } from '../recording/limitWarning.js';

const INSTANTS_NAME = 'nudgeInstants';

/** Longer than any calendar day in any zone. */
const RETENTION_MS = 2 * 86_400_000;

/** Makes the system's scheduled notifications equal to a plan, with as few calls as possible. */
export function createNudgeSchedule({ nudgeSender, localStore }) {
  // Empty at launch, so each launch schedules again: Android drops alarms on a force stop.
  const scheduledJsonById = new Map();

  /** The system reports no delivery, so a nudge whose time has passed counts as delivered. */
  async function listDeliveredInstants(now) {
    const since = new Date(now.getTime() - RETENTION_MS).toISOString();
    const instants = (await localStore.get(INSTANTS_NAME)) ?? [];
    return instants.filter((instant) => instant > since && instant <= now.toISOString());
  }

  async function cancelAllExcept(nudges) {
    // The recorder schedules and cancels its own notification.
    const scheduledIds = (await nudgeSender.listScheduledIds()).filter(
      (id) => id !== LIMIT_WARNING_ID,
    );
    const keptIds = scheduledIds.filter((id) => nudges.some((nudge) => nudge.id === id));
    for (const id of scheduledIds.filter((id) => !keptIds.includes(id))) {
      await nudgeSender.cancel(id);
    }
    return keptIds;
  }

  async function replace({ nudges, deliveredInstants }) {
    const keptIds = await cancelAllExcept(nudges);
    for (const nudge of nudges) {
      const json = JSON.stringify(nudge);
      if (keptIds.includes(nudge.id) && scheduledJsonById.get(nudge.id) === json) continue;
      await nudgeSender.schedule(nudge);
      scheduledJsonById.set(nudge.id, json);
    }
    const instants = [...deliveredInstants, ...nudges.map((nudge) => nudge.scheduledFor)];
    if (instants.length > 0) await localStore.set(INSTANTS_NAME, instants);
    else await localStore.remove(INSTANTS_NAME);
  }

  async function erase() {
    await cancelAllExcept([]);
    await nudgeSender.dismissDelivered();
  }

  return { listDeliveredInstants, replace, erase };
}
