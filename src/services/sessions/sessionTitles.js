/** Returns the owner's title, else the analyzer's, else one that names the therapist. */
export function getSessionTitle({ session, therapistLabel, t }) {
  const title = session.title || session.defaultTitle;
  if (title) return title;
  return therapistLabel
    ? t('sessions.titleWithTherapist', { therapistLabel })
    : t('sessions.untitled');
}
