import { canResurfaceHomework } from 'afterword-functions/domain/resurfacing';
import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHomeworkStatus } from '../../hooks/homework/useHomeworkStatus.js';
import { useRecords } from '../../hooks/useRecords.js';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/metrics.js';
import { Icon, Text, Touchable } from '../ui/index.js';

/** The circle completes an open item, and the rest opens its sheet. */
export function HomeworkRow({ item, onComplete }) {
  const { t } = useTranslation();
  const router = useRouter();
  const sessions = useRecords('sessions');
  const isQuotable = useMemo(() => canResurfaceHomework(item, sessions ?? []), [item, sessions]);
  const title = isQuotable ? item.text : t('homework.privateText');
  const { isLate, label } = useHomeworkStatus(item);
  return (
    <View style={styles.row}>
      {item.status === 'done' ? (
        <View style={styles.circle}>
          <Icon name="checkmark-circle" size={30} color="success" />
        </View>
      ) : (
        <Touchable
          aria-label={t('homework.markItemDone', { text: title })}
          pressedScale={0.85}
          onPress={() => onComplete(item)}
          style={styles.circle}
        >
          <Icon name="ellipse-outline" size={30} color={isLate ? 'warning' : 'controlBorder'} />
        </Touchable>
      )}
      <Touchable
        aria-label={`${title}, ${label}`}
        pressedScale={0.99}
        onPress={() => router.push(`/homework/${item.id}`)}
        style={styles.text}
      >
        <Text variant="bodyStrong" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="caption" color={isLate ? 'warning' : 'textSecondary'}>
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  circle: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1, gap: 2, paddingVertical: SPACING.md },
});
