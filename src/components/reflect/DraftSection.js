import { sortNewestFirst } from 'afterword-functions/domain/sorting';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDrafts } from '../../hooks/reflect/useDrafts.js';
import { usePrompt } from '../../hooks/reflect/usePrompts.js';
import { SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { createExcerpt } from '../../utils/excerpt.js';
import { Card, Icon, IconBadge, SectionHeader, Text } from '../ui/index.js';
import { getEditorLink } from './editorLinks.js';

function getDraftLink(draft) {
  if (draft.kind !== 'moodNote') return getEditorLink(draft);
  if (draft.baseRecord) return `/mood-entry/${draft.baseRecord.id}`;
  return draft.missedDate ? `/check-in?date=${draft.missedDate}` : '/check-in';
}

function DraftCard({ draft }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { isLargeText } = useTheme();
  const prompt = usePrompt(draft.promptId);
  const isReflectionEdit = draft.baseRecord !== null && draft.kind !== 'moodNote';
  const fallbackTitle = t(`reflect.drafts.${isReflectionEdit ? 'edit' : draft.kind}`);
  return (
    <Card onPress={() => router.push(getDraftLink(draft))} style={styles.card}>
      {!isLargeText && <IconBadge icon="pencil" pastel="yellow" />}
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {prompt?.text ?? fallbackTitle}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={isLargeText ? 2 : 1}>
          {createExcerpt(draft.text)}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Card>
  );
}

export function DraftSection() {
  const { t } = useTranslation();
  const drafts = useDrafts();
  if (drafts.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('reflect.sections.drafts')} />
      {sortNewestFirst(drafts, 'updatedAt').map((draft) => (
        <DraftCard key={draft.id} draft={draft} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
