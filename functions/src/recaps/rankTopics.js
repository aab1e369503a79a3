import { mentionsSelfHarm } from '../../domain/selfHarm.js';
import { createTopic, THEME_IDS } from '../../domain/themes.js';

/** A name that the user chose keeps its case, because it may be a proper noun. */
function getInlineName({ id, name }) {
  return THEME_IDS.includes(id) && createTopic(id).name === name ? name.toLowerCase() : name;
}

/**
 * Returns the topics of the records `sources` as `{ id, name, inlineName, count }`, most mentioned
 * first. Mentions have no rank, so ties follow the default titles, which name the main themes.
 */
export function rankTopics({ topics, topicMentions }, sources) {
  const sourceIds = new Set(sources.map(({ id }) => id));
  const mentions = topicMentions.filter(({ sourceId }) => sourceIds.has(sourceId));
  const titles = sources
    .map(({ defaultTitle }) => defaultTitle)
    .join()
    .toLowerCase();
  function getTitleIndex({ name }) {
    const index = titles.indexOf(name.toLowerCase());
    return index === -1 ? titles.length : index;
  }
  return topics
    .map((topic) => ({
      id: topic.id,
      name: topic.name,
      inlineName: getInlineName(topic),
      count: mentions.filter(({ topicId }) => topicId === topic.id).length,
    }))
    .filter(({ name, count }) => count > 0 && !mentionsSelfHarm(name))
    .sort(
      (first, second) => second.count - first.count || getTitleIndex(first) - getTitleIndex(second),
    );
}
