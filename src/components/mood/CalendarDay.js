import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateFormat } from '../../hooks/useDateFormat.js';
import { useToday } from '../../hooks/useNow.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { MoodFace, Text, Touchable } from '../ui/index.js';
import { SessionMark } from './SessionMark.js';

const DISC_SIZE = 38;
const CELL_HEIGHT = 48;
const NUMBER_TYPE = { maxScale: 1.3 };

/** One day of MoodCalendar. It opens the day, or a new entry when the day holds nothing. */
export function CalendarDay({ localDate, face, isDimmed, hasSession }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatLongDate } = useDateFormat();
  const router = useRouter();
  const today = useToday();
  const isToday = localDate === today;
  const hasContent = face !== null || hasSession;
  const number = (
    <Text variant="caption" typography={NUMBER_TYPE} color={isToday ? 'primary' : 'textSecondary'}>
      {Number(localDate.slice(8))}
    </Text>
  );
  if (localDate > today && !hasContent) {
    return (
      <View aria-hidden style={styles.cell}>
        {number}
      </View>
    );
  }

  const label = [
    formatLongDate(localDate),
    face ? t(`common.faces.${face}`) : t('mood.calendar.noEntry'),
    ...(hasSession ? [t('mood.calendar.sessionDay')] : []),
  ].join(', ');
  const fill = { backgroundColor: colors.surfaceMuted };
  const ring = { boxShadow: `0 0 0 1.5px ${colors.surface}, 0 0 0 3.5px ${colors.primary}` };
  return (
    <Touchable
      aria-label={label}
      pressedScale={0.88}
      onPress={() =>
        router.push(hasContent ? `/mood-day/${localDate}` : `/check-in?date=${localDate}`)
      }
      style={styles.cell}
    >
      <View style={[styles.disc, face === null && fill, isToday && ring]}>
        {face === null ? (
          number
        ) : (
          <View style={isDimmed && styles.dimmed}>
            <MoodFace face={face} size={DISC_SIZE} />
          </View>
        )}
        {hasSession && <SessionMark style={styles.sessionMark} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, height: CELL_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DISC_SIZE / 2,
  },
  dimmed: { opacity: 0.25 },
  sessionMark: { position: 'absolute', top: -5, right: -5 },
});
