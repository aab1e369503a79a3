/** Returns the link that opens the editor on a draft, or on `{ promptId }` and the like. */
export function getEditorLink({ baseRecord, kind, promptId, appointmentId }) {
  if (baseRecord) return { pathname: '/reflection/edit', params: { id: baseRecord.id } };
  const params = Object.entries({ kind, promptId, appointmentId }).filter(([, value]) => value);
  return { pathname: '/reflection/new', params: Object.fromEntries(params) };
}
