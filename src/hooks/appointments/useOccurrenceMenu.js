import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAction } from '../useAction.js';
import { useDateFormat } from '../useDateFormat.js';
import { useFeedback } from '../useFeedback.js';
import { useServices } from '../useServices.js';

/** Returns `openMenu(occurrence)`, which offers to move or skip that one date. */
export function useOccurrenceMenu() {
  const { t } = useTranslation();
  const router = useRouter();
  const { appointments } = useServices();
  const { choose, showToast } = useFeedback();
  const { formatDate, formatLongDate } = useDateFormat();
  const [restoreOccurrence] = useAction(appointments.restoreOccurrence);

  async function skipOccurrence(occurrence) {
    await appointments.skipOccurrence(occurrence);
    showToast({
      message: t('appointments.occurrence.skipped', { date: formatDate(occurrence.date) }),
      action: { label: t('common.undo'), onPress: () => restoreOccurrence(occurrence) },
    });
  }

  const [openMenu] = useAction(async (occurrence) => {
    const { appointmentId: id, date } = occurrence;
    const choice = await choose({
      title: formatLongDate(date),
      message: t('appointments.occurrence.message'),
      options: [
        { value: 'move', label: t('appointments.occurrence.move'), icon: 'swap-horizontal' },
        {
          value: 'skip',
          label: t('appointments.occurrence.skip'),
          icon: 'play-skip-forward-outline',
        },
      ],
    });
    if (choice === 'move')
      router.push({ pathname: '/settings/appointments/move', params: { id, date } });
    if (choice === 'skip') await skipOccurrence(occurrence);
  });
  return openMenu;
}
