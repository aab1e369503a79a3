import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateFormat } from '../../hooks/useDateFormat.js';
import { RADIUS, SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Icon, ListGroup, SectionHeader, Text, Touchable } from '../ui/index.js';
import { getSourceLink } from './sourceLinks.js';

const NUMBER_TYPE = { maxScale: 1.2 };

function BringUpRow({ source, number }) {
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  const router = useRouter();
  const { formatDate } = useDateFormat();
  const { collection, record, excerpt, isMarked } = source;
  const title = isMarked
    ? t(`recap.bringUp.marked.${collection}`, { date: formatDate(record.createdAt) })
    : source.text;
  const backgroundColor = isMarked ? colors.pastel.yellow : colors.surfaceMuted;
  return (
    <Touchable
      pressedScale={0.99}
      onPress={() => router.push(getSourceLink(source))}
      style={styles.row}
    >
      {!isLargeText && (
        <View aria-hidden style={[styles.number, { backgroundColor }]}>
          <Text variant="label" typography={NUMBER_TYPE} color={isMarked ? 'onPastel' : 'primary'}>
            {number}
          </Text>
        </View>
      )}
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        {excerpt && (
          <Text variant="caption" color="textSecondary" numberOfLines={3}>
            {excerpt}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

/** What the user marked, then the suggestions. Each row opens the record behind it. */
export function BringUpList({ sources }) {
  const { t } = useTranslation();
  if (sources.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('recap.bringUp.title')} />
      <ListGroup>
        {sources.map((source, index) => (
          <BringUpRow
            key={`${source.collection}/${source.id}`}
            source={source}
            number={index + 1}
          />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  number: {
    width: 32,
    height: 32,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1, gap: 2 },
});
