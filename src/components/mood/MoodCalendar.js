import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCardWidth } from '../../hooks/mood/useCardWidth.js';
import { useSessionsByDate } from '../../hooks/mood/useSessionsByDate.js';
import { getFacesByDate, getMonthWeeks } from '../../services/mood/moodHistory.js';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/metrics.js';
import { Card, Text } from '../ui/index.js';
import { CalendarDay } from './CalendarDay.js';
import { CalendarHeader } from './CalendarHeader.js';
import { SessionMark } from './SessionMark.js';

const MIN_GRID_WIDTH = 7 * MIN_TARGET_SIZE;
const LEGEND_TYPE = { maxScale: 1.5 };

/** On a narrow phone the grid takes the card's padding, then its margin, to keep 44 pt days. */
function getCardInsets(cardWidth) {
  const shortfall = Math.max(0, (MIN_GRID_WIDTH - cardWidth) / 2);
  return {
    paddingHorizontal: Math.max(0, SPACING.lg - shortfall),
    marginHorizontal: Math.min(0, SPACING.lg - shortfall),
  };
}

/** Each day of `month` with its last face. `selectedFace` picks out the days that had that face. */
export function MoodCalendar({ month, entries, selectedFace, onChangeMonth }) {
  const { t } = useTranslation();
  const sessionsByDate = useSessionsByDate(month);
  const insets = getCardInsets(useCardWidth());
  const weeks = getMonthWeeks(month);
  const facesByDate = getFacesByDate(entries);
  const matchesByDate = getFacesByDate(entries.filter((entry) => entry.face === selectedFace));

  function renderDay(localDate) {
    if (!localDate.startsWith(month)) return <View key={localDate} style={styles.blank} />;
    return (
      <CalendarDay
        key={localDate}
        localDate={localDate}
        face={matchesByDate.get(localDate) ?? facesByDate.get(localDate) ?? null}
        isDimmed={selectedFace !== null && !matchesByDate.has(localDate)}
        hasSession={sessionsByDate.has(localDate)}
      />
    );
  }

  return (
    <Card style={[styles.card, insets]}>
      <CalendarHeader month={month} weekDates={weeks[0]} onChangeMonth={onChangeMonth} />
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map(renderDay)}
        </View>
      ))}
      <View aria-hidden style={styles.legend}>
        {sessionsByDate.size > 0 && (
          <View style={styles.legendItem}>
            <SessionMark />
            <Text variant="caption" typography={LEGEND_TYPE} color="textSecondary">
              {t('mood.calendar.sessionDay')}
            </Text>
          </View>
        )}
        <Text variant="caption" typography={LEGEND_TYPE} color="textSecondary" align="center">
          {t('mood.calendar.hint')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.sm },
  week: { flexDirection: 'row' },
  blank: { flex: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xl,
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
