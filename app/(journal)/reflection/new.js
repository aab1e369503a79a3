import { idSchema } from 'afterword-functions/domain/fieldSchemas';
import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';
import { EditorScreen } from '../../../src/components/reflect/EditorScreen.js';

/** A link with an invalid parameter still opens an editor whose text can be saved. */
const paramsSchema = z.object({
  kind: z.literal('sessionNote').catch('reflection'),
  promptId: idSchema.catch(null),
  appointmentId: idSchema.catch(null),
});

export default function NewReflectionScreen() {
  return <EditorScreen target={paramsSchema.parse(useLocalSearchParams())} />;
}
