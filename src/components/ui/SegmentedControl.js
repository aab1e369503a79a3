import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices.js';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** `options` is `[{ value, label }]`. On a white surface, pass `background="surfaceMuted"`. */
export function SegmentedControl({ options, value, onChange, background = 'surface' }) {
  const { colors } = useTheme();
  const { haptics } = useServices();

  function selectValue(nextValue) {
    haptics.play('selection');
    onChange(nextValue);
  }

  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors[background] }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectValue(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}>
              <Text
                variant="label"
                typography={{ maxScale: 1.3 }}
                align="center"
                color={isSelected ? 'onPrimary' : 'textSecondary'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.medium },
  target: { flex: 1, minHeight: MIN_TARGET_SIZE, padding: 3 },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: 11, padding: SPACING.xs },
});
