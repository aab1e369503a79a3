import { countCharacters, MAX_LABEL_LENGTH } from 'afterword-functions/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getTimeZoneLabel } from '../../services/timeZones/timeZones.js';
import { TimeZonePicker } from '../timeZone/TimeZonePicker.js';
import { Button, DateTimeRow, ListGroup, ListRow, PageIntro, TextField } from '../ui/index.js';
import { StepScreen } from './StepScreen.js';
import { WeekdayPicker } from './WeekdayPicker.js';

/** Asks for the therapist, the usual day and time, and the time zone. */
export function ScheduleStep({ answers, onChange, onNext, ...stepProps }) {
  const { t } = useTranslation();
  const [isPickingZone, setIsPickingZone] = useState(false);

  function selectTimeZone(timeZone) {
    onChange({ timeZone });
    setIsPickingZone(false);
  }

  if (isPickingZone) {
    return (
      <TimeZonePicker
        value={answers.timeZone}
        onSelect={selectTimeZone}
        onBack={() => setIsPickingZone(false)}
      />
    );
  }
  const continueButton = (
    <Button
      label={t('common.continue')}
      isDisabled={countCharacters(answers.therapistLabel) > MAX_LABEL_LENGTH}
      onPress={() => onNext({ hasSchedule: true })}
    />
  );
  return (
    <StepScreen footer={continueButton} {...stepProps}>
      <PageIntro
        title={t('onboarding.schedule.title')}
        message={t('onboarding.schedule.message')}
      />
      <TextField
        label={t('onboarding.schedule.therapistLabel')}
        placeholder={t('onboarding.schedule.therapistPlaceholder')}
        hint={t('onboarding.schedule.therapistHint')}
        value={answers.therapistLabel}
        characterLimit={MAX_LABEL_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={(therapistLabel) => onChange({ therapistLabel })}
      />
      <WeekdayPicker
        label={t('onboarding.schedule.weekday')}
        value={answers.weekday}
        onChange={(weekday) => onChange({ weekday })}
      />
      <ListGroup>
        <DateTimeRow
          mode="time"
          title={t('onboarding.schedule.time')}
          value={answers.time}
          onChange={(time) => onChange({ time })}
        />
        <ListRow
          icon="globe-outline"
          title={t('onboarding.timeZone.title')}
          value={getTimeZoneLabel(answers.timeZone)}
          onPress={() => setIsPickingZone(true)}
        />
      </ListGroup>
      <Button
        variant="text"
        isCompact
        label={t('onboarding.schedule.skip')}
        onPress={() => onNext({ hasSchedule: false })}
      />
    </StepScreen>
  );
}
