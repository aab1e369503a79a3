import { addLocalDays } from 'afterword-functions/domain/localDates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAction } from '../../hooks/useAction.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useToday } from '../../hooks/useNow.js';
import { useServices } from '../../hooks/useServices.js';
import { hasPendingBreak } from '../../services/appointments/scheduleOverview.js';
import { DateTimeRow, EditSheet, ListRow, SwitchRow, Text } from '../ui/index.js';

const DEFAULT_BREAK_DAY_COUNT = 14;

function getDefaultEndDate(startDate) {
  return addLocalDays(startDate, DEFAULT_BREAK_DAY_COUNT - 1);
}

export function BreakSheet({ appointment }) {
  const { t } = useTranslation();
  const { appointments } = useServices();
  const goBack = useGoBack();
  const today = useToday();
  const [hasBreak] = useState(() => hasPendingBreak(appointment, today));
  const [startDate, setStartDate] = useState(
    hasBreak ? appointment.breakStartDate : addLocalDays(today, 1),
  );
  const [endDate, setEndDate] = useState(
    hasBreak ? appointment.breakEndDate : getDefaultEndDate(startDate),
  );
  const earliestEndDate = startDate > today ? startDate : today;
  const [endBreak] = useAction(async () => {
    await appointments.endBreak(appointment.id);
    goBack();
  });

  function changeStartDate(date) {
    setStartDate(date);
    if (endDate !== null && endDate < date) setEndDate(getDefaultEndDate(date));
  }

  return (
    <EditSheet
      title={t(hasBreak ? 'appointments.break.title' : 'appointments.break.take')}
      isEdited={startDate !== appointment.breakStartDate || endDate !== appointment.breakEndDate}
      hasUnsavedText={false}
      isValid={endDate === null || endDate >= startDate}
      onSave={() =>
        appointments.saveBreak(appointment.id, { breakStartDate: startDate, breakEndDate: endDate })
      }
    >
      <Text color="textSecondary">{t('appointments.break.message')}</Text>
      <View>
        <DateTimeRow
          mode="date"
          title={t('appointments.break.start')}
          value={startDate}
          minimumDate={startDate < today ? startDate : today}
          onChange={changeStartDate}
        />
        <SwitchRow
          icon="flag-outline"
          title={t('appointments.break.hasEnd')}
          isOn={endDate !== null}
          onChange={(isOn) => setEndDate(isOn ? getDefaultEndDate(earliestEndDate) : null)}
        />
        {endDate !== null && (
          <DateTimeRow
            mode="date"
            title={t('appointments.break.end')}
            value={endDate}
            minimumDate={earliestEndDate}
            onChange={setEndDate}
          />
        )}
        {hasBreak && (
          <ListRow
            icon="play-outline"
            title={t('appointments.break.finish')}
            trailing={null}
            onPress={endBreak}
          />
        )}
      </View>
    </EditSheet>
  );
}
