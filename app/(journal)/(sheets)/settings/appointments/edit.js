import { sortNewestFirst } from 'afterword-functions/domain/sorting';
import { useLocalSearchParams } from 'expo-router';
import { EditScheduleSheet } from '../../../../../src/components/appointments/EditScheduleSheet.js';
import { NotFoundScreen } from '../../../../../src/components/shell/NotFoundScreen.js';
import { useRecords } from '../../../../../src/hooks/useRecords.js';

export default function EditScheduleRoute() {
  const { id } = useLocalSearchParams();
  const appointments = useRecords('appointments');
  if (appointments === undefined) return null;
  const appointment = appointments.find((candidate) => candidate.id === id);
  if (id && !appointment) return <NotFoundScreen />;
  const defaultLabel = sortNewestFirst(appointments, 'createdAt')[0]?.therapistLabel ?? '';
  return <EditScheduleSheet appointment={appointment} defaultLabel={defaultLabel} />;
}
