import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenPrompts, usePromptSource } from '../../hooks/reflect/usePrompts.js';
import { useToday } from '../../hooks/useNow.js';
import { pickTodayPrompt } from '../../services/prompts/openPrompts.js';
import { SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Card, IconBadge, SectionHeader, SkeletonCard, Text } from '../ui/index.js';
import { getEditorLink } from './editorLinks.js';

function PromptButton({ prompt }) {
  const router = useRouter();
  const { isLargeText } = useTheme();
  const source = usePromptSource(prompt);
  return (
    <Card onPress={() => router.push(getEditorLink({ promptId: prompt.id }))} style={styles.card}>
      <View style={styles.text}>
        <Text variant="bodyStrong">{prompt.text}</Text>
        <Text variant="caption" color="textSecondary">
          {source}
        </Text>
      </View>
      {!isLargeText && <IconBadge icon="create-outline" />}
    </Card>
  );
}

/** Home's section for today's prompt. It renders nothing when no prompt is open. */
export function TodayPromptCard() {
  const { t } = useTranslation();
  const today = useToday();
  const openPrompts = useOpenPrompts();
  const prompt = openPrompts && pickTodayPrompt(openPrompts, today);
  if (prompt === null) return null;
  return (
    <>
      <SectionHeader title={t('reflect.sections.todayPrompt')} />
      {prompt ? <PromptButton prompt={prompt} /> : <SkeletonCard />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: 6 },
});
