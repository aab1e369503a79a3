import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDictation } from '../../hooks/reflect/useDictation.js';
import { useIsHeightCompact } from '../../hooks/useIsHeightCompact.js';
import { useServices } from '../../hooks/useServices.js';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics.js';
import { Card, ScreenFrame } from '../ui/index.js';
import { EditorHeader } from './EditorHeader.js';
import { EditorInput } from './EditorInput.js';
import { EditorNotices } from './EditorNotices.js';
import { EditorQuestion } from './EditorQuestion.js';
import { EditorToolbar } from './EditorToolbar.js';
import { LiveText } from './LiveText.js';

/** Typing and dictation take turns on one text. Dictated words go in at the caret. */
export function EditorView({ editor }) {
  const { dictation, haptics } = useServices();
  const isCompact = useIsHeightCompact();
  const isListening = useDictation(editor);
  // A question is read before it is answered, so the keyboard does not cover it at first.
  const hasQuestion = editor.promptId !== null || editor.kind === 'sessionNote';
  const [shouldFocus, setShouldFocus] = useState(!hasQuestion || !editor.isNew);

  function switchToDictation() {
    haptics.play('selection');
    setShouldFocus(false);
    dictation.begin();
  }

  function switchToTyping() {
    setShouldFocus(true);
    dictation.finish();
  }

  return (
    <ScreenFrame header={<EditorHeader editor={editor} />}>
      <View style={styles.body}>
        <EditorQuestion kind={editor.kind} promptId={editor.promptId} isCompact={isCompact} />
        <Card style={styles.card}>
          {isListening ? (
            <LiveText editor={editor} onPress={switchToTyping} />
          ) : (
            <EditorInput editor={editor} autoFocus={shouldFocus} />
          )}
        </Card>
        <EditorNotices editor={editor} />
        <EditorToolbar
          editor={editor}
          isListening={isListening}
          isCompact={isCompact}
          onDictate={switchToDictation}
        />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACING.md },
  card: {
    flexGrow: 1,
    flexShrink: 0,
    flexBasis: '36%',
    marginHorizontal: SCREEN_MARGIN,
    padding: 0,
  },
});
