import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSessionTitles } from '../../hooks/sessions/useSessionTitles.js';
import { useDateFormat } from '../../hooks/useDateFormat.js';
import { formatDuration } from '../../utils/formatting.js';
import { Text } from '../ui/index.js';

export function SessionHeading({ session, progress }) {
  const { t } = useTranslation();
  const getTitle = useSessionTitles();
  const { formatLongDate } = useDateFormat();
  return (
    <View style={styles.heading}>
      <Text variant="title">{getTitle(session)}</Text>
      <Text color="textSecondary">
        {t('sessions.dateAndDuration', {
          date: formatLongDate(session.recordedAt),
          duration: formatDuration(progress.durationSec),
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
});
