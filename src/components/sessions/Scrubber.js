import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { MIN_TARGET_SIZE } from '../../theme/metrics.js';
import { formatOffset } from '../../utils/formatting.js';
import { Waveform } from './Waveform.js';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * `onScrub(positionSec)` follows the finger and `onSeek(positionSec)` runs when it
 * lifts. A screen reader calls `onSkip(1)` or `onSkip(-1)`.
 */
export function Scrubber({ segments, durationSec, positionSec, onScrub, onSeek, onSkip }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(1);
  const getPositionSec = ({ x }) => Math.min(Math.max(x / width, 0), 1) * durationSec;
  const gesture = Gesture.Pan()
    .withTestId('scrubber')
    .runOnJS(true)
    .minDistance(0)
    .onBegin((event) => onScrub(getPositionSec(event)))
    .onUpdate((event) => onScrub(getPositionSec(event)))
    .onFinalize((event) => onSeek(getPositionSec(event)));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // iOS does not map the role "slider" to the trait that lets VoiceOver adjust a value.
        accessibilityRole="adjustable"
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
        style={styles.scrubber}
      >
        <Waveform segments={segments} durationSec={durationSec} positionSec={positionSec} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  scrubber: {
    flex: 1,
    height: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
