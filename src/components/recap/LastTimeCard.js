import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateFormat } from '../../hooks/useDateFormat.js';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Card, Icon, Text, Touchable } from '../ui/index.js';
import { getSourceLink } from './sourceLinks.js';

function Highlight({ source }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const router = useRouter();
  const { formatDate } = useDateFormat();
  const { collection, record, excerpt } = source;
  const date = formatDate(record.recordedAt ?? record.createdAt);
  return (
    <Touchable
      pressedScale={0.99}
      onPress={() => router.push(getSourceLink(source))}
      style={[styles.highlight, { borderColor: colors.pastel.lavender }]}
    >
      <View style={styles.text}>
        {excerpt && <Text variant="quote">{t('recap.quote', { text: excerpt })}</Text>}
        <Text variant="caption" color="textSecondary">
          {t(`recap.source.${collection}`, { date })}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

export function LastTimeCard({ summary, highlights }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Text variant="sectionLabel" color="textSecondary">
        {t('recap.lastTime')}
      </Text>
      <Text>{summary}</Text>
      {highlights.map((source) => (
        <Highlight key={source.id} source={source} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  highlight: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TARGET_SIZE,
    marginTop: SPACING.xs,
    borderLeftWidth: 3,
    paddingLeft: SPACING.md,
  },
  text: { flex: 1, gap: 2 },
});
