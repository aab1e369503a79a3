import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Greeting } from '../../../src/components/home/Greeting.js';
import { HomeHero } from '../../../src/components/home/HomeHero.js';
import { HomeSections } from '../../../src/components/home/HomeSections.js';
import { Confetti } from '../../../src/components/homework/Confetti.js';
import { CheckInCard } from '../../../src/components/mood/CheckInCard.js';
import { RecoveredRecordingCard } from '../../../src/components/recording/RecoveredRecordingCard.js';
import { LossCard } from '../../../src/components/recovery/LossCard.js';
import { RestoreCard } from '../../../src/components/recovery/RestoreCard.js';
import { ProcessingSessionCard } from '../../../src/components/sessions/ProcessingSessionCard.js';
import { TabHeader } from '../../../src/components/shell/TabHeader.js';
import { AllowanceNotice } from '../../../src/components/subscription/AllowanceNotice.js';
import { IconButton, Screen } from '../../../src/components/ui/index.js';
import { useHomeworkCompletion } from '../../../src/hooks/homework/useHomeworkCompletion.js';
import { useRefresh } from '../../../src/hooks/useRefresh.js';

export default function HomeScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { completionCount, completeItemWithToast } = useHomeworkCompletion();
  const settingsButton = (
    <IconButton
      icon="settings-outline"
      label={t('home.settings')}
      onPress={() => router.push('/settings')}
    />
  );
  return (
    <>
      <Screen
        isTab
        header={<TabHeader leading={settingsButton} showsRestore={false} />}
        refresh={useRefresh()}
      >
        <Greeting />
        <RestoreCard />
        <LossCard />
        <RecoveredRecordingCard />
        <HomeHero />
        <ProcessingSessionCard />
        <AllowanceNotice />
        <CheckInCard />
        <HomeSections onCompleteHomework={completeItemWithToast} />
      </Screen>
      <Confetti completionCount={completionCount} />
    </>
  );
}
