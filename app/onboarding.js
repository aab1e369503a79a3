import { getWeekday } from 'afterword-functions/domain/localDates';
import { useState } from 'react';
import { LockStep } from '../src/components/onboarding/LockStep.js';
import { NudgeStep } from '../src/components/onboarding/NudgeStep.js';
import { ScheduleStep } from '../src/components/onboarding/ScheduleStep.js';
import { useAction } from '../src/hooks/useAction.js';
import { useToday } from '../src/hooks/useNow.js';
import { useTimeZone } from '../src/hooks/useProfile.js';
import { useServices } from '../src/hooks/useServices.js';
import { completeOnboarding } from '../src/services/account/completeOnboarding.js';
import { DEFAULT_NUDGE_PREFERENCE } from '../src/services/nudges/nudgePreference.js';

const STEPS = [ScheduleStep, NudgeStep, LockStep];

export default function OnboardingScreen() {
  const services = useServices();
  const [stepIndex, setStepIndex] = useState(0);
  const [answers, setAnswers] = useState({
    hasSchedule: true,
    therapistLabel: '',
    weekday: getWeekday(useToday()),
    time: '16:00',
    timeZone: useTimeZone(),
    nudgePreference: DEFAULT_NUDGE_PREFERENCE,
  });
  const changeAnswers = (changes) => setAnswers((current) => ({ ...current, ...changes }));
  const [goToNextStep] = useAction(async (changes) => {
    changeAnswers(changes);
    if (stepIndex < STEPS.length - 1) setStepIndex(stepIndex + 1);
    else await completeOnboarding(services, answers);
  });

  const Step = STEPS[stepIndex];
  return (
    <Step
      answers={answers}
      stepIndex={stepIndex}
      stepCount={STEPS.length}
      onChange={changeAnswers}
      onNext={goToNextStep}
      onBack={stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined}
    />
  );
}
