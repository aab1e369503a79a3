import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateFormat } from '../../hooks/useDateFormat.js';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Card, IconBadge, IconButton, Text } from '../ui/index.js';
import { getEditorLink } from './editorLinks.js';
import { PromptOrigin } from './PromptOrigin.js';

/** A general prompt has no topic, so a badge gives it colour. */
const GENERAL_BADGES = {
  'general-hopes': { icon: 'compass', pastel: 'lavender' },
  'general-unsaid': { icon: 'chatbubble', pastel: 'peach' },
  'general-lighter': { icon: 'sunny', pastel: 'mint' },
};

/** The dismiss button is a sibling of the card, so that a screen reader reaches both. */
export function PromptCard({ prompt, onDismiss }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { isLargeText } = useTheme();
  const { formatDate } = useDateFormat();
  const badge = GENERAL_BADGES[prompt.id];
  return (
    <View>
      <Card onPress={() => router.push(getEditorLink({ promptId: prompt.id }))} style={styles.card}>
        <View style={styles.question}>
          {badge && !isLargeText && <IconBadge {...badge} />}
          <Text variant="bodyStrong" style={styles.text}>
            {prompt.text}
          </Text>
        </View>
        {prompt.sourceSessionId && (
          <PromptOrigin prompt={prompt} source={formatDate(prompt.createdAt)} />
        )}
      </Card>
      <IconButton
        icon="close"
        label={t('reflect.prompt.dismiss', { text: prompt.text })}
        color="textSecondary"
        background={null}
        onPress={() => onDismiss(prompt.id)}
        style={styles.dismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  question: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, marginRight: MIN_TARGET_SIZE - SPACING.lg },
  dismiss: { position: 'absolute', top: 5, right: SPACING.xs },
});
