import { useState } from 'react';
import { useAction } from '../useAction.js';
import { useServices } from '../useServices.js';

const EXPECTED_CODES = ['permissionDenied', 'storageFull'];

/** Like `useAction`, for an action that opens the microphone. `failure` is for CaptureFailure. */
export function useMicrophoneAction(action) {
  const { haptics, logger } = useServices();
  const [failure, setFailure] = useState(null);
  const [run, isRunning] = useAction(async () => {
    setFailure(null);
    haptics.play('impact');
    try {
      await action();
    } catch (error) {
      const isExpected = EXPECTED_CODES.includes(error.code);
      if (!isExpected) logger.error(error);
      setFailure(isExpected ? error.code : 'unavailable');
    }
  });
  return { run, isRunning, failure };
}
