import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useServices } from '../../hooks/useServices.js';
import { useTheme } from '../../theme/ThemeProvider.js';

const BAR_WIDTH = 4;
const BAR_PITCH = 7;
const SAMPLE_INTERVAL_MS = 100;
const REDUCED_MOTION_INTERVAL_MS = 1_000;

function buildBarsPath(levels, height) {
  const bars = levels.map((level, index) => {
    // A line of length 0 is not drawn on Android, even with round caps.
    const length = Math.max(0.1, level * (height - BAR_WIDTH));
    return `M${(index + 0.5) * BAR_PITCH} ${(height - length) / 2}v${length}`;
  });
  return bars.join('');
}

/**
 * The last `barCount` samples of `getLevel()`, from 0 to 1, drawn as one path. It samples only
 * while it is on screen. `getLevel` must be a stable function.
 */
export function LevelBars({ getLevel, barCount, isLive, height }) {
  const { colors } = useTheme();
  const { appState } = useServices();
  const isFocused = useIsFocused();
  const intervalMs = useReducedMotion() ? REDUCED_MOTION_INTERVAL_MS : SAMPLE_INTERVAL_MS;
  const [levels, setLevels] = useState(() => Array(barCount).fill(0));

  useEffect(() => {
    if (!isLive || !isFocused) return undefined;
    const timer = setInterval(() => {
      if (appState.getState() !== 'active') return;
      const level = getLevel();
      setLevels((previousLevels) => [...previousLevels.slice(1), level]);
    }, intervalMs);
    return () => clearInterval(timer);
  }, [isLive, isFocused, intervalMs, getLevel, appState]);

  return (
    <View aria-hidden>
      <Svg width="100%" height={height} viewBox={`0 0 ${barCount * BAR_PITCH} ${height}`}>
        <Path
          d={buildBarsPath(levels, height)}
          stroke={isLive ? colors.primary : colors.controlBorder}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
