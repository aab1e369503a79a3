/** An existing entry, a missed day and the check-in for now each have one draft of their note. */
export function getNoteDraftId({ entryId, missedDate }) {
  return `mood/${entryId ?? missedDate ?? 'now'}`;
}
