import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { layOutMovableCircles } from '../../services/topics/topicCircles.js';
import { SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Button, Icon, Text } from '../ui/index.js';
import { CircleCanvas } from './CircleCanvas.js';
import { TopicsCardFrame, useCanvasWidth } from './TopicsCardFrame.js';

const CANVAS_HEIGHT = 216;
const ICON_SIZE_PER_RADIUS = 0.8;

/** An illustration, not data: `count` only sets the size of each circle. */
const ILLUSTRATION_ITEMS = [
  { id: 'blue', icon: 'chatbubbles-outline', count: 12 },
  { id: 'lavender', icon: 'moon-outline', count: 8 },
  { id: 'peach', icon: 'heart-outline', count: 7 },
  { id: 'mint', icon: 'leaf-outline', count: 5 },
  { id: 'yellow', icon: 'sunny-outline', count: 4 },
  { id: 'pink', icon: 'people-outline', count: 3 },
  { id: 'aqua', icon: 'home-outline', count: 3 },
];

function renderIcon({ icon, radius }) {
  return <Icon name={icon} size={ICON_SIZE_PER_RADIUS * radius} color="onPastel" />;
}

export function EmptyTopicsCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const router = useRouter();
  const isMotionReduced = useReducedMotion();
  const width = useCanvasWidth();
  const circles = useMemo(() => {
    const items = ILLUSTRATION_ITEMS.map((item) => ({ ...item, color: colors.pastel[item.id] }));
    return layOutMovableCircles({ items, width, height: CANVAS_HEIGHT });
  }, [colors, width]);
  const period = t('explore.card.none');

  return (
    <TopicsCardFrame
      subtitle={isMotionReduced ? period : t('explore.card.tiltHint', { period })}
      canvas={
        <CircleCanvas
          circles={circles}
          width={width}
          height={CANVAS_HEIGHT}
          renderContent={renderIcon}
        />
      }
    >
      <View style={styles.invitation}>
        <Text variant="caption" color="textSecondary" align="center">
          {t('explore.card.emptyMessage')}
        </Text>
        <Button
          variant="muted"
          isCompact
          icon="create-outline"
          label={t('explore.write')}
          onPress={() => router.push('/reflection/new')}
        />
      </View>
    </TopicsCardFrame>
  );
}

const styles = StyleSheet.create({
  invitation: { alignItems: 'center', gap: SPACING.md, marginTop: SPACING.sm },
});
