import { createTopic, detectThemes, THEME_IDS } from 'afterword-functions/domain/themes';
import pLimit from 'p-limit';
import { getMentionId } from './mentionIds.js';

const MAX_TOPIC_COUNT = 3;

function detectTopicIds(reflection) {
  if (reflection === null) return [];
  return detectThemes(reflection.body)
    .slice(0, MAX_TOPIC_COUNT)
    .map(({ themeId }) => themeId);
}

/** Keeps the topic mentions of reflections equal to the themes of their text, in the background. */
export function createTagger({ records, outbox, sync, logger }) {
  const runExclusively = pLimit(1);
  let unsubscribe = null;
  let isStopped = false;

  async function createMention({ id, topicId, reflection }) {
    // Creating an existing topic changes nothing, here or on the server, so a rename is kept.
    await records.create('topics', createTopic(topicId), { id: topicId });
    const source = { sourceType: 'reflection', sourceId: reflection.id, at: reflection.createdAt };
    await records.create('topicMentions', { topicId, ...source }, { id });
  }

  /** Idempotent. A deleted reflection loses all of its mentions. */
  async function updateMentions(reflectionId) {
    await records.load('topicMentions');
    const reflection = await records.get('reflections', reflectionId);
    const topicIds = detectTopicIds(reflection);
    for (const topicId of THEME_IDS) {
      const id = getMentionId({ records, reflectionId, topicId });
      const hasMention = records.getLoaded('topicMentions', id) !== null;
      const isDetected = topicIds.includes(topicId);
      if (isDetected && !hasMention) await createMention({ id, topicId, reflection });
      if (!isDetected && hasMention) await records.remove('topicMentions', id);
    }
  }

  function scheduleTagging(reflectionId) {
    if (!isStopped) runExclusively(updateMentions, reflectionId).catch(logger.error);
  }

  /** The original now holds the other phone's text, so that phone's mentions are pulled first. */
  async function handleConflictCopy({ collection, recordId, copyId }) {
    if (collection !== 'reflections') return;
    scheduleTagging(copyId);
    await sync.syncNow();
    scheduleTagging(recordId);
  }

  /** Resolves once all scheduled tagging has ended. */
  function waitForTagging() {
    return runExclusively(() => {});
  }

  function start() {
    unsubscribe = records.subscribeToConflictCopies(handleConflictCopy);
    // The app may have been killed between saving a reflection and tagging it.
    for (const { collection, recordId } of outbox.store.getState().entries) {
      if (collection === 'reflections') scheduleTagging(recordId);
    }
  }

  function stop() {
    isStopped = true;
    unsubscribe?.();
    return waitForTagging();
  }

  return { scheduleTagging, waitForTagging, start, stop };
}
