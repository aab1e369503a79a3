import { HttpError } from '../http/HttpError.js';

export function createParameterError(message) {
  return new HttpError(400, 'invalid-parameter', message);
}

/** The status is 402, because 401 and 403 send the user to sign in again. */
export function createAllowanceError(user) {
  return new HttpError(
    402,
    'allowance-spent',
    `the free allowance is spent, freeSecondsUsed is ${user.get('freeSecondsUsed')}`,
  );
}

export function assertUserExists(user) {
  if (!user.exists) throw new HttpError(403, 'account-missing', 'the user document does not exist');
}

export function assertSessionExists(session) {
  if (!session.exists) {
    throw new HttpError(404, 'session-not-found', `sessionId ${session.id} does not exist`);
  }
  if (session.get('isDeleted')) {
    throw new HttpError(410, 'session-deleted', `sessionId ${session.id} is deleted`);
  }
}

export function assertChunkInSession(session, parameterName, chunkIndex) {
  const chunkCount = session.get('chunkCount');
  if (chunkCount !== null && chunkIndex >= chunkCount) {
    throw createParameterError(
      `${parameterName} must be less than chunkCount ${chunkCount}, received ${chunkIndex}`,
    );
  }
}
