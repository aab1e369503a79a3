import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthHeader } from '../../src/components/timeline/MonthHeader.js';
import { TimelineEntry } from '../../src/components/timeline/TimelineEntry.js';
import {
  EmptyState,
  ListScreen,
  Screen,
  ScreenHeader,
  SkeletonCard,
} from '../../src/components/ui/index.js';
import { useTimeline } from '../../src/hooks/timeline/useTimeline.js';
import { useTimeZone } from '../../src/hooks/useProfile.js';
import { useRefresh } from '../../src/hooks/useRefresh.js';
import { insertMonthHeaders } from '../../src/utils/datedLists.js';

function renderRow({ item }) {
  if (item.monthStartDate) return <MonthHeader monthStartDate={item.monthStartDate} />;
  return <TimelineEntry entry={item} />;
}

export default function TimelineRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const entries = useTimeline();
  const timeZone = useTimeZone();
  const refresh = useRefresh();
  const rows = useMemo(() => insertMonthHeaders(entries ?? [], timeZone), [entries, timeZone]);
  const header = <ScreenHeader title={t('explore.timeline.title')} />;

  if (rows.length > 0) {
    return (
      <ListScreen
        header={header}
        refresh={refresh}
        data={rows}
        getItemType={(row) => row.type ?? 'month'}
        renderItem={renderRow}
      />
    );
  }
  return (
    <Screen header={header} refresh={refresh}>
      {entries === undefined ? (
        <SkeletonCard />
      ) : (
        <EmptyState
          icon="flag"
          pastel="yellow"
          title={t('explore.timeline.emptyTitle')}
          message={t('explore.timeline.emptyMessage')}
          action={{
            label: t('explore.record'),
            icon: 'mic',
            onPress: () => router.push('/record'),
          }}
        />
      )}
    </Screen>
  );
}
