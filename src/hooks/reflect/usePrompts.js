import { mentionsSelfHarm } from 'afterword-functions/domain/selfHarm';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { findGeneralPrompt } from '../../services/prompts/generalPrompts.js';
import { listOpenPrompts } from '../../services/prompts/openPrompts.js';
import { useDateFormat } from '../useDateFormat.js';
import { useProfile } from '../useProfile.js';
import { useRecord, useRecords } from '../useRecords.js';

/** Returns the prompts to offer, newest first, or undefined while they load. */
export function useOpenPrompts() {
  const prompts = useRecords('prompts');
  const sessions = useRecords('sessions');
  const reflections = useRecords('reflections');
  const dismissedIds = useProfile()?.dismissedGeneralPromptIds;
  return useMemo(() => {
    if (!prompts || !sessions || !reflections) return undefined;
    const dismissedGeneralPromptIds = dismissedIds ?? [];
    return listOpenPrompts({ prompts, sessions, reflections, dismissedGeneralPromptIds });
  }, [prompts, sessions, reflections, dismissedIds]);
}

/** Returns the prompt, or null when it is loading, deleted, or may not resurface. */
export function usePrompt(promptId) {
  const prompt = useRecord('prompts', promptId);
  const session = useRecord('sessions', prompt?.sourceSessionId);
  const isQuotable = useMemo(() => Boolean(prompt) && !mentionsSelfHarm(prompt.text), [prompt]);
  if (prompt) return isQuotable && session?.canResurface ? prompt : null;
  return promptId ? findGeneralPrompt(promptId) : null;
}

/** Returns the line that says where `prompt` comes from. */
export function usePromptSource(prompt) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const session = useRecord('sessions', prompt?.sourceSessionId);
  if (!session) return t('reflect.prompt.general');
  return t('reflect.prompt.fromSession', { date: formatDate(session.recordedAt) });
}
