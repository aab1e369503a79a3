import { canStartRecording } from '../../domain/allowance.js';
import { createAllowanceError } from './processingErrors.js';

/** How long after Plus ends a phone may report a session that it recorded offline before then. */
const LATE_SESSION_WINDOW_MS = 7 * 24 * 3_600_000;
const UNPAID_STATUSES = ['pending', 'refunded'];

/** `recordedAt` is only the phone's claim, so each end of Plus covers at most one such session. */
function isLatePlusSession(user, { recordedAt, now }) {
  const { status, expiresAt = null } = user.get('subscription') ?? {};
  if (expiresAt === null || UNPAID_STATUSES.includes(status)) return false;
  return (
    recordedAt < expiresAt &&
    now - new Date(expiresAt) < LATE_SESSION_WINDOW_MS &&
    user.get('lateSessionExpiry') !== expiresAt
  );
}

/**
 * Decides whether a new session is covered by Plus or by the allowance, and throws 402 when it is
 * by neither. Returns the fields of `user` that change, or null for a free session.
 */
export function admitSession(user, { sessionId, recordedAt, now }) {
  const { plan, freeSecondsUsed, subscription } = user.data();
  if (plan === 'plus') return { lastPlusSessionId: sessionId };
  if (isLatePlusSession(user, { recordedAt, now })) {
    return { lastPlusSessionId: sessionId, lateSessionExpiry: subscription.expiresAt };
  }
  if (!canStartRecording({ plan, freeSecondsUsed })) throw createAllowanceError(user);
  return null;
}
