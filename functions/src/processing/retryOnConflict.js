import { GrpcStatus } from 'firebase-admin/firestore';
import { HttpError } from '../http/HttpError.js';

const MAX_ATTEMPT_COUNT = 25;

/** The codes of a write whose precondition no longer holds. */
const CONFLICT_CODES = new Set([
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
]);

/**
 * Runs `readAndWrite` again while its write loses to another writer. A write with a precondition
 * holds no lock between read and commit, so a conflict costs milliseconds, whereas contended
 * transactions back off for seconds. Each round has a winner, so no delay is needed.
 */
export async function retryOnConflict(readAndWrite) {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await readAndWrite();
    } catch (error) {
      if (!CONFLICT_CODES.has(error.code)) throw error;
      if (attemptCount === MAX_ATTEMPT_COUNT) {
        throw new HttpError(503, 'write-conflict', `write conflicted ${attemptCount} times`);
      }
    }
  }
}
