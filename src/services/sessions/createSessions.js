import { MAX_SESSION_SEC, MAX_SHORT_TEXT_LENGTH } from 'afterword-functions/domain/limits';
import { createSessionCleanup } from './createSessionCleanup.js';
import { finishWithoutAudio } from './finishWithoutAudio.js';

/** Sorts a moment that the user made after those of the analysis. */
const USER_MOMENT_RANK = 10_000;

/** What the user does to a recorded session, beyond editing a field. */
export function createSessions(dependencies) {
  const { records, localRecordings, playback } = dependencies;
  const cleanup = createSessionCleanup(dependencies);

  /** Deletes a session and all that derives from it. The server's copy follows through the outbox. */
  async function remove(sessionId) {
    await records.remove('sessions', sessionId);
    await cleanup.runCleanup();
  }

  /** Deletes the audio and keeps the text. Until a session is ready, its audio is all it has. */
  async function removeAudio(sessionId) {
    const session = await records.get('sessions', sessionId);
    if (session?.status !== 'ready') {
      throw new Error(`status of session ${sessionId} must be ready, found ${session?.status}`);
    }
    if (playback.store.getState().sessionId === sessionId) playback.close();
    await localRecordings.remove(sessionId);
  }

  /** Makes a key moment of one transcript segment. */
  function createKeyMoment(session, { startSec, text }) {
    return records.create('keyMoments', {
      sessionId: session.id,
      startSec: Math.min(startSec, MAX_SESSION_SEC),
      quote: Array.from(text).slice(0, MAX_SHORT_TEXT_LENGTH).join(''),
      note: '',
      source: 'transcript',
      rank: USER_MOMENT_RANK,
      createdAt: session.recordedAt,
    });
  }

  /** Sync never drops written text, so the item survives a deletion that reaches the server first. */
  function acceptHomework({ id, text }) {
    return records.update('homework', id, { status: 'open', text });
  }

  return {
    remove,
    removeAudio,
    createKeyMoment,
    acceptHomework,
    finishWithoutAudio: (sessionId) => finishWithoutAudio(dependencies, sessionId),
    start: cleanup.start,
    stop: cleanup.stop,
  };
}
