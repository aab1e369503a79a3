export function sortByField(rows, field) {
  return [...rows].sort((a, b) => (a[field] < b[field] ? -1 : Number(a[field] > b[field])));
}

/**
 * Returns `findRows(value)`, which returns the rows whose `field` equals `value`. It searches a
 * sorted copy, which takes one reference a row, where a map of groups takes an array for each key.
 */
export function indexByField(rows, field) {
  const sortedRows = sortByField(rows, field);
  return function findRows(value) {
    let startIndex = 0;
    let endIndex = sortedRows.length;
    while (startIndex < endIndex) {
      const middleIndex = Math.floor((startIndex + endIndex) / 2);
      if (sortedRows[middleIndex][field] < value) startIndex = middleIndex + 1;
      else endIndex = middleIndex;
    }
    while (endIndex < sortedRows.length && sortedRows[endIndex][field] === value) endIndex += 1;
    return sortedRows.slice(startIndex, endIndex);
  };
}
