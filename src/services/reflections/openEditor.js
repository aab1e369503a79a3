import { countCharacters, MAX_REFLECTION_LENGTH } from 'afterword-functions/domain/limits';
import { detectSelfHarmLanguage } from 'afterword-functions/domain/selfHarm';
import { createStore } from 'zustand/vanilla';
import { getDraftId } from './draftIds.js';

/** The text is inspected after a pause in typing, never on a keystroke. */
const INSPECTION_DELAY_MS = 700;

/** Only this many characters on each side of the caret are inspected while typing. */
const INSPECTION_RADIUS = 2_000;

function countExcess(text) {
  if (text.length <= MAX_REFLECTION_LENGTH) return 0;
  return Math.max(0, countCharacters(text) - MAX_REFLECTION_LENGTH);
}

/**
 * Opens the text for `target`: `{ reflectionId }` to edit, or `{ kind, promptId, appointmentId }`
 * for a new reflection. An existing draft is restored. Resolves to null when the reflection is
 * gone and has no draft.
 *
 * `store` holds `text`, `hasDraft`, `excessCount` and `hasSelfHarmLanguage`.
 */
export async function openEditor({ records, reflections, drafts, logger }, target) {
  const draftId = getDraftId(target);
  const draft = await drafts.get(draftId);
  const baseRecord = target.reflectionId
    ? (draft?.baseRecord ?? (await records.get('reflections', target.reflectionId)))
    : null;
  if (target.reflectionId && baseRecord === null) return null;

  const { kind = 'reflection', promptId = null, appointmentId = null } = baseRecord ?? target;
  const links = { kind, promptId, appointmentId };
  const savedText = baseRecord?.body ?? '';
  const store = createStore(() => ({
    text: draft?.text ?? savedText,
    hasDraft: draft !== null,
    excessCount: 0,
    hasSelfHarmLanguage: false,
  }));
  let caretIndex = null;
  let inspectionTimer = null;
  let isFinished = false;

  function getCaretIndex() {
    return Math.min(caretIndex ?? Infinity, store.getState().text.length);
  }

  function inspectText() {
    const { text, hasSelfHarmLanguage } = store.getState();
    const index = getCaretIndex();
    const nearbyText = text.slice(
      Math.max(0, index - INSPECTION_RADIUS),
      index + INSPECTION_RADIUS,
    );
    store.setState({
      excessCount: countExcess(text),
      // The card stays once shown, so that it does not flicker while the sentence changes.
      hasSelfHarmLanguage: hasSelfHarmLanguage || detectSelfHarmLanguage(nearbyText),
    });
  }

  function setText(text) {
    if (isFinished) return;
    const hasDraft = text.trim() !== '' && text !== savedText;
    if (hasDraft) drafts.put({ id: draftId, text, ...links, baseRecord });
    else drafts.remove(draftId).catch(logger.error);
    store.setState({ text, hasDraft });
    clearTimeout(inspectionTimer);
    inspectionTimer = setTimeout(inspectText, INSPECTION_DELAY_MS);
  }

  /** Removes the draft and ignores later changes. */
  function discard() {
    isFinished = true;
    return drafts.remove(draftId);
  }

  /** Resolves to the saved reflection, or to null when the text is over the limit. */
  async function save() {
    inspectText();
    const { text, excessCount } = store.getState();
    if (excessCount > 0) return null;
    const reflection = baseRecord
      ? await reflections.update(baseRecord, text)
      : await reflections.create({ body: text, ...links });
    await discard();
    return reflection;
  }

  function close() {
    clearTimeout(inspectionTimer);
    return drafts.flush();
  }

  inspectText();
  return {
    store,
    draftId,
    ...links,
    isNew: baseRecord === null,
    getCaretIndex,
    setCaretIndex: (index) => void (caretIndex = index),
    setText,
    save,
    discard,
    close,
  };
}
