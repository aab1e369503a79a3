import { useEffect, useState } from 'react';
import { useServices } from '../useServices.js';

/** Returns the draft `draftId` as it was on mount: undefined while it loads, or null without one. */
export function useNoteDraft(draftId) {
  const { drafts } = useServices();
  const [{ draft, error }, setResult] = useState({});
  useEffect(() => {
    drafts.get(draftId).then(
      (storedDraft) => setResult({ draft: storedDraft }),
      (readError) => setResult({ error: readError }),
    );
  }, [drafts, draftId]);
  if (error) throw error;
  return draft;
}
