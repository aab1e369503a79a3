import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportFirstButton } from '../../../src/components/privacy/ExportFirstButton.js';
import { SubscriptionReminder } from '../../../src/components/privacy/SubscriptionReminder.js';
import { TaskScreen } from '../../../src/components/privacy/TaskScreen.js';
import { IdentityCheck } from '../../../src/components/signIn/IdentityCheck.js';
import {
  Banner,
  Button,
  CheckboxCard,
  ListGroup,
  ListRow,
} from '../../../src/components/ui/index.js';
import { useSignInRequest } from '../../../src/hooks/signIn/useSignInRequest.js';
import { useGoBack } from '../../../src/hooks/useGoBack.js';
import { useIsOnline } from '../../../src/hooks/useIsOnline.js';
import { useServices } from '../../../src/hooks/useServices.js';

export default function DeleteAccountScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'privacy.deletion' });
  const { accountDeletion } = useServices();
  const goBack = useGoBack();
  const isOnline = useIsOnline();
  const { run, isRunning, failure } = useSignInRequest();
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const deleteAccount = () => void run(accountDeletion.deleteAccount);

  if (failure?.code === 'recent-sign-in-required') {
    return <IdentityCheck onConfirmed={deleteAccount} onCancel={goBack} />;
  }
  const footer = (
    <>
      {!isOnline && <Banner icon="cloud-offline-outline" message={t('offline')} />}
      {isOnline && failure && <Banner message={t('failed')} />}
      <CheckboxCard
        label={t('acknowledge')}
        isChecked={isAcknowledged}
        onChange={setIsAcknowledged}
      />
      <Button
        label={t('confirm')}
        variant="destructive"
        isDisabled={!isAcknowledged || !isOnline}
        isLoading={isRunning}
        onPress={deleteAccount}
      />
    </>
  );
  return (
    <TaskScreen header={t('header')} title={t('title')} message={t('message')} footer={footer}>
      <ListGroup>
        <ListRow icon="cloud-outline" title={t('account')} subtitle={t('accountSubtitle')} />
        <ListRow icon="phone-portrait-outline" title={t('phones')} subtitle={t('phonesSubtitle')} />
      </ListGroup>
      <SubscriptionReminder />
      <ExportFirstButton variant="secondary" />
    </TaskScreen>
  );
}
