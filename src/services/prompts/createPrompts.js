import { findGeneralPrompt } from './generalPrompts.js';

export function createPrompts({ uid, records, getProfile }) {
  /** A general prompt has no record, so its dismissal is stored on the profile. */
  function setDismissed(promptId, isDismissed) {
    if (findGeneralPrompt(promptId) === null) {
      return records.update('prompts', promptId, { dismissed: isDismissed });
    }
    const otherIds = getProfile().dismissedGeneralPromptIds.filter((id) => id !== promptId);
    const dismissedGeneralPromptIds = isDismissed ? [...otherIds, promptId] : otherIds;
    return records.update('profile', uid, { dismissedGeneralPromptIds });
  }

  return { setDismissed };
}
