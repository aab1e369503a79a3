/** Unsaved mood notes by draft ID. They stay on this phone, and a form reads them synchronously. */
export function createNoteDrafts({ userPreferences }) {
  const getDrafts = () => userPreferences.store.getState().moodNoteDrafts ?? {};

  function put(draftId, note) {
    return userPreferences.update({ moodNoteDrafts: { ...getDrafts(), [draftId]: note } });
  }

  async function remove(draftId) {
    const { [draftId]: note, ...otherDrafts } = getDrafts();
    if (note !== undefined) await userPreferences.update({ moodNoteDrafts: otherDrafts });
  }

  return { get: (draftId) => getDrafts()[draftId] ?? null, put, remove };
}
