import { Redirect, useLocalSearchParams } from 'expo-router';
import { EditMomentSheet } from '../../../src/components/sessions/EditMomentSheet.js';
import { useRecord } from '../../../src/hooks/useRecords.js';

export default function EditMomentRoute() {
  const moment = useRecord('keyMoments', useLocalSearchParams().id);
  if (moment === null) return <Redirect href="/sessions" />;
  return moment && <EditMomentSheet moment={moment} />;
}
