import { useEffect, useState } from 'react';
import { openEditor } from '../../services/reflections/openEditor.js';
import { useServices } from '../useServices.js';

/** Returns the editor of `openEditor`, undefined while it opens, or null with nothing to edit. */
export function useEditor({ reflectionId, kind, promptId, appointmentId }) {
  const { records, reflections, drafts, logger } = useServices();
  const [{ editor, error }, setResult] = useState({});

  useEffect(() => {
    let isCurrent = true;
    const target = { reflectionId, kind, promptId, appointmentId };
    openEditor({ records, reflections, drafts, logger }, target).then(
      (openedEditor) => isCurrent && setResult({ editor: openedEditor }),
      (openError) => isCurrent && setResult({ error: openError }),
    );
    return () => {
      isCurrent = false;
    };
  }, [records, reflections, drafts, logger, reflectionId, kind, promptId, appointmentId]);
  useEffect(() => () => void editor?.close(), [editor]);

  if (error) throw error;
  return editor;
}
