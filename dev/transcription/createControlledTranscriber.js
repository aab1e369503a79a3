import { setTimeout as delay } from 'node:timers/promises';
import { getUserRef } from 'afterword-functions/src/firestore/userRecords';
import { FieldValue } from 'firebase-admin/firestore';
import { TRANSCRIBERS } from './transcribers.js';

/** Tests may reuse a developer's stack, and must not get the transcriber selected for it. */
const TEST_EMAIL_SUFFIX = '@example.com';

/**
 * Creates a transcriber that follows the document `devControls/{uid}`, so that one emulator serves
 * every test: `{ transcriber, delayMs, failingChunkIndex, remainingFailureCount }`, all optional.
 */
export function createControlledTranscriber({ firestore, defaultName }) {
  return {
    async transcribeAudio(samples, chunkKey) {
      const [controls, user] = await firestore.getAll(
        firestore.collection('devControls').doc(chunkKey.uid),
        getUserRef(firestore, chunkKey.uid),
      );
      const {
        transcriber = user.get('email').endsWith(TEST_EMAIL_SUFFIX) ? 'scripted' : defaultName,
        delayMs = 0,
        failingChunkIndex,
        remainingFailureCount = 0,
      } = controls.data() ?? {};

      await delay(delayMs);
      if (chunkKey.chunkIndex === failingChunkIndex && remainingFailureCount > 0) {
        await controls.ref.update({ remainingFailureCount: FieldValue.increment(-1) });
        throw new Error(`devControls.failingChunkIndex is ${failingChunkIndex}`);
      }
      return TRANSCRIBERS[transcriber].transcribeAudio(samples, chunkKey);
    },
  };
}
