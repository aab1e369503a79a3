import { detectSelfHarmLanguage } from 'afterword-functions/domain/selfHarm';
import { useDeferredValue, useMemo, useState } from 'react';
import { CrisisCard } from '../crisis/CrisisCard.js';

/** Shows the crisis card while `note` mentions self-harm, until it is dismissed. */
export function NoteCrisisCard({ note }) {
  const [isDismissed, setIsDismissed] = useState(false);
  const deferredNote = useDeferredValue(note);
  const hasSelfHarmLanguage = useMemo(() => detectSelfHarmLanguage(deferredNote), [deferredNote]);
  if (!hasSelfHarmLanguage || isDismissed) return null;
  return <CrisisCard onDismiss={() => setIsDismissed(true)} />;
}
