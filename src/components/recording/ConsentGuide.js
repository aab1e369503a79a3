import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { HaloIcon, Icon, Text } from '../ui/index.js';

/** On a shorter screen, the illustration would push the free minutes out of view. */
const ILLUSTRATION_MIN_HEIGHT = 800;

function Fact({ icon, text }) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={18} />
      <Text variant="caption" color="textSecondary" style={styles.factText}>
        {text}
      </Text>
    </View>
  );
}

/** How to ask the therapist, and where the audio goes. `isCompact` makes room for a notice. */
export function ConsentGuide({ isCompact }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { height } = useWindowDimensions();
  const hasIllustration = !isCompact && !isLargeText && height >= ILLUSTRATION_MIN_HEIGHT;
  return (
    <View style={styles.guide}>
      {hasIllustration && <HaloIcon icon="chatbubbles" />}
      <Text variant="title" align="center">
        {t('recording.consent.title')}
      </Text>
      <Text color="textSecondary" align="center">
        {t('recording.consent.script')}
      </Text>
      <View style={styles.facts}>
        <Fact icon="lock-closed-outline" text={t('recording.consent.privacy')} />
        <Fact icon="videocam-outline" text={t('recording.consent.video')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm },
  facts: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs },
  fact: { flexDirection: 'row', gap: 10 },
  factText: { flex: 1 },
});
