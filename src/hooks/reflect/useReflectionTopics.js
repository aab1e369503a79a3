import { THEME_IDS } from 'afterword-functions/domain/themes';
import { getMentionId } from '../../services/reflections/mentionIds.js';
import { useRecords } from '../useRecords.js';
import { useServices } from '../useServices.js';

/** Returns the topics of a reflection. It looks up each theme, so history size does not matter. */
export function useReflectionTopics(reflectionId) {
  const { records } = useServices();
  const mentions = useRecords('topicMentions');
  const topics = useRecords('topics');
  if (!mentions || !topics) return [];
  return THEME_IDS.filter((topicId) =>
    records.getLoaded('topicMentions', getMentionId({ records, reflectionId, topicId })),
  ).flatMap((topicId) => records.getLoaded('topics', topicId) ?? []);
}
