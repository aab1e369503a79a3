import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignInRequest } from '../../hooks/signIn/useSignInRequest.js';
import { useServices } from '../../hooks/useServices.js';
import { Banner, Button, PageIntro, Screen, ScreenHeader, TextField } from '../ui/index.js';
import { ProviderButtons } from './ProviderButtons.js';

/** Asks for the address, and then sends a code or checks a password. */
export function EmailForm({ email, onChangeEmail, onCodeSent }) {
  const { t } = useTranslation();
  const { signIn, user } = useServices();
  const { run, isRunning, failure } = useSignInRequest();
  const [usesPassword, setUsesPassword] = useState(false);
  const [password, setPassword] = useState('');
  const isEmailInvalid = failure?.code === 'email-invalid';
  const firstVisitIntro = usesPassword ? 'password' : 'email';
  const intro = user ? 'again' : firstVisitIntro;

  function submit() {
    run(async () => {
      if (usesPassword) await signIn.signInWithPassword(email, password);
      else onCodeSent(await signIn.requestCode(email));
    });
  }

  const submitButton = (
    <Button
      label={t(usesPassword ? 'signIn.submit' : 'signIn.sendCode')}
      isLoading={isRunning}
      isDisabled={usesPassword && password === ''}
      onPress={submit}
    />
  );
  return (
    <Screen header={<ScreenHeader exit={user ? 'close' : 'back'} />} footer={submitButton}>
      <PageIntro title={t(`signIn.${intro}Title`)} message={t(`signIn.${intro}Message`)} />
      <TextField
        label={t('signIn.emailLabel')}
        placeholder={t('signIn.emailPlaceholder')}
        value={email}
        error={isEmailInvalid && failure.message}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        autoFocus={!user}
        inputMode="email"
        onChangeText={onChangeEmail}
        onSubmitEditing={usesPassword ? undefined : submit}
      />
      {usesPassword && (
        <TextField
          label={t('signIn.passwordLabel')}
          value={password}
          autoCapitalize="none"
          autoComplete="current-password"
          secureTextEntry
          onChangeText={setPassword}
          onSubmitEditing={submit}
        />
      )}
      {failure && !isEmailInvalid && <Banner message={failure.message} />}
      <Button
        variant="text"
        isCompact
        label={t(usesPassword ? 'signIn.useCode' : 'signIn.usePassword')}
        onPress={() => setUsesPassword(!usesPassword)}
      />
      {user && <ProviderButtons />}
    </Screen>
  );
}
