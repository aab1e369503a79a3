import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, Text as NativeText, View } from 'react-native';
import { useDateFormat } from '../../hooks/useDateFormat.js';
import { buildExcerpt } from '../../services/search/buildExcerpt.js';
import { FONTS, SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { formatOffset } from '../../utils/formatting.js';
import { getSourceLink } from '../recap/sourceLinks.js';
import { Card, IconBadge, Text } from '../ui/index.js';

const BADGES = {
  sessions: { icon: 'mic', pastel: 'blue' },
  keyMoments: { icon: 'sparkles', pastel: 'lavender' },
  reflections: { icon: 'create-outline', pastel: 'peach' },
  homework: { icon: 'checkbox-outline', pastel: 'mint' },
  moodEntries: { icon: 'happy-outline', pastel: 'pink' },
  transcripts: { icon: 'chatbubble-ellipses-outline', pastel: 'aqua' },
};
const COLLECTIONS_WITH_OFFSET = ['keyMoments', 'transcripts'];

/** An excerpt of `match` with `terms` highlighted. It opens the match's source. */
export function SearchResult({ match, terms }) {
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  const router = useRouter();
  const { formatDate } = useDateFormat();
  const { collection, record, text, at } = match;
  const parts = useMemo(() => buildExcerpt(text, terms), [text, terms]);
  const details = [formatDate(record.localDate ?? at)];
  if (COLLECTIONS_WITH_OFFSET.includes(collection)) {
    details.push(t('search.offset', { offset: formatOffset(record.startSec) }));
  }
  const matchStyle = [
    styles.match,
    { backgroundColor: colors.pastel.yellow, color: colors.onPastel },
  ];

  function openSource() {
    Keyboard.dismiss();
    router.push(getSourceLink(match));
  }

  return (
    <Card onPress={openSource} style={styles.card}>
      {!isLargeText && <IconBadge {...BADGES[collection]} size={36} />}
      <View style={styles.text}>
        <Text variant="caption" color="textSecondary">
          {details.join(' · ')}
        </Text>
        <Text numberOfLines={isLargeText ? 7 : 4}>
          {parts.map((part, index) => (
            <NativeText key={index} style={part.isMatch && matchStyle}>
              {part.text}
            </NativeText>
          ))}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md, paddingVertical: 14 },
  text: { flex: 1, gap: 2 },
  match: { fontFamily: FONTS.bold },
});
