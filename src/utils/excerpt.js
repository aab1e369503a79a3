/** Returns at most `maxLength` code points of `text` on one line, with an ellipsis if it is cut. */
export function createExcerpt(text, maxLength = 300) {
  // A code point is at most two UTF-16 units, so the rest of a long text is never split.
  const characters = Array.from(text.trim().slice(0, 2 * (maxLength + 1)));
  const excerpt = characters.slice(0, maxLength).join('').replace(/\s+/g, ' ');
  return characters.length > maxLength ? `${excerpt.trimEnd()}…` : excerpt;
}
