import { i18n } from '../../locales/i18n.js';

/** Returns the prompts shown until a session has produced its own, as `[{ id, text }]`. */
export function listGeneralPrompts() {
  const textsById = i18n.t('reflect.generalPrompts', { returnObjects: true });
  return Object.entries(textsById).map(([id, text]) => ({ id, text }));
}

/** Returns `{ id, text }`, or null when `id` is not the ID of a general prompt. */
export function findGeneralPrompt(id) {
  return listGeneralPrompts().find((prompt) => prompt.id === id) ?? null;
}
