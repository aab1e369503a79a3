import { useLocalSearchParams } from 'expo-router';
import { BreakSheet } from '../../../../../src/components/appointments/BreakSheet.js';
import { NotFoundScreen } from '../../../../../src/components/shell/NotFoundScreen.js';
import { useRecord } from '../../../../../src/hooks/useRecords.js';

export default function BreakRoute() {
  const appointment = useRecord('appointments', useLocalSearchParams().id);
  if (appointment === null) return <NotFoundScreen />;
  return appointment && <BreakSheet appointment={appointment} />;
}
