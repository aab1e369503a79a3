import { useTranslation } from 'react-i18next';
import { getSessionTitle } from '../../services/sessions/sessionTitles.js';
import { useRecords } from '../useRecords.js';

/** Returns `getTitle(session)`. */
export function useSessionTitles() {
  const { t } = useTranslation();
  const appointments = useRecords('appointments');
  return (session) => {
    const appointment = appointments?.find(({ id }) => id === session.appointmentId);
    return getSessionTitle({ session, therapistLabel: appointment?.therapistLabel, t });
  };
}
