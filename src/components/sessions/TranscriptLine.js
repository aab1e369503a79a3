import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { formatOffset } from '../../utils/formatting.js';
import { Icon, IconButton, Text, Touchable } from '../ui/index.js';

export function TranscriptLine({ segment, isActive, isKeyMoment, hasAudio, onPress, onBookmark }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const offset = formatOffset(segment.startSec);
  const bookmarkKey = isKeyMoment ? 'editMoment' : 'saveMoment';
  return (
    <View style={[styles.line, isActive && { backgroundColor: colors.surface }]}>
      <Touchable
        aria-label={`${offset}, ${segment.text}`}
        accessibilityHint={hasAudio ? t('sessions.playFrom', { offset }) : undefined}
        aria-selected={isActive}
        pressedScale={0.99}
        onPress={onPress}
        style={styles.text}
      >
        <View style={styles.offset}>
          <Text variant="caption" color={isActive ? 'primary' : 'textSecondary'}>
            {offset}
          </Text>
          {isActive && hasAudio && <Icon name="volume-medium" size={15} />}
        </View>
        <Text>{segment.text}</Text>
      </Touchable>
      <IconButton
        icon={isKeyMoment ? 'bookmark' : 'bookmark-outline'}
        label={t(`sessions.transcript.${bookmarkKey}`, { offset })}
        color={isKeyMoment ? 'primary' : 'controlBorder'}
        background={null}
        onPress={onBookmark}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', borderRadius: RADIUS.medium },
  text: { flex: 1, gap: 2, paddingVertical: 10, paddingLeft: SPACING.md },
  offset: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
