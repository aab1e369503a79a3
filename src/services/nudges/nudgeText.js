import { i18n } from '../../locales/i18n.js';

const MAX_BODY_LENGTH = 160;

function truncate(text) {
  const characters = Array.from(text);
  if (characters.length <= MAX_BODY_LENGTH) return text;
  return `${characters.slice(0, MAX_BODY_LENGTH).join('').trimEnd()}…`;
}

/** Returns the `{ title, body }` of a nudge about `subject`. Discreet text never depends on it. */
export function getNudgeText({ type, text }, style) {
  if (style === 'discreet') {
    return { title: i18n.t('nudges.text.discreetTitle'), body: i18n.t('nudges.text.discreetBody') };
  }
  if (type === 'topic') {
    const title = i18n.t('nudges.text.topicTitle', { name: text });
    return { title, body: i18n.t('nudges.text.topicBody') };
  }
  return { title: i18n.t(`nudges.text.${type}Title`), body: truncate(text) };
}
