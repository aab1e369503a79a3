import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { usePlayback } from '../../hooks/sessions/usePlayback.js';
import { useServices } from '../../hooks/useServices.js';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { formatOffset } from '../../utils/formatting.js';
import { IconButton, Text } from '../ui/index.js';
import { useBottomPadding } from '../ui/ScreenFrame.js';
import { PlayerControls, SKIP_SEC } from './PlayerControls.js';
import { Scrubber } from './Scrubber.js';

const CAPTION_TYPE = { maxScale: 1.3 };

/** The only component that renders each change of the position. */
export function PlayerBar({ sessionId, durationSec, segments }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { playback, recording } = useServices();
  const paddingBottom = useBottomPadding(false);
  const { positionSec, isPlaying, hasFailed } = usePlayback(sessionId, (state) => state);
  const isRecording = useStore(recording.store, (state) => state.status !== 'idle');
  const [scrubSec, setScrubSec] = useState(null);
  const hasStarted = isPlaying || positionSec > 0;
  const noticeKey = (isRecording && 'whileRecording') || (hasFailed && 'failed');

  const skipAudio = (direction) => playback.seek(sessionId, positionSec + direction * SKIP_SEC);

  function endScrub(targetSec) {
    playback.seek(sessionId, targetSec);
    setScrubSec(null);
  }

  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.border, paddingBottom },
      ]}
    >
      {noticeKey && (
        <Text
          role="alert"
          variant="caption"
          typography={CAPTION_TYPE}
          color="warning"
          align="center"
        >
          {t(`sessions.player.${noticeKey}`)}
        </Text>
      )}
      {hasStarted && <PlayerControls onSkip={skipAudio} />}
      <View style={styles.row}>
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'sessions.player.pause' : 'sessions.player.play')}
          color="onPrimary"
          background="primary"
          isDisabled={isRecording}
          onPress={() => (isPlaying ? playback.pause() : playback.play(sessionId, positionSec))}
        />
        <Scrubber
          segments={segments}
          durationSec={durationSec}
          positionSec={scrubSec ?? positionSec}
          onScrub={setScrubSec}
          onSeek={endScrub}
          onSkip={skipAudio}
        />
        <Text variant="caption" typography={CAPTION_TYPE} color="textSecondary" style={styles.time}>
          {formatOffset(scrubSec ?? (hasStarted ? positionSec : durationSec))}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopWidth: 1,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    gap: SPACING.xs,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, paddingTop: SPACING.xs },
  time: { minWidth: 38, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
