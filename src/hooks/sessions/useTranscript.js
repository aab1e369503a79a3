import { useEffect, useState } from 'react';
import { RequestError } from '../../utils/RequestError.js';
import { useIsOnline } from '../useIsOnline.js';
import { useServices } from '../useServices.js';

/**
 * Loads the transcript of a ready session, and again on reconnect if that failed. `segments` is
 * undefined while it loads and null when it could not be loaded.
 */
export function useTranscript(sessionId) {
  const { transcripts, logger } = useServices();
  const isOnline = useIsOnline();
  const [segments, setSegments] = useState(undefined);
  const [reloadCount, setReloadCount] = useState(0);
  const isLoaded = Boolean(segments);

  useEffect(() => {
    if (isLoaded) return;
    let isCurrent = true;
    transcripts
      .get(sessionId)
      .catch((error) => {
        if (!(error instanceof RequestError)) logger.error(error);
        return null;
      })
      .then((result) => isCurrent && setSegments(result));
    return () => {
      isCurrent = false;
    };
  }, [transcripts, logger, sessionId, isLoaded, isOnline, reloadCount]);

  function reload() {
    setSegments(undefined);
    setReloadCount(reloadCount + 1);
  }

  return { segments, reload };
}
