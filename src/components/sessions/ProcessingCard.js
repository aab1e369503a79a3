import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics.js';
import { formatDuration } from '../../utils/formatting.js';
import { Card, Text } from '../ui/index.js';
import { ProcessingStep } from './ProcessingStep.js';

const RUNNING_STATUSES = ['recording', 'uploading', 'transcribing', 'analyzing'];

export function ProcessingCard({ progress }) {
  const { t } = useTranslation();
  const { status, chunkCount, uploadedCount, transcribedCount, failedChunkIndex } = progress;
  const isRunning = RUNNING_STATUSES.includes(status);
  const isRecording = status === 'recording';
  // A chunk is one minute, but a short last chunk must not contradict the duration shown.
  const minuteCount = progress.hasAudio
    ? Math.max(1, Math.round(progress.durationSec / 60))
    : chunkCount;
  const savedDetailKey = isRecording ? 'sessions.steps.savedSoFar' : 'sessions.steps.savedAll';
  const pendingStep = { state: 'pending', detail: t('sessions.steps.upNext') };

  function describeChunkStep({ doneCount, hasStarted }) {
    if (doneCount >= chunkCount && !isRecording) {
      return { state: 'done', detail: t('sessions.steps.done') };
    }
    if (!hasStarted) return pendingStep;
    const detailKey = isRunning ? 'sessions.steps.progress' : 'sessions.steps.paused';
    return {
      state: 'active',
      detail: t(detailKey, { doneCount: Math.min(doneCount, minuteCount), count: minuteCount }),
      fraction: doneCount / Math.max(chunkCount, 1),
    };
  }

  function describeAnalysisStep() {
    if (status === 'analyzing') return { state: 'active', detail: t('sessions.steps.almostDone') };
    const hasFailed = status === 'failed' && failedChunkIndex === null;
    return hasFailed ? { state: 'failed', detail: t('sessions.steps.stopped') } : pendingStep;
  }

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="heading">
        {t(isRunning && !isRecording ? 'sessions.steps.title' : 'sessions.steps.progressTitle')}
      </Text>
      <ProcessingStep
        title={t(progress.hasAudio ? 'sessions.steps.saved' : 'sessions.steps.savedElsewhere')}
        detail={t(progress.hasAudio ? savedDetailKey : 'sessions.steps.arrived', {
          duration: formatDuration(progress.durationSec),
        })}
        state="done"
      />
      <ProcessingStep
        title={t('sessions.status.uploading')}
        icon="cloud-upload"
        {...describeChunkStep({ doneCount: uploadedCount, hasStarted: true })}
      />
      <ProcessingStep
        title={t('sessions.status.transcribing')}
        icon="document-text"
        {...describeChunkStep({ doneCount: transcribedCount, hasStarted: uploadedCount > 0 })}
      />
      <ProcessingStep
        title={t('sessions.status.analyzing')}
        icon="sparkles"
        {...describeAnalysisStep()}
      />
      {status === 'uploading' && progress.hasAudio && (
        <Text variant="caption" color="textSecondary">
          {t('sessions.steps.keepOpen')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xl, gap: SPACING.lg },
});
