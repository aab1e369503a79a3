import { useLocalSearchParams } from 'expo-router';
import { EditEntrySheet } from '../../../../src/components/mood/EditEntrySheet.js';

export default function MoodEntryScreen() {
  const { id, focus } = useLocalSearchParams();
  return <EditEntrySheet key={id} entryId={id} isNoteOnly={focus === 'note'} />;
}
