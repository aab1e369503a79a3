import { ScrollView, StyleSheet, View } from 'react-native';
import { useMicrophoneAction } from '../../hooks/recording/useMicrophoneAction.js';
import { useRecord } from '../../hooks/useRecords.js';
import { useServices } from '../../hooks/useServices.js';
import { useSessionTitles } from '../../hooks/sessions/useSessionTitles.js';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { ScreenFrame, ScreenHeader } from '../ui/index.js';
import { useBottomPadding } from '../ui/ScreenFrame.js';
import { CaptureFailure } from './CaptureFailure.js';
import { LevelMeter } from './LevelMeter.js';
import { RecordingControls } from './RecordingControls.js';
import { RecordingFacts } from './RecordingFacts.js';
import { RecordingNotices } from './RecordingNotices.js';
import { RecordingStatus } from './RecordingStatus.js';
import { RecordingTimer } from './RecordingTimer.js';

/** Seven characters, as in 2:59:59, still fit a 320 pt screen. */
const TIMER_TYPOGRAPHY = { fontSize: 68, lineHeight: 84, maxScale: 1 };

/** The open recording. Its controls stay pinned at every text size, so Stop is always in reach. */
export function RecordingView({ state }) {
  const { recording } = useServices();
  const { isLargeText } = useTheme();
  const session = useRecord('sessions', state.sessionId);
  const getTitle = useSessionTitles();
  const resume = useMicrophoneAction(() => recording.resume());
  const paddingBottom = useBottomPadding(false) + SPACING.sm;
  const isLive = state.status === 'recording';
  return (
    <ScreenFrame header={<ScreenHeader exit="minimize" title={session && getTitle(session)} />}>
      <ScrollView contentContainerStyle={styles.content}>
        {resume.failure && !isLive && <CaptureFailure failure={resume.failure} />}
        <RecordingNotices state={state} />
        <View style={[styles.display, { gap: isLargeText ? SPACING.md : SPACING.xxl }]}>
          <View style={styles.clock}>
            <RecordingStatus status={state.status} />
            <RecordingTimer variant="display" typography={TIMER_TYPOGRAPHY} align="center" />
          </View>
          <LevelMeter isLive={isLive} height={isLargeText ? 56 : 108} />
          <RecordingFacts state={state} />
        </View>
      </ScrollView>
      <View style={[styles.controls, { paddingBottom }]}>
        <RecordingControls isLive={isLive} resume={resume} />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.lg,
  },
  display: { flexGrow: 1, justifyContent: 'center' },
  clock: { gap: SPACING.sm },
  controls: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.sm },
});
