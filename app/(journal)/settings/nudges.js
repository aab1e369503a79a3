import { useTranslation } from 'react-i18next';
import { NextNudgeNote } from '../../../src/components/nudges/NextNudgeNote.js';
import { NudgePermissionBanner } from '../../../src/components/nudges/NudgePermissionBanner.js';
import { NudgePreferenceForm } from '../../../src/components/nudges/NudgePreferenceForm.js';
import { EmptyState, Screen, ScreenHeader } from '../../../src/components/ui/index.js';
import { useNudgeStatus } from '../../../src/hooks/nudges/useNudgeStatus.js';
import { useFeedback } from '../../../src/hooks/useFeedback.js';
import { useServices } from '../../../src/hooks/useServices.js';

export default function NudgesScreen() {
  const { t } = useTranslation();
  const { nudges, logger } = useServices();
  const { showToast } = useFeedback();
  const { preference, isOn } = useNudgeStatus();

  // A time picker reports changes in quick succession, and useAction would drop the last ones.
  function savePreference(newPreference) {
    nudges.savePreference(newPreference).catch((error) => {
      logger.error(error);
      showToast({ message: t('common.actionFailed') });
    });
  }

  return (
    <Screen header={<ScreenHeader title={t('nudges.title')} />}>
      <NudgePermissionBanner />
      <NudgePreferenceForm value={preference} onChange={savePreference} />
      <NextNudgeNote />
      {!isOn && (
        <EmptyState
          icon="notifications"
          pastel="yellow"
          title={t('nudges.intro.title')}
          message={t('nudges.intro.message')}
        />
      )}
    </Screen>
  );
}
