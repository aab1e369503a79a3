import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useRecordedSec, useRecordingState } from '../../hooks/recording/useRecordingState.js';
import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useServices.js';
import { SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { formatDuration } from '../../utils/formatting.js';
import { Button, Card, IconBadge, Text } from '../ui/index.js';

function OfferCard({ title, message, primaryAction, secondaryAction }) {
  const { isLargeText } = useTheme();
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        {!isLargeText && <IconBadge icon="shield-checkmark" pastel="mint" />}
        <View style={styles.text}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        <Button variant="solid" isCompact {...primaryAction} />
        <Button variant="muted" isCompact {...secondaryAction} />
      </View>
    </Card>
  );
}

function ResumableOffer() {
  const { t } = useTranslation();
  const router = useRouter();
  const { recording } = useServices();
  const duration = formatDuration(useRecordedSec());
  const [finish, isFinishing] = useAction(async () => {
    router.push(`/session/${await recording.finish()}`);
  });
  const [resume] = useAction(() => {
    router.push('/record');
    return recording.resume();
  });
  return (
    <OfferCard
      title={t('recording.recovered.title')}
      message={t('recording.recovered.message', { duration })}
      primaryAction={{
        label: t('recording.recovered.finish'),
        isLoading: isFinishing,
        onPress: finish,
      }}
      secondaryAction={{
        label: t('recording.recovered.continue'),
        onPress: resume,
      }}
    />
  );
}

function FinishedOffer({ row }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { localRecordings } = useServices();
  const [dismiss] = useAction(() => localRecordings.update(row.id, { endReason: null }));

  function openSession() {
    router.push(`/session/${row.id}`);
    dismiss();
  }

  return (
    <OfferCard
      title={t(`recording.ended.${row.endReason}`)}
      message={t('recording.ended.message', { duration: formatDuration(row.durationSec) })}
      primaryAction={{ label: t('recording.ended.open'), onPress: openSession }}
      secondaryAction={{ label: t('recording.ended.dismiss'), onPress: dismiss }}
    />
  );
}

/** Offers a recording that a crash, the time limit or Android's notification ended. */
export function RecoveredRecordingCard() {
  const { localRecordings } = useServices();
  const { pauseReason } = useRecordingState();
  const endedRow = useStore(localRecordings.store, ({ recordings }) =>
    recordings.findLast((row) => row.endReason !== null),
  );
  if (pauseReason === 'recovered') return <ResumableOffer />;
  return endedRow ? <FinishedOffer row={endedRow} /> : null;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  summary: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
