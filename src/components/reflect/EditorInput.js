import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { useTypography } from '../../theme/useTypography.js';
import { WRITING_TYPOGRAPHY } from './writingTypography.js';

/**
 * An uncontrolled input that scrolls by itself. A keystroke does not render the screen or send the
 * text back to the native view, which keeps typing smooth in a very long reflection.
 */
export function EditorInput({ editor, autoFocus }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { style: fontStyle, maxFontSizeMultiplier } = useTypography('body', WRITING_TYPOGRAPHY);
  const [initialText] = useState(() => editor.store.getState().text);
  const [initialSelection, setInitialSelection] = useState(() => {
    const caretIndex = editor.getCaretIndex();
    return { start: caretIndex, end: caretIndex };
  });

  function handleSelectionChange({ nativeEvent }) {
    editor.setCaretIndex(nativeEvent.selection.end);
    setInitialSelection(undefined);
  }

  return (
    <TextInput
      aria-label={t('reflect.editor.label')}
      multiline
      autoFocus={autoFocus}
      defaultValue={initialText}
      selection={initialSelection}
      placeholder={t('reflect.editor.placeholder')}
      placeholderTextColor={colors.textSecondary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      onChangeText={editor.setText}
      onSelectionChange={handleSelectionChange}
      style={[styles.input, fontStyle, { color: colors.textPrimary }]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.lg,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
