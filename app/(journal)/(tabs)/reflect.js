import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../../src/components/shell/TabHeader.js';
import { Screen } from '../../../src/components/ui/index.js';

export default function TabScreen() {
  const { t } = useTranslation();
  return <Screen isTab header={<TabHeader title={t('common.tabs.reflect')} />} />;
}
