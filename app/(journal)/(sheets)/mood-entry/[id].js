import { useLocalSearchParams } from 'expo-router';
import { EditEntrySheet } from '../../../../src/components/mood/EditEntrySheet.js';
import { useRecord } from '../../../../src/hooks/useRecords.js';

export default function MoodEntryScreen() {
  const { id, focus } = useLocalSearchParams();
  const entry = useRecord('moodEntries', id);
  if (entry === undefined) return null;
  return <EditEntrySheet key={id} entry={entry} isNoteOnly={focus === 'note'} />;
}
