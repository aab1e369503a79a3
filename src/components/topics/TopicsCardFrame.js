import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCardWidth } from '../../hooks/mood/useCardWidth.js';
import { SPACING } from '../../theme/metrics.js';
import { Button, Card, Text } from '../ui/index.js';

/** The canvas extends this far into the card's padding, which gives the circles more room. */
const CANVAS_OUTSET = 6;
const HEADER_TYPE = { maxScale: 1.45 };

export function useCanvasWidth() {
  return useCardWidth() + 2 * CANVAS_OUTSET;
}

/** The card around `canvas`. `action` takes the props of Button, and `children` follow the canvas. */
export function TopicsCardFrame({ subtitle, action, canvas, children }) {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <Text role="heading" variant="heading" typography={HEADER_TYPE} style={styles.title}>
            {t('explore.card.title')}
          </Text>
          {action && <Button variant="text" isCompact style={styles.action} {...action} />}
        </View>
        <Text variant="caption" typography={HEADER_TYPE} color="textSecondary">
          {subtitle}
        </Text>
      </View>
      <View style={styles.canvas}>{canvas}</View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  // The target stays 44 pt high without making the row taller than its title.
  action: { marginVertical: -9 },
  canvas: { marginHorizontal: -CANVAS_OUTSET, marginBottom: -SPACING.xs },
});
