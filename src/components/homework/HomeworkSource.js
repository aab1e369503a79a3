import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHasAudio } from '../../hooks/homework/useHasAudio.js';
import { useDateFormat } from '../../hooks/useDateFormat.js';
import { useRecord } from '../../hooks/useRecords.js';
import { RADIUS, SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { formatOffset } from '../../utils/formatting.js';
import { Icon, ListRow } from '../ui/index.js';

/** Returns the route that plays a session, or shows its transcript, from `startSec`. */
export function getPlaybackLink({ sessionId, startSec }) {
  return `/session/${sessionId}?atSec=${startSec}&view=transcript&play=1`;
}

/** Leads to the point of the session that `item` came from. */
export function HomeworkSource({ item }) {
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  const router = useRouter();
  const { formatDate } = useDateFormat();
  const session = useRecord('sessions', item.sessionId);
  const hasAudio = useHasAudio(item.sessionId);
  if (!session?.canResurface || item.startSec === null) return null;
  return (
    <View style={[styles.container, { backgroundColor: colors.surfaceMuted }]}>
      <ListRow
        leading={
          !isLargeText && <Icon name={hasAudio ? 'play-circle' : 'document-text'} size={28} />
        }
        title={t(hasAudio ? 'homework.source.listen' : 'homework.source.read')}
        subtitle={t('homework.source.position', {
          date: formatDate(session.recordedAt),
          offset: formatOffset(item.startSec),
        })}
        trailing={null}
        onPress={() => router.replace(getPlaybackLink(item))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: RADIUS.medium, paddingHorizontal: SPACING.md, paddingVertical: 2 },
});
