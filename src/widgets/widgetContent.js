import { MOOD_FACES } from 'afterword-functions/domain/collections';
import { i18n } from '../locales/i18n.js';
import { COLORS } from '../theme/colors.js';

// What each widget says and opens on both platforms. iOS stores it in a property list, which
// cannot hold null.

export function getCheckInContent() {
  return {
    title: i18n.t('widgets.checkIn.title'),
    url: 'afterword://check-in',
    faces: MOOD_FACES.map((face) => {
      const name = i18n.t(`common.faces.${face}`);
      const label = i18n.t('widgets.checkIn.face', { face: name });
      return { face, name, label, url: `afterword://check-in?face=${face}` };
    }),
  };
}

/** `week` is a result of `summarizeWeek`, or null for none. A count of zero is not shown. */
export function getShowingUpContent(week) {
  const { reflectionCount = 0, homeworkCount = 0 } = week ?? {};
  const { lavender, mint } = COLORS.light.pastel;
  const rows = [
    {
      count: reflectionCount,
      text: i18n.t('widgets.showingUp.reflections', { count: reflectionCount }),
      color: lavender,
    },
    { count: homeworkCount, text: i18n.t('widgets.showingUp.homework'), color: mint },
  ].filter(({ count }) => count > 0);
  const emptyText = i18n.t('widgets.showingUp.empty');
  const summary = rows.map(({ count, text }) => `${count} ${text}`).join(', ');
  return {
    title: i18n.t('widgets.showingUp.title'),
    subtitle: i18n.t('widgets.showingUp.subtitle'),
    rows,
    emptyText,
    label: rows.length > 0 ? i18n.t('widgets.showingUp.summary', { rows: summary }) : emptyText,
    url: 'afterword://reflect',
  };
}

export function getRecordContent() {
  return {
    title: i18n.t('widgets.record.title'),
    subtitle: i18n.t('widgets.record.subtitle'),
    label: i18n.t('widgets.record.label'),
    url: 'afterword://record',
  };
}
