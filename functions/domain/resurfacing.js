import { mentionsSelfHarm } from './selfHarm.js';

/** Returns whether content of `sessionId` may appear outside its screen. An unknown ID may not. */
export function canResurfaceSession(sessionId, sessions) {
  return sessions.some(({ id, canResurface }) => id === sessionId && canResurface);
}

/** Returns whether the text of a homework item may appear outside its sheet and its session. */
export function canResurfaceHomework({ sessionId, text }, sessions) {
  return (
    (sessionId === null || canResurfaceSession(sessionId, sessions)) && !mentionsSelfHarm(text)
  );
}
