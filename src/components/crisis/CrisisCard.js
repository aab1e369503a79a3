import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement.js';
import { SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Button, Card, IconBadge, Text } from '../ui/index.js';

/** Offers support beside text that mentions self-harm. It takes no focus and blocks nothing. */
export function CrisisCard({ onDismiss }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const router = useRouter();
  useVoiceOverAnnouncement(t('crisis.card.title'));
  return (
    <Card aria-live="polite" style={styles.card}>
      {!isLargeText && <IconBadge icon="heart" pastel="peach" />}
      <View style={styles.content}>
        <Text variant="bodyStrong">{t('crisis.card.title')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('crisis.card.message')}
        </Text>
        <View style={styles.actions}>
          <Button
            label={t('crisis.card.action')}
            variant="solid"
            isCompact
            onPress={() => router.push('/crisis')}
          />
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
  content: { flex: 1, gap: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.sm },
});
