/** Returns a copy of `items` by the ISO instant in `field`, newest first. Ties keep their order. */
export function sortNewestFirst(items, field) {
  return [...items].sort((first, second) => {
    if (first[field] === second[field]) return 0;
    return first[field] < second[field] ? 1 : -1;
  });
}
