import { useTranslation } from 'react-i18next';
import { AccountSection } from '../../../src/components/settings/AccountSection.js';
import { DataSection } from '../../../src/components/settings/DataSection.js';
import { DeviceSection } from '../../../src/components/settings/DeviceSection.js';
import { HelpSection } from '../../../src/components/settings/HelpSection.js';
import { WeekSection } from '../../../src/components/settings/WeekSection.js';
import { PlanCard } from '../../../src/components/subscription/PlanCard.js';
import { Screen, ScreenHeader, Text } from '../../../src/components/ui/index.js';

export default function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <PlanCard />
      <DeviceSection />
      <WeekSection />
      <DataSection />
      <HelpSection />
      <AccountSection />
      <Text variant="caption" color="textSecondary" align="center">
        {t('crisis.disclaimer')}
      </Text>
    </Screen>
  );
}
