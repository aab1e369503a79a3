import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignInRequest } from '../../hooks/signIn/useSignInRequest.js';
import { useServices } from '../../hooks/useServices.js';
import { Banner, Button, HaloIcon, PageIntro, Screen, ScreenHeader } from '../ui/index.js';
import { CodeForm } from './CodeForm.js';

/** A screen that renews the current user's sign-in by emailed code, before a sensitive change. */
export function IdentityCheck({ onConfirmed, onCancel }) {
  const { t } = useTranslation();
  const { signIn, user } = useServices();
  const { run, isRunning, failure } = useSignInRequest();
  const [sentEmail, setSentEmail] = useState(null);

  if (sentEmail) return <CodeForm email={sentEmail} onBack={onCancel} onSignedIn={onConfirmed} />;

  const sendCode = () => run(async () => setSentEmail(await signIn.requestCode(user.email)));
  return (
    <Screen
      header={<ScreenHeader onExit={onCancel} />}
      footer={<Button label={t('signIn.sendCode')} isLoading={isRunning} onPress={sendCode} />}
    >
      <HaloIcon icon="shield-checkmark" pastel="mint" />
      <PageIntro
        align="center"
        title={t('signIn.confirm.title')}
        message={t('signIn.confirm.message', { email: user.email })}
      />
      {failure && <Banner message={failure.message} />}
    </Screen>
  );
}
