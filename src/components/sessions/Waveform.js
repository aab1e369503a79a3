import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { getSpeechLevels } from '../../services/sessions/segments.js';
import { MIN_TARGET_SIZE, RADIUS } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { formatOffset } from '../../utils/formatting.js';

const BAR_COUNT = 36;
const MIN_BAR_HEIGHT = 5;
const MAX_BAR_HEIGHT = 30;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const Bars = memo(function Bars({ levels, playedCount }) {
  const { colors } = useTheme();
  return levels.map((level, index) => {
    const height = MIN_BAR_HEIGHT + level * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);
    const color =
      index < playedCount
        ? { backgroundColor: colors.primary }
        : { backgroundColor: colors.controlBorder, opacity: 0.4 };
    return <View key={index} style={[styles.bar, color, { height }]} />;
  });
});

/**
 * The scrubber. `onScrub(positionSec)` follows the finger and `onSeek(positionSec)` runs when it
 * lifts. A screen reader calls `onSkip(1)` or `onSkip(-1)`.
 */
export function Waveform({ segments, durationSec, positionSec, onScrub, onSeek, onSkip }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(1);
  const levels = useMemo(
    () => getSpeechLevels({ segments: segments ?? [], durationSec, levelCount: BAR_COUNT }),
    [segments, durationSec],
  );
  const getPositionSec = ({ x }) => Math.min(Math.max(x / width, 0), 1) * durationSec;
  const gesture = Gesture.Pan()
    .withTestId('waveform')
    .runOnJS(true)
    .minDistance(0)
    .onBegin((event) => onScrub(getPositionSec(event)))
    .onUpdate((event) => onScrub(getPositionSec(event)))
    .onFinalize((event) => onSeek(getPositionSec(event)));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={t('sessions.player.position')}
        aria-valuemin={0}
        aria-valuemax={Math.round(durationSec)}
        aria-valuenow={Math.floor(positionSec)}
        aria-valuetext={formatOffset(positionSec)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onSkip(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.waveform}
      >
        <Bars levels={levels} playedCount={Math.ceil((positionSec / durationSec) * BAR_COUNT)} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  waveform: {
    flex: 1,
    height: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: { width: '1.6%', borderRadius: RADIUS.pill },
});
