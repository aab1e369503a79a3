import { MOOD_FACES } from 'afterword-functions/domain/collections';
import { localDateSchema } from 'afterword-functions/domain/fieldSchemas';
import { useLocalSearchParams } from 'expo-router';
import { NewEntrySheet } from '../../../src/components/mood/NewEntrySheet.js';

/** `face` preselects a face and `date` adds a missed day. A link may hold any value for either. */
export default function CheckInScreen() {
  const { face, date } = useLocalSearchParams();
  return (
    <NewEntrySheet
      // A second link while the sheet is open changes only the parameters.
      key={`${face}/${date}`}
      face={MOOD_FACES.includes(face) ? face : null}
      localDate={localDateSchema.safeParse(date).data ?? null}
    />
  );
}
