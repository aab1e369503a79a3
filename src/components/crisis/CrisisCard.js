import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsHeightCompact } from '../../hooks/useIsHeightCompact.js';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement.js';
import { SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Button, Card, IconBadge, IconButton, Text } from '../ui/index.js';

/** Offers support beside text that mentions self-harm. It takes no focus and blocks nothing. */
export function CrisisCard({ onDismiss }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const router = useRouter();
  const isCompact = useIsHeightCompact();
  useVoiceOverAnnouncement(t('crisis.card.title'));
  const supportButton = (
    <Button
      label={t('crisis.card.action')}
      variant="solid"
      isCompact
      onPress={() => router.push('/crisis')}
    />
  );

  // The card usually appears while the user types, and only one row fits above the keyboard.
  if (isCompact) {
    return (
      <Card aria-live="polite" style={styles.compactCard}>
        {!isLargeText && (
          <Text variant="label" style={styles.content}>
            {t('crisis.card.title')}
          </Text>
        )}
        {supportButton}
        {onDismiss && (
          <IconButton
            icon="close"
            label={t('crisis.card.dismiss')}
            color="textSecondary"
            background={null}
            onPress={onDismiss}
          />
        )}
      </Card>
    );
  }
  return (
    <Card aria-live="polite" style={styles.card}>
      {!isLargeText && <IconBadge icon="heart" pastel="peach" />}
      <View style={styles.content}>
        <Text variant="bodyStrong">{t('crisis.card.title')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('crisis.card.message')}
        </Text>
        <View style={styles.actions}>
          {supportButton}
          {onDismiss && (
            <Button
              label={t('crisis.card.dismiss')}
              variant="muted"
              isCompact
              onPress={onDismiss}
            />
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md },
  compactCard: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.xs,
  },
  content: { flex: 1, gap: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.sm },
});
