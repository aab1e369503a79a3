import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCardWidth } from '../../hooks/mood/useCardWidth.js';
import { useServices } from '../../hooks/useServices.js';
import { SPACING } from '../../theme/metrics.js';
import { Button, Card, Text } from '../ui/index.js';
import { FaceCircles } from './FaceCircles.js';
import { FaceLegend } from './FaceLegend.js';
import { FaceRow } from './FaceRow.js';

export const SUMMARY_CANVAS_HEIGHT = 244;

/** The sized faces of a period above their counts. Each face is a filter. */
export function MoodSummaryCard({ period, faceCounts, selectedFace, onToggleFace }) {
  const { t } = useTranslation();
  const router = useRouter();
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
          <Text variant="bodyStrong" typography={{ maxScale: 1.5 }} align="center">
            {t(`mood.history.emptyPeriod.${period}`)}
          </Text>
          <Button
            variant="muted"
            isCompact
            icon="add"
            label={t('mood.checkIn.action')}
            onPress={() => router.push('/check-in')}
          />
        </View>
      )}
      <FaceLegend faceCounts={faceCounts} selectedFace={selectedFace} onPress={toggleFace} />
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
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
  },
});
