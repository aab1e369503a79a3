import { useLocalSearchParams } from 'expo-router';
import { EditorScreen } from '../../../src/components/reflect/EditorScreen.js';

export default function EditReflectionScreen() {
  const { id } = useLocalSearchParams();
  return <EditorScreen target={{ reflectionId: id }} />;
}
