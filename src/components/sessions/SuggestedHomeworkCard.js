import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction.js';
import { useDateFormat } from '../../hooks/useDateFormat.js';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useServices } from '../../hooks/useServices.js';
import { SPACING } from '../../theme/metrics.js';
import { Button, Card, Icon, Text } from '../ui/index.js';
import { OffsetChip } from './OffsetChip.js';

/** Homework from this session: a suggestion, or an item that the user accepted. */
export function SuggestedHomeworkCard({ item, hasAudio, onOpenOffset }) {
  const { t } = useTranslation();
  const { records, sessions, haptics } = useServices();
  const { showToast } = useFeedback();
  const { formatRelativeDate } = useDateFormat();
  const setStatus = (status) => records.update('homework', item.id, { status });

  const [acceptItem] = useAction(async () => {
    await sessions.acceptHomework(item);
    haptics.play('selection');
  });
  const [restoreItem] = useAction(() => setStatus('suggested'));
  const [dismissItem] = useAction(async () => {
    await setStatus('dismissed');
    const action = { label: t('common.undo'), onPress: restoreItem };
    showToast({ message: t('sessions.homework.dismissed'), action });
  });

  return (
    <Card>
      <Text variant="bodyStrong">{item.text}</Text>
      {item.dueDate && (
        <Text variant="caption" color="textSecondary">
          {t('sessions.homework.due', { date: formatRelativeDate(item.dueDate) })}
        </Text>
      )}
      <View style={styles.row}>
        {item.status === 'suggested' ? (
          <View style={styles.actions}>
            <Button
              label={t('sessions.homework.accept')}
              variant="solid"
              isCompact
              onPress={acceptItem}
            />
            <Button
              label={t('sessions.homework.dismiss')}
              variant="muted"
              isCompact
              onPress={dismissItem}
            />
          </View>
        ) : (
          <View aria-live="polite" style={styles.actions}>
            <Icon name="checkmark-circle" color="success" />
            <Text variant="label" color="success">
              {t(`sessions.homework.${item.status}`)}
            </Text>
          </View>
        )}
        {item.startSec !== null && (
          <OffsetChip offsetSec={item.startSec} hasAudio={hasAudio} onOpenOffset={onOpenOffset} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.sm,
  },
});
