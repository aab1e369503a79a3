import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Card, IconBadge, Text } from '../ui/index.js';

export function PrivacyNote() {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  return (
    <Card style={styles.card}>
      {!isLargeText && <IconBadge icon="lock-closed-outline" />}
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {t('home.privacy')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
