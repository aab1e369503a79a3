import { useTranslation } from 'react-i18next';
import { useLockSettings } from '../../hooks/privacy/useLockSettings.js';
import { useAction } from '../../hooks/useAction.js';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useServices } from '../../hooks/useServices.js';
import { SwitchRow } from '../ui/index.js';

export function FaceLockRow() {
  const { t } = useTranslation();
  const { lock } = useServices();
  const { showToast } = useFeedback();
  const { isFaceLockOn } = useLockSettings();
  const [setEnabled] = useAction(async (isOn) => {
    const result = await lock.setEnabled(isOn);
    if (result === 'failed') showToast({ message: t('lock.unchanged') });
    if (result === 'unavailable' && isOn) showToast({ message: t('lock.needsPasscode') });
  });
  return (
    <SwitchRow
      icon="scan-outline"
      title={t('lock.switch')}
      subtitle={t('lock.switchSubtitle')}
      isOn={isFaceLockOn}
      onChange={setEnabled}
    />
  );
}
