import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useServices.js';
import { SPACING } from '../../theme/metrics.js';
import { Banner, SwitchRow } from '../ui/index.js';

/** The sleep switch for a ListGroup, with a note when the health store turned it back off. */
export function SleepSwitchRow() {
  const { t } = useTranslation();
  const { sleep, healthStore } = useServices();
  const { isEnabled, accessProblem } = useStore(sleep.store);
  const [setEnabled, isChanging] = useAction(sleep.setEnabled);
  const [openSettings] = useAction(healthStore.openSettings);
  const provider = t(`sleep.providers.${healthStore.provider}`);
  const settingsAction = { label: t('common.openSettings'), onPress: openSettings };
  return (
    <View>
      <SwitchRow
        icon="moon-outline"
        title={t('sleep.title')}
        subtitle={t('sleep.switchSubtitle', { provider })}
        isOn={isEnabled || isChanging}
        onChange={setEnabled}
      />
      {accessProblem && (
        <View style={styles.note}>
          <Banner
            title={t(`sleep.problems.${accessProblem}.title`, { provider })}
            message={t(`sleep.problems.${accessProblem}.message`, { provider })}
            action={accessProblem === 'unavailable' ? undefined : settingsAction}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingBottom: SPACING.md },
});
