import { canResurfaceHomework } from 'afterword-functions/domain/resurfacing';
import { sortNewestFirst } from 'afterword-functions/domain/sorting';

const LATEST_DATE = '9999-12-31';

/** An older suggestion stays on its session's screen, so that ignored ones do not pile up. */
const RECENT_SESSION_COUNT = 3;

function getSortKey({ dueDate, createdAt }) {
  return `${dueDate ?? LATEST_DATE} ${createdAt}`;
}

/** Returns the open items by due date. Those without one come last. */
export function listOpenHomework(homework) {
  return homework
    .filter(({ status }) => status === 'open')
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

function listDoneHomework(homework) {
  const doneItems = homework.filter(({ status }) => status === 'done');
  return sortNewestFirst(doneItems, 'doneAt');
}

/** Returns the suggestions that may be shown outside their session, newest first. */
export function listSuggestedHomework(homework, sessions) {
  const recentSessions = sortNewestFirst(sessions, 'recordedAt').slice(0, RECENT_SESSION_COUNT);
  const suggestions = homework.filter(
    (item) => item.status === 'suggested' && canResurfaceHomework(item, recentSessions),
  );
  return sortNewestFirst(suggestions, 'createdAt');
}

/** Returns the rows of the homework list: each group of items after its `{ id, section }`. */
export function listHomeworkRows(homework, sessions) {
  const itemsBySection = {
    open: listOpenHomework(homework),
    suggested: listSuggestedHomework(homework, sessions),
    done: listDoneHomework(homework),
  };
  return Object.entries(itemsBySection)
    .filter(([, items]) => items.length > 0)
    .flatMap(([section, items]) => [{ id: section, section }, ...items]);
}
