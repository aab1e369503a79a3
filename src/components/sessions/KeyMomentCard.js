import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsInNextRecap } from '../../hooks/reflect/useIsInNextRecap.js';
import { useUndoableRemoval } from '../../hooks/sessions/useUndoableRemoval.js';
import { useAction } from '../../hooks/useAction.js';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useServices } from '../../hooks/useServices.js';
import { SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { formatOffset } from '../../utils/formatting.js';
import { Card, Icon, IconButton, Text } from '../ui/index.js';
import { OffsetChip } from './OffsetChip.js';

/** A longer note gets its own line. */
const MAX_INLINE_NOTE_LENGTH = 32;

export function KeyMomentCard({ moment, hasAudio, onOpenOffset }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { isLargeText } = useTheme();
  const { records, clock } = useServices();
  const { choose } = useFeedback();
  const removeMoment = useUndoableRemoval('keyMoments');
  const isInNextRecap = useIsInNextRecap(moment.bringUpAt);
  const quote = t('sessions.moments.quote', { quote: moment.quote });
  const note = moment.note || t(`sessions.moments.sources.${moment.source}`);
  const isNoteInline = !isLargeText && note.length <= MAX_INLINE_NOTE_LENGTH;
  const setBringUpAt = (bringUpAt) => records.update('keyMoments', moment.id, { bringUpAt });

  const handlers = {
    bringUp: () => setBringUpAt(clock.now().toISOString()),
    cancelBringUp: () => setBringUpAt(null),
    edit: () => router.push(`/edit-moment?id=${moment.id}`),
    remove: () => removeMoment(moment.id, t('sessions.moments.removed')),
  };

  const [openMenu] = useAction(async () => {
    const options = [
      {
        value: isInNextRecap ? 'cancelBringUp' : 'bringUp',
        icon: 'chatbubble-ellipses-outline',
      },
      { value: 'edit', icon: 'pencil-outline' },
      { value: 'remove', icon: 'trash-outline', isDestructive: true },
    ].map((option) => ({ ...option, label: t(`sessions.moments.${option.value}`) }));
    const choice = await choose({ title: quote, options });
    if (choice !== null) await handlers[choice]();
  });

  return (
    <Card style={styles.card}>
      {isInNextRecap && (
        <View style={styles.row}>
          <Icon name="chatbubble-ellipses" size={16} />
          <Text variant="caption" color="primary" style={styles.fill}>
            {t('sessions.moments.toBringUp')}
          </Text>
        </View>
      )}
      <Text variant="quote">{quote}</Text>
      {!isNoteInline && (
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      )}
      <View style={styles.row}>
        <OffsetChip offsetSec={moment.startSec} hasAudio={hasAudio} onOpenOffset={onOpenOffset} />
        <Text variant="caption" color="textSecondary" style={styles.fill}>
          {isNoteInline && note}
        </Text>
        <IconButton
          icon="ellipsis-horizontal"
          label={t('sessions.moments.menu', { offset: formatOffset(moment.startSec) })}
          color="textSecondary"
          background={null}
          style={styles.menu}
          onPress={openMenu}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingBottom: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  menu: { marginRight: -SPACING.sm },
});
