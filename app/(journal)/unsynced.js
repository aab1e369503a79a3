import { COLLECTIONS } from 'afterword-functions/domain/collections';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  Button,
  Card,
  EmptyState,
  PageIntro,
  Screen,
  ScreenHeader,
  Text,
} from '../../src/components/ui/index.js';
import { useAction } from '../../src/hooks/useAction.js';
import { useServices } from '../../src/hooks/useServices.js';

function RejectedChange({ entry }) {
  const { t } = useTranslation();
  const text = COLLECTIONS[entry.collection].textFields
    .map((field) => entry.fields[field])
    .find(Boolean);
  return (
    <Card>
      <Text variant="sectionLabel" color="textSecondary">
        {t(`common.unsynced.collections.${entry.collection}`)}
      </Text>
      <Text selectable numberOfLines={8}>
        {text ?? t(entry.isDeleted ? 'common.unsynced.deleted' : 'common.unsynced.edited')}
      </Text>
    </Card>
  );
}

/** The changes that the server refused. They stay on this phone and are tried at each launch. */
export default function UnsyncedScreen() {
  const { t } = useTranslation();
  const { outbox, sync } = useServices();
  const rejectedEntries = useStore(outbox.store).entries.filter((entry) => entry.isRejected);
  const [retry, isRetrying] = useAction(sync.retryRejected);

  if (rejectedEntries.length === 0 && !isRetrying) {
    return (
      <Screen header={<ScreenHeader />}>
        <EmptyState
          icon="cloud-done"
          pastel="mint"
          title={t('common.unsynced.emptyTitle')}
          message={t('common.unsynced.emptyMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={<ScreenHeader />}
      footer={<Button label={t('common.retry')} isLoading={isRetrying} onPress={retry} />}
    >
      <PageIntro title={t('common.unsynced.title')} message={t('common.unsynced.message')} />
      {rejectedEntries.map((entry) => (
        <RejectedChange key={entry.id} entry={entry} />
      ))}
    </Screen>
  );
}
