import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { connectDictation } from '../../services/dictation/connectDictation.js';
import { useFeedback } from '../useFeedback.js';
import { useServices } from '../useServices.js';

/**
 * Sends dictation to `editor` while its screen has focus, and asks before going online.
 * Returns whether the microphone is in use.
 */
export function useDictation(editor) {
  const { t } = useTranslation();
  const { dictation } = useServices();
  const { confirm } = useFeedback();
  const needsConsent = useStore(dictation.store, (state) => state.problem === 'onlineConsent');

  useFocusEffect(useCallback(() => connectDictation({ dictation, editor }), [dictation, editor]));

  useEffect(() => {
    if (!needsConsent) return undefined;
    let isCurrent = true;
    confirm({
      title: t('reflect.dictation.online.title'),
      message: t('reflect.dictation.online.message'),
      confirmLabel: t('reflect.dictation.online.confirm'),
      cancelLabel: t('reflect.dictation.online.cancel'),
    }).then((isAllowed) => isCurrent && dictation.answerOnlineConsent(isAllowed));
    return () => {
      isCurrent = false;
    };
  }, [needsConsent, confirm, dictation, t]);

  return useStore(dictation.store, ({ status }) => status === 'listening' || status === 'stopping');
}
