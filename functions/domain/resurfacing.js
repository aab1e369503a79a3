import { mentionsSelfHarm } from './selfHarm.js';

/** Records are immutable, so each is read once however often recaps and nudges are updated. */
const selfHarmByRecord = new WeakMap();

/** Returns whether `record`, a reflection or a homework item, mentions self-harm. */
export function recordMentionsSelfHarm(record) {
  if (!selfHarmByRecord.has(record)) {
    selfHarmByRecord.set(record, mentionsSelfHarm(record.body ?? record.text));
  }
  return selfHarmByRecord.get(record);
}

/** Returns whether content of `sessionId` may appear outside its screen. An unknown ID may not. */
export function canResurfaceSession(sessionId, sessions) {
  return sessions.some(({ id, canResurface }) => id === sessionId && canResurface);
}

/** Returns whether the text of a homework item may appear outside its sheet and its session. */
export function canResurfaceHomework(item, sessions) {
  const hasAllowedSource = item.sessionId === null || canResurfaceSession(item.sessionId, sessions);
  return hasAllowedSource && !recordMentionsSelfHarm(item);
}
