import { sortNewestFirst } from 'afterword-functions/domain/sorting';
import { i18n } from '../../locales/i18n.js';
import { getSessionTitle } from '../sessions/sessionTitles.js';

/**
 * Resolves to a map from session ID to `{ session, title, fileName }`, oldest first. A file name is
 * a date and a number, so no text of the user becomes part of a path.
 */
export async function describeSessions({ records, dates }) {
  const sessions = sortNewestFirst(await records.getAll('sessions'), 'recordedAt').reverse();
  await records.load('appointments');
  return new Map(
    sessions.map((session, index) => {
      const { therapistLabel } = records.getLoaded('appointments', session.appointmentId) ?? {};
      const title = getSessionTitle({ session, therapistLabel, t: i18n.t });
      const fileName = `${dates.getLocalDate(session.recordedAt)}-session-${index + 1}`;
      return [session.id, { session, title, fileName }];
    }),
  );
}
