import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useLockSettings } from '../../hooks/privacy/useLockSettings.js';
import { useAction } from '../../hooks/useAction.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useServices } from '../../hooks/useServices.js';
import { FaceLockRow } from '../lock/FaceLockRow.js';
import { LockTimeoutRow } from '../lock/LockTimeoutRow.js';
import { SwitcherCoverRow } from '../lock/SwitcherCoverRow.js';
import { SleepSwitchRow } from '../sleep/SleepSwitchRow.js';
import { ListRow, SwitchRow } from '../ui/index.js';
import { LinkRow } from './LinkRow.js';
import { SettingsSection } from './SettingsSection.js';

export function DeviceSection() {
  const { t } = useTranslation();
  const { uid, records, lock, haptics, preferences } = useServices();
  const { isFaceLockOn } = useLockSettings();
  const profile = useProfile();
  const appearance = useStore(preferences.store, (state) => state.appearance);
  const [setHaptics] = useAction(async (isOn) => {
    await records.update('profile', uid, { haptics: isOn });
    haptics.play('selection');
  });
  return (
    <SettingsSection name="device">
      <FaceLockRow />
      {isFaceLockOn ? <LockTimeoutRow /> : <SwitcherCoverRow />}
      {isFaceLockOn && (
        <ListRow
          icon="lock-closed-outline"
          title={t('lock.lockNow')}
          trailing={null}
          onPress={lock.lockNow}
        />
      )}
      <SwitchRow
        icon="pulse-outline"
        title={t('settings.haptics')}
        isOn={profile?.haptics === true}
        onChange={setHaptics}
      />
      <SleepSwitchRow />
      <LinkRow
        icon="contrast-outline"
        title={t('settings.appearance.title')}
        value={t(`settings.appearance.themes.${appearance}`)}
        href="/settings/appearance"
      />
    </SettingsSection>
  );
}
