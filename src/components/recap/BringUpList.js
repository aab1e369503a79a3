import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateFormat } from '../../hooks/useDateFormat.js';
import { RADIUS, SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Icon, ListGroup, SectionHeader, Text, Touchable } from '../ui/index.js';
import { getSourceLink } from './sourceLinks.js';

const NUMBER_TYPE = { maxScale: 1.2 };

/** A suggestion has a `number`, and an item that the user marked has none. */
function BringUpRow({ source, number }) {
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  const router = useRouter();
  const { formatDate } = useDateFormat();
  const { collection, record, excerpt } = source;
  const isMarked = number === undefined;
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
          {isMarked ? (
            <Icon name="bookmark" size={15} color="onPastel" />
          ) : (
            <Text variant="label" typography={NUMBER_TYPE} color="primary">
              {number}
            </Text>
          )}
        </View>
      )}
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        {excerpt && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {excerpt}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

/** What the user marked, then the suggestions. Each row opens the record behind it. */
export function BringUpList({ markedItems, suggestedItems }) {
  const { t } = useTranslation();
  if (markedItems.length + suggestedItems.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('recap.bringUp.title')} />
      <ListGroup>
        {markedItems.map((source) => (
          <BringUpRow key={source.id} source={source} />
        ))}
        {suggestedItems.map((source, index) => (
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
