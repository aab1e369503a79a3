import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useServices } from '../../hooks/useServices.js';
import { Banner } from '../ui/index.js';

function countRejectedEntries({ entries }) {
  return entries.filter((entry) => entry.isRejected).length;
}

/** Says why the journal is not syncing, if it is not, and with `showsRestore` that it is partial. */
export function StatusNotice({ showsRestore }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { account, outbox, sync } = useServices();
  const isOnline = useIsOnline();
  const isSignInRequired = useStore(account.store, (state) => state.isSignInRequired);
  const rejectedCount = useStore(outbox.store, countRejectedEntries);
  const isRestored = useStore(sync.store, (state) => state.isRestored);

  if (!isOnline) {
    return <Banner tone="info" icon="cloud-offline-outline" message={t('common.status.offline')} />;
  }
  if (isSignInRequired) {
    const action = { label: t('common.status.signIn'), onPress: () => router.push('/sign-in') };
    return (
      <Banner icon="key-outline" message={t('common.status.signInRequired')} action={action} />
    );
  }
  if (rejectedCount > 0) {
    const action = { label: t('common.status.review'), onPress: () => router.push('/unsynced') };
    return (
      <Banner message={t('common.status.rejected', { count: rejectedCount })} action={action} />
    );
  }
  if (showsRestore && !isRestored) {
    return (
      <Banner tone="info" icon="cloud-download-outline" message={t('recovery.restore.notice')} />
    );
  }
  return null;
}
