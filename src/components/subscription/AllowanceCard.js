import { FREE_ALLOWANCE_SEC } from 'afterword-functions/domain/limits';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlan } from '../../hooks/usePlan.js';
import { SPACING } from '../../theme/metrics.js';
import { Button, Card, ProgressBar, Text } from '../ui/index.js';

/** The free minutes left, with a link to Plus. A subscriber sees nothing. */
export function AllowanceCard({ hasLink = true }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { isPlus, isUnverified, remainingFreeMinutes } = usePlan();
  if (isPlus || isUnverified) return null;

  const label = t('subscription.allowance.minutesLeft', { count: remainingFreeMinutes });
  return (
    <Card>
      <View style={styles.header}>
        <Text variant="bodyStrong" style={styles.title}>
          {label}
        </Text>
        {hasLink && (
          <Button
            variant="text"
            isCompact
            label={t('subscription.seePlus')}
            onPress={() => router.push('/paywall')}
            style={styles.link}
          />
        )}
      </View>
      <ProgressBar fraction={(remainingFreeMinutes * 60) / FREE_ALLOWANCE_SEC} label={label} />
      <Text variant="caption" color="textSecondary">
        {t(`subscription.allowance.${remainingFreeMinutes > 0 ? 'neverCutShort' : 'spent'}`)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  // The target stays 44 pt high without making the row taller than its title.
  link: { marginVertical: -SPACING.md },
});
