import { useTranslation } from 'react-i18next';
import { FaceLockOffer } from '../lock/FaceLockOffer.js';
import { Button } from '../ui/index.js';
import { StepScreen } from './StepScreen.js';

export function LockStep({ answers, onChange, onNext, ...stepProps }) {
  const { t } = useTranslation();
  const finishButton = <Button label={t('lock.offer.finish')} onPress={() => onNext()} />;
  return (
    <StepScreen footer={finishButton} {...stepProps}>
      <FaceLockOffer />
    </StepScreen>
  );
}
