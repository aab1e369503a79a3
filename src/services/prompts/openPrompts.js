import { countDaysBetween } from 'afterword-functions/domain/localDates';
import { mentionsSelfHarm } from 'afterword-functions/domain/selfHarm';
import { sortNewestFirst } from 'afterword-functions/domain/sorting';
import { listGeneralPrompts } from './generalPrompts.js';

/** The prompts of three sessions. Older unanswered ones expire instead of accumulating. */
const MAX_OPEN_PROMPT_COUNT = 9;

/**
 * Returns the prompts that are neither answered nor dismissed, newest first. They are the general
 * prompts, which have no `sourceSessionId`, until a session that may resurface has its own.
 */
export function listOpenPrompts({ prompts, sessions, reflections, dismissedGeneralPromptIds }) {
  const answeredIds = new Set(reflections.map((reflection) => reflection.promptId));
  const sessionIds = new Set(
    sessions.filter(({ canResurface }) => canResurface).map(({ id }) => id),
  );
  const sessionPrompts = prompts.filter((prompt) => sessionIds.has(prompt.sourceSessionId));
  if (sessionPrompts.length === 0) {
    return listGeneralPrompts().filter(
      ({ id }) => !answeredIds.has(id) && !dismissedGeneralPromptIds.includes(id),
    );
  }
  return sortNewestFirst(sessionPrompts, 'createdAt')
    .slice(0, MAX_OPEN_PROMPT_COUNT)
    .filter(
      ({ id, dismissed, text }) => !dismissed && !answeredIds.has(id) && !mentionsSelfHarm(text),
    );
}

/** Returns the item of `items` for `localDate`, in a cycle that advances each day. */
export function pickForDate(items, localDate, offset = 0) {
  return items[(countDaysBetween('1970-01-01', localDate) + offset) % items.length];
}

/** Returns one of the newest session's open prompts, a different one each day, or null. */
export function pickTodayPrompt(openPrompts, today) {
  if (openPrompts.length === 0) return null;
  const { sourceSessionId } = openPrompts[0];
  const newestPrompts = openPrompts.filter((prompt) => prompt.sourceSessionId === sourceSessionId);
  return pickForDate(newestPrompts, today);
}
