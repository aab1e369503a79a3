const TEXT_FIELDS = { keyMoments: 'quote', reflections: 'body', homework: 'text' };

/** Returns the text that a recap quotes from `record`, or null when `collection` has none. */
export function getSourceText(collection, record) {
  return record[TEXT_FIELDS[collection]] ?? null;
}
