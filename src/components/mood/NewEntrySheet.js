import { getInstant } from 'afterword-functions/domain/localDates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNoteDraft } from '../../hooks/mood/useNoteDraft.js';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useToday } from '../../hooks/useNow.js';
import { useTimeZone } from '../../hooks/useProfile.js';
import { useServices } from '../../hooks/useServices.js';
import { getNoteDraftId } from '../../services/mood/noteDraftIds.js';
import { MoodFormSheet } from './MoodFormSheet.js';

const MISSED_DAY_TIME = '12:00';

/** A check-in for now, or for `localDate` when that day is over. `face` and `localDate` may be null. */
export function NewEntrySheet({ face, localDate }) {
  const { t } = useTranslation();
  const { mood, clock } = useServices();
  const { showToast } = useFeedback();
  const timeZone = useTimeZone();
  const today = useToday();
  const [isMissedDay] = useState(localDate !== null && localDate < today);
  const [initialEntry] = useState(() => {
    const at = isMissedDay
      ? getInstant({ localDate, localTime: MISSED_DAY_TIME, timeZone })
      : clock.now();
    return { face, note: null, at: at.toISOString(), localDate: isMissedDay ? localDate : today };
  });

  const missedDate = isMissedDay ? localDate : null;
  const draftId = getNoteDraftId({ missedDate });
  const draft = useNoteDraft(draftId);
  if (draft === undefined) return null;

  async function saveEntry({ fields }) {
    await (isMissedDay ? mood.addEntry(fields) : mood.checkIn(fields));
    showToast({ message: t('mood.form.saved') });
  }

  return (
    <MoodFormSheet
      title={t(isMissedDay ? 'mood.form.pastQuestion' : 'mood.checkIn.question')}
      initialEntry={initialEntry}
      draft={{ id: draftId, text: draft?.text, baseRecord: null, missedDate }}
      hasTimeFields={isMissedDay}
      onSave={saveEntry}
    />
  );
}
