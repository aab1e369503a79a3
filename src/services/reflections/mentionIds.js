/**
 * Returns the ID of the mention of `topicId` in a reflection, whether or not it exists yet.
 * The ID is deterministic, so two phones create one mention and a lookup needs no scan. A deleted
 * ID cannot be reused, so a topic that returns after an edit gets the next suffix.
 * The collection `topicMentions` must be loaded.
 */
export function getMentionId({ records, reflectionId, topicId }) {
  const baseId = `${reflectionId}_${topicId}`;
  let id = baseId;
  for (let suffix = 1; records.isDeleted('topicMentions', id); suffix += 1) {
    id = `${baseId}_${suffix}`;
  }
  return id;
}
