import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { SessionRow } from '../../../src/components/sessions/SessionRow.js';
import { TabHeader } from '../../../src/components/shell/TabHeader.js';
import {
  EmptyState,
  IconButton,
  ListScreen,
  Screen,
  SectionHeader,
  SkeletonCard,
} from '../../../src/components/ui/index.js';
import { useSessionRefresh } from '../../../src/hooks/sessions/useSessionRefresh.js';
import { useSessionTopics } from '../../../src/hooks/sessions/useSessionTopics.js';
import { useTimeZone } from '../../../src/hooks/useProfile.js';
import { useRecords } from '../../../src/hooks/useRecords.js';
import { useServices } from '../../../src/hooks/useServices.js';
import { groupSessionsByMonth } from '../../../src/services/sessions/sessionLists.js';
import { formatLocalDate } from '../../../src/utils/formatting.js';

export default function SessionsRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const sessions = useRecords('sessions');
  const isRestored = useStore(useServices().sync.store, (state) => state.isRestored);
  const timeZone = useTimeZone();
  const getTopics = useSessionTopics();
  const refresh = useSessionRefresh();
  const items = useMemo(() => groupSessionsByMonth(sessions ?? [], timeZone), [sessions, timeZone]);

  const searchButton = (
    <IconButton
      icon="search"
      label={t('sessions.list.search')}
      onPress={() => router.push('/search')}
    />
  );
  const header = <TabHeader title={t('common.tabs.sessions')} trailing={searchButton} />;

  if (sessions === undefined || (sessions.length === 0 && !isRestored)) {
    return (
      <Screen isTab header={header}>
        <SkeletonCard />
        <SkeletonCard />
        <SkeletonCard />
      </Screen>
    );
  }
  if (sessions.length === 0) {
    return (
      <Screen isTab header={header} refresh={refresh}>
        <EmptyState
          icon="mic"
          title={t('sessions.list.emptyTitle')}
          message={t('sessions.list.emptyMessage')}
          action={{
            label: t('sessions.list.record'),
            icon: 'mic',
            onPress: () => router.push('/record'),
          }}
        />
      </Screen>
    );
  }
  return (
    <ListScreen
      isTab
      header={header}
      refresh={refresh}
      data={items}
      getItemType={(item) => (item.session ? 'session' : 'month')}
      renderItem={({ item }) =>
        item.session ? (
          <SessionRow session={item.session} topics={getTopics(item.session)} />
        ) : (
          <SectionHeader title={formatLocalDate(item.monthStartDate, 'MMMM yyyy')} />
        )
      }
    />
  );
}
