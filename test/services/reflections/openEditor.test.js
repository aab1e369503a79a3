import { connectDictation } from '../../../src/services/dictation/connectDictation.js';
import { openEditor } from '../../../src/services/reflections/openEditor.js';
import { launchSignedInPhone, stopPhones, waitForState } from '../../support/phones.js';

/** 20 code points: Latin, Hebrew, Arabic, a joined emoji and a line break. */
const MIXED_LINE = 'ok שלום سلام 🌱👩‍💻 .\n';
const LONGEST_TEXT = MIXED_LINE.repeat(5_000);

let phone;
const editors = [];

beforeEach(async () => {
  phone = await launchSignedInPhone();
});
afterEach(async () => {
  await Promise.all(editors.splice(0).map((editor) => editor.close()));
  await stopPhones();
});

async function openTestEditor(target = {}, services = phone.services) {
  const editor = await openEditor(services, target);
  editors.push(editor);
  return editor;
}

async function writeDraft(text, target) {
  const editor = await openTestEditor(target);
  editor.setText(text);
  await waitForState(phone.services.drafts.store, (state) => state.writeStatus !== 'saving');
  return editor;
}

function getText(editor) {
  return editor.store.getState().text;
}

test('a draft is restored after a restart', async () => {
  await writeDraft('Half a thought');

  await phone.restart();

  expect(getText(await openTestEditor())).toBe('Half a thought');
});

test('a draft belongs to its prompt', async () => {
  await writeDraft('An answer', { promptId: 'general-hopes' });

  expect(getText(await openTestEditor({ promptId: 'general-unsaid' }))).toBe('');
});

test('a draft is encrypted on disk', async () => {
  const { fileSystem } = phone.adapters;
  await writeDraft('Half a thought');

  const [path] = fileSystem.listPaths('document/Drafts');

  expect(new TextDecoder().decode(await fileSystem.readBytes(path))).not.toContain('thought');
});

test('an unreadable draft does not hide the others', async () => {
  await writeDraft('Half a thought');
  const path = `document/Drafts/${phone.services.uid}/corrupt.draft`;
  phone.adapters.fileSystem.writeBytes(path, new Uint8Array(64));

  await phone.restart();

  expect(getText(await openTestEditor())).toBe('Half a thought');
});

test('a draft that cannot be written is reported and kept in memory', async () => {
  phone.adapters.fileSystem.setAvailableBytes(0);

  await writeDraft('Half a thought');

  expect(phone.services.drafts.store.getState().writeStatus).toBe('failed');
  expect(getText(await openTestEditor())).toBe('Half a thought');
});

test('saving removes the draft', async () => {
  const editor = await writeDraft('A whole thought');

  await editor.save();

  expect(phone.adapters.fileSystem.listPaths('document/Drafts')).toEqual([]);
});

test('deleting a reflection removes the draft of its edit', async () => {
  const { id } = await phone.services.reflections.create({ body: 'Original' });
  await writeDraft('Edited', { reflectionId: id });

  await phone.services.reflections.remove(id);

  expect(await phone.services.drafts.getAll()).toEqual([]);
});

test('signing out erases the drafts', async () => {
  await writeDraft('Half a thought');

  await phone.services.account.signOut();

  expect(phone.adapters.fileSystem.listPaths('document/Drafts')).toEqual([]);
});

test('a restored edit keeps text that another phone saved meanwhile', async () => {
  const original = await phone.services.reflections.create({ body: 'Original' });
  await phone.services.sync.syncNow();
  await writeDraft('Edited here', { reflectionId: original.id });
  const other = await launchSignedInPhone({ email: phone.services.user.email });
  await other.services.reflections.update(original, 'Edited there');
  await other.services.sync.syncNow();
  await phone.restart();
  await phone.services.sync.syncNow();

  await (await openTestEditor({ reflectionId: original.id })).save();
  await phone.services.sync.syncNow();

  const reflections = await phone.services.records.getAll('reflections');
  expect(reflections.map(({ body }) => body).sort()).toEqual(['Edited here', 'Edited there']);
});

test.each([
  ['emoji and right-to-left text', LONGEST_TEXT],
  ['only emoji', '🌱'.repeat(100_000)],
])('100,000 characters of %s save, sync and reopen unchanged', async (_, text) => {
  const { id } = await (await writeDraft(text)).save();
  await phone.services.sync.syncNow();

  const other = await launchSignedInPhone({ email: phone.services.user.email });
  await other.restart();

  expect(getText(await openTestEditor({ reflectionId: id }, other.services))).toBe(text);
});

test('one character over the limit is not saved', async () => {
  const editor = await writeDraft(`${LONGEST_TEXT}!`);

  expect(await editor.save()).toBeNull();
  expect(editor.store.getState().excessCount).toBe(1);
});

test('text far over the limit is kept as a draft', async () => {
  const text = '🌱'.repeat(300_000);
  await writeDraft(text);

  await phone.restart();

  expect(getText(await openTestEditor())).toBe(text);
});

test('self-harm language at the caret of a long text is detected', async () => {
  const editor = await openTestEditor();

  editor.setText(`I want to kill myself. ${'The day went on. '.repeat(5_000)}`);
  editor.setCaretIndex(22);

  await expect(
    waitForState(editor.store, (state) => state.hasSelfHarmLanguage),
  ).resolves.toBeTruthy();
});

test('dictated words are inserted at the caret', async () => {
  const { dictation } = phone.services;
  const editor = await writeDraft('Before. After.');
  editor.setCaretIndex(7);
  connectDictation({ dictation, editor });

  await dictation.begin();
  phone.adapters.speechRecognizer.emitResult('Between.');

  expect(getText(editor)).toBe('Before. Between. After.');
});
