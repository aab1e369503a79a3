import { createSessionCleanup } from './createSessionCleanup.js';

/** Sorts a moment that the user made after those of the analysis. */
const USER_MOMENT_RANK = 10_000;

/** What the user does to a recorded session, beyond editing a field. All of it works offline. */
export function createSessions(dependencies) {
  const { records, localRecordings, uploads, playback } = dependencies;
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
    await uploads.removeState(sessionId);
  }

  function createKeyMoment(session, { startSec, quote, note }) {
    return records.create('keyMoments', {
      sessionId: session.id,
      startSec,
      quote,
      note,
      source: 'transcript',
      rank: USER_MOMENT_RANK,
      createdAt: session.recordedAt,
    });
  }

  /** Sync never drops written text, so the item survives a deletion that reaches the server first. */
  function acceptHomework({ id, text }) {
    return records.update('homework', id, { status: 'open', text });
  }

  const { start, stop } = cleanup;
  return { remove, removeAudio, createKeyMoment, acceptHomework, start, stop };
}
