/** An edit, a prompt, an appointment's note and free writing each have one draft. */
export function getDraftId({ reflectionId, kind, promptId, appointmentId }) {
  if (reflectionId) return `edit/${reflectionId}`;
  if (kind === 'sessionNote') return `note/${appointmentId ?? ''}`;
  return `new/${promptId ?? ''}`;
}
