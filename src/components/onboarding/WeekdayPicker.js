import { addLocalDays } from 'afterword-functions/domain/localDates';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { formatLocalDate } from '../../utils/formatting.js';
import { Text, Touchable } from '../ui/index.js';

const A_SUNDAY = '2023-01-01';
const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];
const DAY_TYPE = { fontSize: 13, maxScale: 1.6 };

/** Narrower screens cannot hold seven 44 pt targets in one row. */
const ONE_ROW_MIN_WIDTH = 375;

/** `value` is 0 for Sunday to 6 for Saturday. */
export function WeekdayPicker({ label, value, onChange }) {
  const { colors, isLargeText } = useTheme();
  const isOneRow = useWindowDimensions().width >= ONE_ROW_MIN_WIDTH && !isLargeText;
  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <View role="radiogroup" style={styles.days}>
        {WEEKDAYS_FROM_MONDAY.map((weekday) => {
          const date = addLocalDays(A_SUNDAY, weekday);
          const isSelected = weekday === value;
          return (
            <Touchable
              key={weekday}
              role="radio"
              aria-label={formatLocalDate(date, 'EEEE')}
              aria-checked={isSelected}
              onPress={() => onChange(weekday)}
              style={[
                styles.day,
                isOneRow ? styles.oneRowDay : styles.twoRowDay,
                { backgroundColor: isSelected ? colors.primary : colors.surface },
              ]}
            >
              <Text
                variant="label"
                typography={DAY_TYPE}
                color={isSelected ? 'onPrimary' : 'textPrimary'}
              >
                {formatLocalDate(date, 'EEE')}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  day: { height: 54, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.medium },
  oneRowDay: { flex: 1, minWidth: MIN_TARGET_SIZE },
  twoRowDay: { width: '23.5%' },
});
