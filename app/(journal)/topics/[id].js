import { useLocalSearchParams } from 'expo-router';
import { NotFoundScreen } from '../../../src/components/shell/NotFoundScreen.js';
import { TopicDetail } from '../../../src/components/topics/TopicDetail.js';
import { useRecord } from '../../../src/hooks/useRecords.js';

export default function TopicRoute() {
  const topic = useRecord('topics', useLocalSearchParams().id);
  return topic === null ? <NotFoundScreen /> : <TopicDetail topic={topic} />;
}
