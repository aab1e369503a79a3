import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useAction } from '../../hooks/useAction.js';
import { useDateFormat } from '../../hooks/useDateFormat.js';
import { useServices } from '../../hooks/useServices.js';
import { SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Button, Text } from '../ui/index.js';

function getStatusKey(replacedEntry) {
  if (replacedEntry === null) return 'saved';
  return replacedEntry.note ? 'replacedWithNote' : 'replaced';
}

/** Confirms a check-in and offers a note and Undo. After Awful it also offers support. */
export function CheckInResponse({ entry, replacedEntry }) {
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  const { mood } = useServices();
  const { formatTime } = useDateFormat();
  const router = useRouter();
  const [undoCheckIn] = useAction(mood.undoCheckIn);
  const isAwful = entry.face === 'awful';
  const newNoteKey = isAwful ? 'write' : 'addNote';
  // Undoing a first check-in deletes it, which must not take a note with it.
  const canUndo = replacedEntry !== null || !entry.note;

  return (
    <Animated.View entering={FadeIn} style={[styles.response, { borderColor: colors.border }]}>
      <View style={isLargeText ? styles.stackedSummary : styles.summary}>
        <View aria-live="polite" style={!isLargeText && styles.text}>
          <Text variant="bodyStrong">{t(`mood.checkIn.responses.${entry.face}`)}</Text>
          <Text variant="caption" color="textSecondary">
            {t(`mood.checkIn.${getStatusKey(replacedEntry)}`, {
              time: formatTime((replacedEntry ?? entry).at),
            })}
          </Text>
        </View>
        {canUndo && <Button variant="text" label={t('common.undo')} onPress={undoCheckIn} />}
      </View>
      {isAwful && <Text color="textSecondary">{t('mood.checkIn.supportOffer')}</Text>}
      <View style={styles.actions}>
        <Button
          variant="muted"
          isCompact
          icon="create-outline"
          label={t(`mood.checkIn.${entry.note ? 'editNote' : newNoteKey}`)}
          onPress={() => router.push(`/mood-entry/${entry.id}?focus=note`)}
          style={styles.action}
        />
        {isAwful && (
          <Button
            variant="muted"
            isCompact
            icon="heart-outline"
            label={t('mood.checkIn.getSupport')}
            onPress={() => router.push('/crisis')}
            style={styles.action}
          />
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  response: { gap: SPACING.md, borderTopWidth: 1, paddingTop: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stackedSummary: { alignItems: 'flex-start' },
  text: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
