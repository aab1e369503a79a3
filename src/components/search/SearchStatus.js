import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Banner, Button, EmptyState, Text } from '../ui/index.js';

/** The end of the result list: how far the `scan` of useTranscriptSearch has got. */
export function SearchStatus({ scan: { status, missingCount, scanNextPage }, hasResults }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View aria-live="polite" style={styles.status}>
      {(status === 'pending' || status === 'scanning') && (
        <View style={styles.progress}>
          <ActivityIndicator aria-hidden color={colors.primary} />
          <Text variant="caption" color="textSecondary" style={styles.label}>
            {t('search.scanning')}
          </Text>
        </View>
      )}
      {status === 'paused' && (
        <Button variant="secondary" label={t('search.more')} onPress={scanNextPage} />
      )}
      {status === 'failed' && (
        <Banner
          message={t('search.failed')}
          action={{ label: t('common.retry'), onPress: scanNextPage }}
        />
      )}
      {status === 'done' && !hasResults && (
        <EmptyState
          icon="search"
          pastel="lavender"
          title={t('search.emptyTitle')}
          message={t('search.emptyMessage')}
        />
      )}
      {status === 'done' && missingCount > 0 && (
        <Banner
          tone="info"
          icon="cloud-download-outline"
          message={t('search.missing', { count: missingCount })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACING.md, paddingTop: SPACING.lg },
  progress: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 10 },
  label: { flexShrink: 1 },
});
