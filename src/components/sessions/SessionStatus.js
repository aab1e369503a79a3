import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics.js';
import { Icon, ProgressBar, Text } from '../ui/index.js';

const APPEARANCES = {
  recording: { icon: 'mic', color: 'recording' },
  waitingForNetwork: { icon: 'cloud-offline-outline', color: 'warning' },
  needsPlus: { icon: 'sparkles-outline', color: 'warning' },
  needsSignIn: { icon: 'key-outline', color: 'warning' },
  failed: { icon: 'alert-circle-outline', color: 'warning' },
  noSpeech: { icon: 'mic-off-outline', color: 'textSecondary' },
  uploading: { icon: 'cloud-upload-outline', color: 'primary', hasBar: true },
  transcribing: { icon: 'document-text-outline', color: 'primary', hasBar: true },
  analyzing: { icon: 'sparkles-outline', color: 'primary', hasBar: true },
};

/** The status line of a session that has no results to show. */
export function SessionStatus({ progress }) {
  const { t } = useTranslation();
  const { status, chunkCount, uploadedCount, transcribedCount } = progress;
  const { icon, color, hasBar } = APPEARANCES[status];
  const label = t(`sessions.status.${status}`);
  // Each chunk is uploaded and transcribed, and the analysis is one more step.
  const fraction = (uploadedCount + transcribedCount) / (2 * chunkCount + 1);
  return (
    <>
      <View style={styles.status}>
        <Icon name={icon} size={17} color={color} />
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
      {hasBar && <ProgressBar fraction={fraction} label={label} />}
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});
