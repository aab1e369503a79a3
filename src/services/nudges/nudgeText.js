import { i18n } from '../../locales/i18n.js';
import { createExcerpt } from '../../utils/excerpt.js';

const MAX_BODY_LENGTH = 160;

/** Returns the `{ title, body }` of a nudge about `subject`. Discreet text never depends on it. */
export function getNudgeText({ type, text }, style) {
  if (style === 'discreet') {
    return { title: i18n.t('nudges.text.discreetTitle'), body: i18n.t('nudges.text.discreetBody') };
  }
  if (type === 'topic') {
    const title = i18n.t('nudges.text.topicTitle', { name: text });
    return { title, body: i18n.t('nudges.text.topicBody') };
  }
  return { title: i18n.t(`nudges.text.${type}Title`), body: createExcerpt(text, MAX_BODY_LENGTH) };
}
