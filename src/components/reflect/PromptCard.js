import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/metrics.js';
import { Card, IconButton, Text } from '../ui/index.js';
import { getEditorLink } from './editorLinks.js';
import { PromptOrigin } from './PromptOrigin.js';

/** The dismiss button is a sibling of the card, so that a screen reader reaches both. */
export function PromptCard({ prompt, onDismiss }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <View>
      <Card onPress={() => router.push(getEditorLink({ promptId: prompt.id }))} style={styles.card}>
        <Text variant="bodyStrong" style={styles.text}>
          {prompt.text}
        </Text>
        {prompt.sourceSessionId && <PromptOrigin prompt={prompt} />}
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
  text: { marginRight: MIN_TARGET_SIZE - SPACING.md },
  dismiss: { position: 'absolute', top: 5, right: SPACING.xs },
});
