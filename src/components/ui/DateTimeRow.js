import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDateFormat } from '../../hooks/useDateFormat.js';
import { useToday } from '../../hooks/useNow.js';
import { useServices } from '../../hooks/useServices.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { ListRow } from './ListRow.js';

/**
 * A ListRow that opens the platform's picker. With `mode="date"` the `value` is `YYYY-MM-DD` or
 * null, bounded by `minimumDate` and `maximumDate`. With `mode="time"` it is `HH:mm`.
 */
export function DateTimeRow({ mode, title, value, onChange, minimumDate, maximumDate, ...props }) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { colors, isDark } = useTheme();
  const { formatRelativeDate, formatTime } = useDateFormat();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const formatValue = mode === 'date' ? formatRelativeDate : formatTime;
  return (
    <View>
      <ListRow
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        title={title}
        value={value === null ? t('common.notSet') : formatValue(value)}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        {...props}
      />
      {isOpen && (
        <DateTimePicker
          label={title}
          mode={mode}
          value={value ?? today}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          isDark={isDark}
          accentColor={colors.primary}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
