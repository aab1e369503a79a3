import { useEditor } from '../../hooks/reflect/useEditor.js';
import { NotFoundScreen } from '../shell/NotFoundScreen.js';
import { EditorView } from './EditorView.js';
import { LoadingScreen } from './LoadingScreen.js';

/** `target` is that of `openEditor`. */
export function EditorScreen({ target }) {
  const editor = useEditor(target);
  if (editor === undefined) return <LoadingScreen exit="close" />;
  if (editor === null) return <NotFoundScreen />;
  return <EditorView key={editor.draftId} editor={editor} />;
}
