import { Redirect, useLocalSearchParams } from 'expo-router';
import { RenameSessionSheet } from '../../../src/components/sessions/RenameSessionSheet.js';
import { useRecord } from '../../../src/hooks/useRecords.js';

export default function RenameSessionRoute() {
  const session = useRecord('sessions', useLocalSearchParams().id);
  if (session === null) return <Redirect href="/sessions" />;
  return session && <RenameSessionSheet session={session} />;
}
