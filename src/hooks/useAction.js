import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from './useFeedback.js';
import { useServices } from './useServices.js';

/**
 * Wraps an asynchronous event handler. Returns `[run, isRunning]`. `run` ignores a second press
 * while the first is running, and tells the user when `action` rejects.
 */
export function useAction(action) {
  const { t } = useTranslation();
  const { logger } = useServices();
  const { showToast } = useFeedback();
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  async function run(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      logger.error(error);
      showToast({ message: t('common.actionFailed') });
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return [run, isRunning];
}
