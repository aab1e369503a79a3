import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCardWidth } from '../../hooks/mood/useCardWidth.js';
import { useServices } from '../../hooks/useServices.js';
import { RADIUS, SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Card, Text } from '../ui/index.js';
import { FaceCircles } from './FaceCircles.js';
import { FaceRow } from './FaceRow.js';

export const SUMMARY_CANVAS_HEIGHT = 244;
const LEGEND_TYPE = { maxScale: 1.2 };

function FaceCount({ face, count, isSelected }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.count, isSelected && { backgroundColor: colors.mood[face] }]}>
      <Text
        variant="bodyStrong"
        typography={LEGEND_TYPE}
        color={isSelected ? 'onPastel' : 'textPrimary'}
      >
        {count}
      </Text>
      <Text
        variant="caption"
        typography={LEGEND_TYPE}
        color={isSelected ? 'onPastel' : 'textSecondary'}
      >
        {t(`common.faces.${face}`)}
      </Text>
    </View>
  );
}

/** The sized faces of a period above their counts. Each face is a filter. */
export function MoodSummaryCard({ period, faceCounts, selectedFace, onToggleFace }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const width = useCardWidth();

  function toggleFace(face) {
    haptics.play('selection');
    onToggleFace(face);
  }

  return (
    <Card style={styles.card}>
      <FaceCircles
        faceCounts={faceCounts}
        width={width}
        height={SUMMARY_CANVAS_HEIGHT}
        selectedFace={selectedFace}
        onPress={toggleFace}
      />
      {faceCounts.every(({ count }) => count === 0) && (
        <View style={styles.empty}>
          <FaceRow />
          <Text variant="bodyStrong" color="textSecondary" align="center">
            {t(`mood.history.emptyPeriod.${period}`)}
          </Text>
        </View>
      )}
      {/* The circles already speak these counts. */}
      <View aria-hidden style={styles.legend}>
        {faceCounts.map(({ face, count }) => (
          <FaceCount key={face} face={face} count={count} isSelected={face === selectedFace} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.md },
  empty: {
    position: 'absolute',
    top: SPACING.lg,
    left: SPACING.lg,
    right: SPACING.lg,
    height: SUMMARY_CANVAS_HEIGHT,
    justifyContent: 'center',
    gap: SPACING.lg,
  },
  legend: { flexDirection: 'row' },
  count: { flex: 1, alignItems: 'center', borderRadius: RADIUS.medium, paddingVertical: 6 },
});
