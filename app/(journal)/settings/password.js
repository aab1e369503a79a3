import { countCharacters } from 'afterword-functions/domain/limits';
import { MIN_PASSWORD_LENGTH } from 'afterword-functions/domain/signInInput';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IdentityCheck } from '../../../src/components/signIn/IdentityCheck.js';
import {
  Button,
  ListGroup,
  PageIntro,
  Screen,
  ScreenHeader,
  SwitchRow,
  TextField,
} from '../../../src/components/ui/index.js';
import { useSignInRequest } from '../../../src/hooks/signIn/useSignInRequest.js';
import { useFeedback } from '../../../src/hooks/useFeedback.js';
import { useGoBack } from '../../../src/hooks/useGoBack.js';
import { useServices } from '../../../src/hooks/useServices.js';

export default function PasswordScreen() {
  const { t } = useTranslation();
  const { auth, uid } = useServices();
  const { showToast } = useFeedback();
  const goBack = useGoBack();
  const { run, isRunning, failure } = useSignInRequest();
  const [password, setPassword] = useState('');
  const [isVisible, setIsVisible] = useState(false);

  function savePassword() {
    run(async () => {
      await auth.setPassword(uid, password);
      showToast({ message: t('signIn.password.saved') });
      goBack();
    });
  }

  if (failure?.code === 'auth/requires-recent-login') {
    return <IdentityCheck onConfirmed={savePassword} onCancel={goBack} />;
  }
  const saveButton = (
    <Button
      label={t('signIn.password.save')}
      isDisabled={countCharacters(password) < MIN_PASSWORD_LENGTH}
      isLoading={isRunning}
      onPress={savePassword}
    />
  );
  return (
    <Screen header={<ScreenHeader title={t('signIn.password.header')} />} footer={saveButton}>
      <PageIntro title={t('signIn.password.title')} message={t('signIn.password.message')} />
      <TextField
        label={t('signIn.password.label')}
        hint={t('signIn.password.hint', { length: MIN_PASSWORD_LENGTH })}
        error={failure?.message}
        value={password}
        autoCapitalize="none"
        autoComplete="new-password"
        autoCorrect={false}
        secureTextEntry={!isVisible}
        onChangeText={setPassword}
      />
      <ListGroup>
        <SwitchRow
          icon="eye-outline"
          title={t('signIn.password.show')}
          isOn={isVisible}
          onChange={setIsVisible}
        />
      </ListGroup>
    </Screen>
  );
}
