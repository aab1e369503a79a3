import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignInRequest } from '../../hooks/signIn/useSignInRequest.js';
import { useServices } from '../../hooks/useServices.js';
import { Banner, Button } from '../ui/index.js';

/** Continue with Apple or Google. `confirmStart` returns false to keep a press from signing in. */
export function ProviderButtons({ confirmStart = () => true }) {
  const { t } = useTranslation();
  const { signIn, identityProviders } = useServices();
  const { run, isRunning, failure } = useSignInRequest();
  const [lastRequest, setLastRequest] = useState(null);

  function getButtonProps(name, request) {
    return {
      label: t(`signIn.${name}`),
      icon: `logo-${name}`,
      isLoading: isRunning && lastRequest === name,
      onPress() {
        if (isRunning || !confirmStart()) return;
        setLastRequest(name);
        run(request);
      },
    };
  }

  return (
    <>
      {failure && <Banner icon="cloud-offline-outline" message={failure.message} />}
      {identityProviders.isAppleAvailable && (
        <Button variant="apple" {...getButtonProps('apple', signIn.signInWithApple)} />
      )}
      <Button variant="secondary" {...getButtonProps('google', signIn.signInWithGoogle)} />
    </>
  );
}
