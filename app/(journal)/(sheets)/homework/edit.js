import { findNextOccurrence } from 'afterword-functions/domain/appointments';
import { useLocalSearchParams } from 'expo-router';
import { EditHomeworkSheet } from '../../../../src/components/homework/EditHomeworkSheet.js';
import { MissingHomeworkSheet } from '../../../../src/components/homework/HomeworkSheet.js';
import { useNow } from '../../../../src/hooks/useNow.js';
import { useTimeZone } from '../../../../src/hooks/useProfile.js';
import { useRecord, useRecords } from '../../../../src/hooks/useRecords.js';

export default function EditHomeworkRoute() {
  const { id } = useLocalSearchParams();
  const item = useRecord('homework', id);
  const appointments = useRecords('appointments');
  const now = useNow();
  const timeZone = useTimeZone();
  if (item === undefined || appointments === undefined) return null;
  if (id && item === null) return <MissingHomeworkSheet />;
  const occurrence = findNextOccurrence({ appointments, now, timeZone });
  return <EditHomeworkSheet item={item} nextAppointmentDate={occurrence?.date} />;
}
