/** What the user does with homework. `item` is a record of the collection `homework`. */
export function createHomework({ records, clock }) {
  const update = (item, changes) => records.update('homework', item.id, changes);

  function create({ text, dueDate }) {
    const createdAt = clock.now().toISOString();
    return records.create('homework', { text: text.trim(), dueDate, status: 'open', createdAt });
  }

  /** `item` is the version that the user edited, so text from another phone is kept. */
  function edit(item, { text, dueDate }) {
    const changes = {};
    if (text.trim() !== item.text) changes.text = text.trim();
    if (dueDate !== item.dueDate) changes.dueDate = dueDate;
    return records.update('homework', item.id, changes, { baseRecord: item });
  }

  return {
    create,
    edit,
    reschedule: (item, dueDate) => update(item, { dueDate }),
    complete: (item) => update(item, { status: 'done', doneAt: clock.now().toISOString() }),
    reopen: (item) => update(item, { status: 'open', doneAt: null }),
    dismiss: (item) => update(item, { status: 'dismissed' }),
  };
}
