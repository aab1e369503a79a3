import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MoodCard } from '../../../src/components/mood/MoodCard.js';
import { TabHeader } from '../../../src/components/shell/TabHeader.js';
import { SleepCard } from '../../../src/components/sleep/SleepCard.js';
import { TimelinePreview } from '../../../src/components/timeline/TimelinePreview.js';
import { TopicsCard } from '../../../src/components/topics/TopicsCard.js';
import { IconButton, Screen } from '../../../src/components/ui/index.js';
import { useRefresh } from '../../../src/hooks/useRefresh.js';

export default function ExploreRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const refresh = useRefresh();
  const searchButton = (
    <IconButton icon="search" label={t('search.title')} onPress={() => router.push('/search')} />
  );
  return (
    <Screen
      isTab
      header={<TabHeader title={t('common.tabs.explore')} trailing={searchButton} />}
      refresh={refresh}
    >
      <TopicsCard />
      <MoodCard />
      <SleepCard />
      <TimelinePreview />
    </Screen>
  );
}
