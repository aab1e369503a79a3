import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { usePrompt, usePromptSource } from '../../hooks/reflect/usePrompts.js';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Text } from '../ui/index.js';
import { PromptOrigin } from './PromptOrigin.js';

/** Prompts that quote a session are too long for the title size. */
const MAX_TITLE_LENGTH = 80;

/** What the user is answering. With `isCompact` it leaves the room above the keyboard to the text. */
export function EditorQuestion({ kind, promptId, isCompact }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const prompt = usePrompt(promptId);
  const source = usePromptSource(prompt);
  const isNote = kind === 'sessionNote';
  const question =
    prompt?.text ?? t(isNote ? 'reflect.editor.noteTitle' : 'reflect.freeWriting.title');

  if (isCompact) {
    return isLargeText ? null : (
      <Text role="heading" variant="bodyStrong" numberOfLines={2} style={styles.content}>
        {question}
      </Text>
    );
  }
  const isLong = isLargeText || question.length > MAX_TITLE_LENGTH;
  return (
    <ScrollView style={styles.scroller} contentContainerStyle={styles.content}>
      {prompt && !isLargeText && <PromptOrigin prompt={prompt} source={source} />}
      <Text role="heading" variant={isLong ? 'heading' : 'title'} typography={{ maxScale: 1.4 }}>
        {question}
      </Text>
      {isNote && (
        <Text variant="caption" color="textSecondary">
          {t('reflect.editor.noteHint')}
        </Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 3 },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs },
});
