import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCardWidth } from '../../hooks/mood/useCardWidth.js';
import { SPACING } from '../../theme/metrics.js';
import { Button, Card, Text } from '../ui/index.js';

/** The canvas extends this far into the card's padding, which gives the circles more room. */
const CANVAS_OUTSET = 6;

export function useCanvasWidth() {
  return useCardWidth() + 2 * CANVAS_OUTSET;
}

/** The card around `canvas`. `action` takes the props of Button, and `children` follow the canvas. */
export function TopicsCardFrame({ subtitle, action, canvas, children }) {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="heading">
            {t('explore.card.title')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </View>
        {action && <Button variant="text" isCompact {...action} />}
      </View>
      <View style={styles.canvas}>{canvas}</View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  titles: { flex: 1, gap: 2 },
  canvas: { marginHorizontal: -CANVAS_OUTSET, marginBottom: -SPACING.xs },
});
