import { Redirect, useLocalSearchParams } from 'expo-router';
import { RenameTopicSheet } from '../../../src/components/topics/RenameTopicSheet.js';
import { useRecord } from '../../../src/hooks/useRecords.js';

export default function RenameTopicRoute() {
  const topic = useRecord('topics', useLocalSearchParams().id);
  if (topic === null) return <Redirect href="/topics" />;
  return topic && <RenameTopicSheet topic={topic} />;
}
