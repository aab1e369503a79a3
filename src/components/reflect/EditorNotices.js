import { MAX_REFLECTION_LENGTH } from 'afterword-functions/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useServices.js';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics.js';
import { CrisisCard } from '../crisis/CrisisCard.js';
import { Banner } from '../ui/index.js';

/** Notices sit below the text and scroll, so they never cover it or move its first line. */
export function EditorNotices({ editor }) {
  const { t } = useTranslation();
  const { drafts, dictation, linking } = useServices();
  const excess = useStore(editor.store, (state) => state.excessCount);
  const hasSelfHarmLanguage = useStore(editor.store, (state) => state.hasSelfHarmLanguage);
  const hasWriteFailed = useStore(drafts.store, (state) => state.writeStatus === 'failed');
  const problem = useStore(dictation.store, (state) => state.problem);
  const [isCrisisCardDismissed, setIsCrisisCardDismissed] = useState(false);
  const [openSettings] = useAction(linking.openSystemSettings);

  const showsCrisisCard = hasSelfHarmLanguage && !isCrisisCardDismissed;
  const showsProblem = problem !== null && problem !== 'onlineConsent';
  if (!showsCrisisCard && !showsProblem && !hasWriteFailed && excess === 0) return null;
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {showsCrisisCard && <CrisisCard onDismiss={() => setIsCrisisCardDismissed(true)} />}
      {excess > 0 && (
        <Banner
          title={t('common.tooLong', { excess, limit: MAX_REFLECTION_LENGTH })}
          message={t('reflect.editor.tooLong')}
        />
      )}
      {hasWriteFailed && <Banner message={t('reflect.editor.draftFailed')} />}
      {showsProblem && (
        <Banner
          icon="mic-off-outline"
          message={t(`reflect.dictation.problems.${problem}`)}
          action={
            problem === 'permission' && { label: t('common.openSettings'), onPress: openSettings }
          }
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The padding leaves room for a card's shadow, and the margin takes that room back.
  scroller: { flexGrow: 0, flexShrink: 1, marginBottom: -SPACING.md },
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xl },
});
