import { findNextOccurrence } from 'afterword-functions/domain/appointments';
import { useLocalSearchParams } from 'expo-router';
import { EditHomeworkSheet } from '../../../../src/components/homework/EditHomeworkSheet.js';
import { MissingHomeworkSheet } from '../../../../src/components/homework/HomeworkSheet.js';
import { useNow } from '../../../../src/hooks/useNow.js';
import { useOpenedRecord } from '../../../../src/hooks/useOpenedRecord.js';
import { useTimeZone } from '../../../../src/hooks/useProfile.js';
import { useRecords } from '../../../../src/hooks/useRecords.js';

export default function EditHomeworkRoute() {
  const { id } = useLocalSearchParams();
  const item = useOpenedRecord('homework', id);
  const appointments = useRecords('appointments');
  const now = useNow();
  const timeZone = useTimeZone();
  if (item === undefined || appointments === undefined) return null;
  if (id && item === null) return <MissingHomeworkSheet />;
  const occurrence = findNextOccurrence({ appointments, now, timeZone });
  return <EditHomeworkSheet key={id} item={item} nextAppointmentDate={occurrence?.date} />;
}
