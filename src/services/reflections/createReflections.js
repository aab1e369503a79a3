import { pickOwnerFields } from '../records/ownerFields.js';
import { createTagger } from './createTagger.js';
import { getDraftId } from './draftIds.js';

/** Saves reflections and session notes. A save is one outbox write, and tagging follows it. */
export function createReflections(dependencies) {
  const { records, drafts, clock } = dependencies;
  const { scheduleTagging, waitForTagging, start, stop } = createTagger(dependencies);

  async function insertReflection(fields) {
    const reflection = await records.create('reflections', fields);
    scheduleTagging(reflection.id);
    return reflection;
  }

  /** `fields` is `{ body, kind?, promptId?, appointmentId? }`. */
  function create(fields) {
    const now = clock.now().toISOString();
    return insertReflection({ ...fields, createdAt: now, updatedAt: now });
  }

  /** `baseRecord` is the version that the user edited, so text from another phone is kept. */
  async function update(baseRecord, body) {
    const changes = { body, updatedAt: clock.now().toISOString() };
    const reflection = await records.update('reflections', baseRecord.id, changes, { baseRecord });
    scheduleTagging(reflection.id);
    return reflection;
  }

  /** Also removes unsaved changes to the reflection, since they contain its text. */
  async function remove(id) {
    await records.remove('reflections', id);
    scheduleTagging(id);
    await drafts.remove(getDraftId({ reflectionId: id }));
  }

  /** Undoes `remove`. The reflection keeps its date and gets a new ID. */
  function restore(reflection) {
    return insertReflection(pickOwnerFields('reflections', reflection));
  }

  function setBringUp(id, isOn) {
    const bringUpAt = isOn ? clock.now().toISOString() : null;
    return records.update('reflections', id, { bringUpAt });
  }

  return { create, update, remove, restore, setBringUp, waitForTagging, start, stop };
}
