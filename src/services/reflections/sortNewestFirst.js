/** Returns a copy of `rows` ordered by the ISO instant in `field`, then by ID. */
export function sortNewestFirst(rows, field) {
  return [...rows].sort((left, right) => {
    if (left[field] !== right[field]) return left[field] < right[field] ? 1 : -1;
    return left.id < right.id ? -1 : 1;
  });
}
