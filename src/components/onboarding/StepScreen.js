import { useIsFocused, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton.js';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { IconButton, Screen } from '../ui/index.js';

/** One step of onboarding, under a row of progress marks. `stepIndex` starts at 0. */
export function StepScreen({ stepIndex, stepCount, onBack, ...props }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const router = useRouter();
  useBackButton(useIsFocused() ? onBack : null);

  const header = (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={t('onboarding.progress', { step: stepIndex + 1, stepCount })}
        style={styles.marks}
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.mark,
              { backgroundColor: index <= stepIndex ? colors.primary : colors.surface },
            ]}
          />
        ))}
      </View>
      <IconButton
        icon="help-buoy-outline"
        label={t('common.crisisHelp')}
        onPress={() => router.push('/crisis')}
      />
    </View>
  );
  return <Screen header={header} {...props} />;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  side: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
  marks: { flexDirection: 'row', gap: SPACING.sm },
  mark: { width: 36, height: 6, borderRadius: RADIUS.pill },
});
