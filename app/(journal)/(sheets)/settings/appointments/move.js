import { localDateSchema } from 'afterword-functions/domain/fieldSchemas';
import { useLocalSearchParams } from 'expo-router';
import { MoveOccurrenceSheet } from '../../../../../src/components/appointments/MoveOccurrenceSheet.js';
import { NotFoundScreen } from '../../../../../src/components/shell/NotFoundScreen.js';
import { useRecord } from '../../../../../src/hooks/useRecords.js';

export default function MoveOccurrenceRoute() {
  const { id, date } = useLocalSearchParams();
  const appointment = useRecord('appointments', id);
  if (appointment === null || !localDateSchema.safeParse(date).success) return <NotFoundScreen />;
  return appointment && <MoveOccurrenceSheet appointment={appointment} date={date} />;
}
