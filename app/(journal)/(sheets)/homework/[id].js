import { useLocalSearchParams } from 'expo-router';
import {
  HomeworkSheet,
  MissingHomeworkSheet,
} from '../../../../src/components/homework/HomeworkSheet.js';
import { useRecord } from '../../../../src/hooks/useRecords.js';

export default function HomeworkRoute() {
  const item = useRecord('homework', useLocalSearchParams().id);
  if (item === null) return <MissingHomeworkSheet />;
  return item && <HomeworkSheet item={item} />;
}
