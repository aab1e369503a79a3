import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRecordedSec } from '../../hooks/recording/useRecordingState.js';
import { formatDuration, formatOffset } from '../../utils/formatting.js';
import { Text } from '../ui/index.js';

/** The length of the saved audio. The props style the text. */
export function RecordingTimer({ style, ...props }) {
  const { t } = useTranslation();
  const recordedSec = useRecordedSec();
  return (
    <Text
      role="timer"
      aria-label={t('recording.timerLabel', { duration: formatDuration(recordedSec) })}
      style={[styles.digits, style]}
      {...props}
    >
      {formatOffset(recordedSec)}
    </Text>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
