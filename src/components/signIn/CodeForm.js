import {
  CODE_LIFETIME_MINUTES,
  normalizeCode,
  SIGN_IN_CODE_LENGTH,
} from 'afterword-functions/domain/signInInput';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSignInRequest } from '../../hooks/signIn/useSignInRequest.js';
import { useBackButton } from '../../hooks/useBackButton.js';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useServices } from '../../hooks/useServices.js';
import { FONTS } from '../../theme/metrics.js';
import { Button, PageIntro, Screen, ScreenHeader, TextField } from '../ui/index.js';
import { ResendButton } from './ResendButton.js';

/** Takes the code that was sent to `email`, and submits it at the sixth digit. */
export function CodeForm({ email, onBack, onSignedIn }) {
  const { t } = useTranslation();
  const { signIn } = useServices();
  const { showToast } = useFeedback();
  const { run, isRunning, failure } = useSignInRequest();
  const [code, setCode] = useState('');
  const [sendCount, setSendCount] = useState(1);
  useBackButton(onBack);

  function submit(codeText) {
    run(async () => {
      await signIn.signInWithCode(email, codeText);
      await onSignedIn?.();
    });
  }

  function changeCode(text) {
    const nextCode = normalizeCode(text);
    setCode(nextCode);
    if (nextCode !== code && nextCode.length === SIGN_IN_CODE_LENGTH) submit(nextCode);
  }

  async function resendCode() {
    await signIn.requestCode(email);
    setCode('');
    setSendCount(sendCount + 1);
    showToast({ message: t('signIn.resent') });
  }

  return (
    <Screen
      header={<ScreenHeader onExit={onBack} />}
      footer={
        <Button label={t('common.continue')} isLoading={isRunning} onPress={() => submit(code)} />
      }
    >
      <PageIntro
        title={t('signIn.codeTitle')}
        message={t('signIn.codeMessage', { email, minutes: CODE_LIFETIME_MINUTES })}
      />
      <TextField
        label={t('signIn.codeLabel')}
        value={code}
        error={failure?.message}
        autoComplete="one-time-code"
        autoFocus
        inputMode="numeric"
        inputStyle={styles.code}
        onChangeText={changeCode}
      />
      <ResendButton key={sendCount} onPress={() => run(resendCode)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 72,
    fontFamily: FONTS.bold,
    fontSize: 30,
    letterSpacing: 10,
    textAlign: 'center',
  },
});
