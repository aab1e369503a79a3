import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Text } from '../ui/index.js';

const COUNT_TYPE = { maxScale: 1.2 };
const NAME_TYPE = { maxScale: 1.1 };

function FaceCount({ face, count, isSelected, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fill = { backgroundColor: colors.mood[face] };
  const countColor = count === 0 ? 'textSecondary' : 'textPrimary';
  return (
    <Pressable
      disabled={count === 0}
      onPress={() => onPress(face)}
      style={({ pressed }) => [styles.count, isSelected && fill, pressed && styles.pressed]}
    >
      <Text variant="heading" typography={COUNT_TYPE} color={isSelected ? 'onPastel' : countColor}>
        {count}
      </Text>
      <Text
        variant="caption"
        typography={NAME_TYPE}
        color={isSelected ? 'onPastel' : 'textSecondary'}
      >
        {t(`common.faces.${face}`)}
      </Text>
      <View style={[styles.swatch, count === 0 ? { backgroundColor: colors.border } : fill]} />
    </Pressable>
  );
}

/** Each face's count and colour. A screen reader gets the same counts and taps from the circles. */
export function FaceLegend({ faceCounts, selectedFace, onPress }) {
  return (
    <View aria-hidden style={styles.legend}>
      {faceCounts.map(({ face, count }) => (
        <FaceCount
          key={face}
          face={face}
          count={count}
          isSelected={face === selectedFace}
          onPress={onPress}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row' },
  count: { flex: 1, alignItems: 'center', borderRadius: RADIUS.medium, paddingVertical: 6 },
  pressed: { opacity: 0.6 },
  swatch: { width: 24, height: 4, marginTop: SPACING.xs, borderRadius: RADIUS.pill },
});
