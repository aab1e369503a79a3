import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useServices.js';
import { NudgePreferenceForm } from '../nudges/NudgePreferenceForm.js';
import { Button, HaloIcon, PageIntro } from '../ui/index.js';
import { StepScreen } from './StepScreen.js';

export function NudgeStep({ answers, onChange, onNext, ...stepProps }) {
  const { t } = useTranslation();
  const { nudges } = useServices();
  const [saveAndContinue, isSaving] = useAction(async () => {
    await nudges.savePreference(answers.nudgePreference);
    await onNext();
  });
  return (
    <StepScreen
      footer={
        <Button label={t('common.continue')} isLoading={isSaving} onPress={saveAndContinue} />
      }
      {...stepProps}
    >
      <HaloIcon icon="notifications" pastel="yellow" size={112} />
      <PageIntro
        align="center"
        title={t('onboarding.nudges.title')}
        message={t('onboarding.nudges.message')}
      />
      <NudgePreferenceForm
        value={answers.nudgePreference}
        onChange={(nudgePreference) => onChange({ nudgePreference })}
      />
    </StepScreen>
  );
}
