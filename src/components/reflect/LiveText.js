import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices.js';
import { getTextBefore } from '../../services/reflections/textBlocks.js';
import { SPACING } from '../../theme/metrics.js';
import { Text } from '../ui/index.js';
import { WRITING_TYPOGRAPHY } from './writingTypography.js';

/** The text up to the caret while dictating. Words that may still change are dimmed. */
export function LiveText({ editor, onPress }) {
  const { t } = useTranslation();
  const { dictation } = useServices();
  const scrollView = useRef(null);
  const text = useStore(editor.store, (state) => state.text);
  const interimText = useStore(dictation.store, (state) => state.transcript.interimText);
  const settledText = getTextBefore(text, editor.getCaretIndex() - interimText.length);
  const isEmpty = settledText === '' && interimText === '';
  return (
    <ScrollView
      ref={scrollView}
      onContentSizeChange={() => scrollView.current.scrollToEnd({ animated: false })}
      contentContainerStyle={styles.fill}
    >
      <Pressable
        role="button"
        accessibilityHint={t('reflect.dictation.switchToTyping')}
        onPress={onPress}
        style={[styles.fill, styles.content]}
      >
        <Text typography={WRITING_TYPOGRAPHY}>
          {settledText}
          <Text typography={WRITING_TYPOGRAPHY} color="textSecondary">
            {isEmpty ? t('reflect.dictation.speakNow') : interimText}
          </Text>
        </Text>
      </Pressable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  content: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.lg },
});
