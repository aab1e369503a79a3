import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSpeechLevels } from '../../services/sessions/segments.js';
import { RADIUS } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';

const BAR_COUNT = 36;
const MIN_BAR_HEIGHT = 5;
const MAX_BAR_HEIGHT = 30;

function useFills() {
  const { colors } = useTheme();
  return {
    played: { backgroundColor: colors.primary },
    remaining: { backgroundColor: colors.controlBorder, opacity: 0.4 },
  };
}

const Bars = memo(function Bars({ segments, durationSec, playedCount }) {
  const { played, remaining } = useFills();
  const levels = useMemo(
    () => getSpeechLevels({ segments, durationSec, levelCount: BAR_COUNT }),
    [segments, durationSec],
  );
  return levels.map((level, index) => {
    const height = MIN_BAR_HEIGHT + level * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);
    const fill = index < playedCount ? played : remaining;
    return <View key={index} style={[styles.bar, fill, { height }]} />;
  });
});

function Track({ playedFraction }) {
  const { played, remaining } = useFills();
  return (
    <>
      <View style={[styles.track, played, { flex: playedFraction }]} />
      <View style={[styles.thumb, played]} />
      <View style={[styles.track, remaining, { flex: 1 - playedFraction }]} />
    </>
  );
}

/** Draws a plain track until there is a transcript, since equal bars would look like silence. */
export function Waveform({ segments, durationSec, positionSec }) {
  const playedFraction = positionSec / durationSec;
  if (!segments?.length) return <Track playedFraction={playedFraction} />;
  const playedCount = Math.ceil(playedFraction * BAR_COUNT);
  return <Bars segments={segments} durationSec={durationSec} playedCount={playedCount} />;
}

const styles = StyleSheet.create({
  bar: { width: '1.6%', borderRadius: RADIUS.pill },
  track: { height: 4, borderRadius: RADIUS.pill },
  thumb: { width: 14, height: 14, marginHorizontal: -2, borderRadius: RADIUS.pill, zIndex: 1 },
});
