import { useTranslation } from 'react-i18next';
import { MoodCard } from '../../../src/components/mood/MoodCard.js';
import { TabHeader } from '../../../src/components/shell/TabHeader.js';
import { SleepCard } from '../../../src/components/sleep/SleepCard.js';
import { Screen } from '../../../src/components/ui/index.js';

export default function TabScreen() {
  const { t } = useTranslation();
  return (
    <Screen isTab header={<TabHeader title={t('common.tabs.explore')} />}>
      <MoodCard />
      <SleepCard />
    </Screen>
  );
}
