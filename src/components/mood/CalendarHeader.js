import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useNow.js';
import { addMonths } from '../../services/mood/moodHistory.js';
import { formatLocalDate } from '../../utils/formatting.js';
import { IconButton, Text } from '../ui/index.js';

/** "May", with the year when it is not the year of `today`. */
export function formatMonth(month, today) {
  const isSameYear = month.slice(0, 4) === today.slice(0, 4);
  return formatLocalDate(`${month}-01`, isSameYear ? 'MMMM' : 'MMMM yyyy');
}

/** The month's name between its paging buttons, above the initials of `weekDates`. */
export function CalendarHeader({ month, weekDates, onChangeMonth }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label={t('mood.calendar.previous')}
          background={null}
          onPress={() => onChangeMonth(addMonths(month, -1))}
        />
        <Text
          role="heading"
          aria-live="polite"
          variant="bodyStrong"
          typography={{ maxScale: 1.5 }}
          align="center"
          style={styles.fill}
        >
          {formatMonth(month, today)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('mood.calendar.next')}
          background={null}
          isDisabled={month >= today.slice(0, 7)}
          onPress={() => onChangeMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {weekDates.map((localDate) => (
          <Text
            key={localDate}
            variant="caption"
            typography={{ maxScale: 1.3 }}
            color="textSecondary"
            align="center"
            style={styles.fill}
          >
            {formatLocalDate(localDate, 'EEEEE')}
          </Text>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  weekdays: { marginBottom: 4 },
  fill: { flex: 1 },
});
