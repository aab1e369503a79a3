import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics.js';
import { Button, HaloIcon, Text } from '../ui/index.js';

/** Stands by itself as the celebration when motion is reduced. */
export function HomeworkCelebration({ item, onUndo, onClose }) {
  const { t } = useTranslation();
  return (
    <>
      <View aria-live="polite" style={styles.message}>
        <HaloIcon icon="checkmark" pastel="mint" size={112} />
        <Text variant="title" align="center">
          {t('homework.celebration')}
        </Text>
        <Text color="textSecondary" align="center" numberOfLines={4}>
          {item.text}
        </Text>
      </View>
      {/* Undo is not last, where a second tap on "Mark done" would land. */}
      <Button label={t('common.undo')} variant="text" onPress={onUndo} />
      <Button label={t('common.done')} onPress={onClose} />
    </>
  );
}

const styles = StyleSheet.create({
  message: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
