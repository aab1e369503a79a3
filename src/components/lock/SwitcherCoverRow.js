import { useTranslation } from 'react-i18next';
import { useLockSettings } from '../../hooks/privacy/useLockSettings.js';
import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useServices.js';
import { SwitchRow } from '../ui/index.js';

export function SwitcherCoverRow() {
  const { t } = useTranslation(undefined, { keyPrefix: 'lock.cover' });
  const { lock, screenPrivacy } = useServices();
  const { isSwitcherCoverOn } = useLockSettings();
  const [setCoverEnabled] = useAction(lock.setCoverEnabled);
  return (
    <SwitchRow
      icon="eye-off-outline"
      title={t('switch')}
      subtitle={t(screenPrivacy.blocksScreenshots ? 'screenshotsSubtitle' : 'subtitle')}
      isOn={isSwitcherCoverOn}
      onChange={setCoverEnabled}
    />
  );
}
