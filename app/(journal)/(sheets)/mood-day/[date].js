import { localDateSchema } from 'afterword-functions/domain/fieldSchemas';
import { useLocalSearchParams } from 'expo-router';
import { MoodDaySheet } from '../../../../src/components/mood/MoodDaySheet.js';
import { NotFoundScreen } from '../../../../src/components/shell/NotFoundScreen.js';

export default function MoodDayScreen() {
  const { date } = useLocalSearchParams();
  if (!localDateSchema.safeParse(date).success) return <NotFoundScreen />;
  return <MoodDaySheet localDate={date} />;
}
