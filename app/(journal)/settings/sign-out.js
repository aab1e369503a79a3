import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportFirstButton } from '../../../src/components/privacy/ExportFirstButton.js';
import { PhoneOnlyList } from '../../../src/components/privacy/PhoneOnlyList.js';
import { TaskScreen } from '../../../src/components/privacy/TaskScreen.js';
import { Banner, Button, SkeletonCard } from '../../../src/components/ui/index.js';
import { usePhoneOnlyItems } from '../../../src/hooks/privacy/usePhoneOnlyItems.js';
import { useAction } from '../../../src/hooks/useAction.js';
import { useFeedback } from '../../../src/hooks/useFeedback.js';
import { useIsOnline } from '../../../src/hooks/useIsOnline.js';
import { useServices } from '../../../src/hooks/useServices.js';

export default function SignOutScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'privacy.signOut' });
  const { account, sync } = useServices();
  const isOnline = useIsOnline();
  const items = usePhoneOnlyItems();
  const isAtRisk = items?.length > 0;
  const { confirm } = useFeedback();
  const [signOut, isSigningOut] = useAction(async () => {
    const request = { ...t('erasure', { returnObjects: true }), isDestructive: true };
    if (!isAtRisk || (await confirm(request))) await account.signOut();
  });
  useEffect(() => {
    sync.pushNow();
  }, [sync]);

  const footer = (
    <>
      <ExportFirstButton variant={isAtRisk ? 'primary' : 'secondary'} />
      <Button
        label={t(isAtRisk ? 'confirmErase' : 'confirm')}
        variant={isAtRisk ? 'destructive' : 'primary'}
        isDisabled={items === undefined}
        isLoading={isSigningOut}
        onPress={signOut}
      />
    </>
  );
  return (
    <TaskScreen
      header={t('header')}
      isCentered={!isAtRisk}
      icon={!isAtRisk && 'log-out'}
      pastel="lavender"
      title={t('title')}
      message={items && t(isAtRisk ? 'atRisk' : 'safe')}
      footer={footer}
    >
      {items === undefined && <SkeletonCard />}
      {isAtRisk && !isOnline && <Banner icon="cloud-offline-outline" message={t('offline')} />}
      {isAtRisk && <PhoneOnlyList items={items} />}
    </TaskScreen>
  );
}
