import { countCharacters, MAX_LABEL_LENGTH } from './limits.js';
import { detectSelfHarmLanguage } from './selfHarm.js';
import { createTopic, THEME_IDS } from './themes.js';

const DEFAULT_TOPIC_NAMES = new Set(THEME_IDS.map((themeId) => createTopic(themeId).name));

/**
 * Returns a title such as "Boundaries and work" from the first two of `topicNames`, or null when
 * there is none. A name that the user chose keeps its case, because it may be a proper noun.
 */
export function createSessionTitle(topicNames) {
  const [firstName, secondName] = topicNames.filter((name) => !detectSelfHarmLanguage(name));
  if (!secondName) return firstName ?? null;
  const suffix = DEFAULT_TOPIC_NAMES.has(secondName) ? secondName.toLowerCase() : secondName;
  const title = `${firstName} and ${suffix}`;
  return countCharacters(title) <= MAX_LABEL_LENGTH ? title : firstName;
}
