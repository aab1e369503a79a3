import { Redirect, useLocalSearchParams } from 'expo-router';
import { EditMomentSheet } from '../../../src/components/sessions/EditMomentSheet.js';
import { useOpenedRecord } from '../../../src/hooks/useOpenedRecord.js';

export default function EditMomentRoute() {
  const moment = useOpenedRecord('keyMoments', useLocalSearchParams().id);
  if (moment === null) return <Redirect href="/sessions" />;
  return moment && <EditMomentSheet moment={moment} />;
}
