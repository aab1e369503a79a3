import { MOOD_FACES } from 'afterword-functions/domain/collections';
import { useId, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useDateFormat } from '../../hooks/useDateFormat.js';
import { getTrendPoints, smoothPoints } from '../../services/mood/trendPoints.js';
import { useTheme } from '../../theme/ThemeProvider.js';

/** Keeps the outermost dots inside the drawing. */
const INSET = 10;
const MAX_SCORE = MOOD_FACES.length - 1;

function getFace({ score }) {
  return MOOD_FACES[Math.round(score)];
}

/** One dot for each of `days` (from `getMoodTrend`, at least one) under a smoothed line. */
export function MoodSparkline({ days, height = 72 }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useDateFormat();
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const points = useMemo(() => getTrendPoints(days), [days]);
  const getX = ({ position }) => INSET + position * (width - 2 * INSET);
  const getY = ({ score }) => INSET + (1 - score / MAX_SCORE) * (height - 2 * INSET);
  const curve = smoothPoints(points).map((point) => `${getX(point)} ${getY(point)}`);
  const line = `M${curve.join('L')}`;
  const hasLine = points.length > 1;
  const guides = [0, MAX_SCORE / 2, MAX_SCORE].map((score) => `M0 ${getY({ score })}H${width}`);
  const label = t('mood.trend.chart', {
    firstFace: t(`common.faces.${getFace(days[0])}`),
    firstDate: formatDate(days[0].localDate),
    lastFace: t(`common.faces.${getFace(days.at(-1))}`),
    lastDate: formatDate(days.at(-1).localDate),
  });

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height }}
    >
      {width > 0 && (
        <Svg width="100%" height={height}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.primary} stopOpacity={0.2} />
              <Stop offset="1" stopColor={colors.primary} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={guides.join('')} stroke={colors.border} strokeDasharray="3 5" />
          {hasLine && <Path d={`${line}V${height}H${INSET}Z`} fill={`url(#${gradientId})`} />}
          {points.map((point) => (
            <Circle
              key={point.position}
              cx={getX(point)}
              cy={getY(point)}
              r={points.length > 16 ? 4 : 6}
              fill={colors.mood[getFace(point)]}
            />
          ))}
          {hasLine && (
            <Path
              d={line}
              fill="none"
              stroke={colors.primary}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          )}
        </Svg>
      )}
    </View>
  );
}
