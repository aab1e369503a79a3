/** A section shows this many matches until it is expanded, so that later sections are in reach. */
const COLLAPSED_MATCH_COUNT = 3;

function toHeader(collection, fields) {
  return { id: collection, isHeader: true, collection, ...fields };
}

/**
 * Returns the rows of the result list: each of `sections` under a header with `matchCount`,
 * `isExpandable` and `isExpanded`, then every transcript match.
 */
export function listResultRows({ sections, transcriptMatches, expandedCollections }) {
  const recordRows = sections.flatMap(({ collection, matches }) => {
    const isExpanded = expandedCollections.includes(collection);
    const isExpandable = matches.length > COLLAPSED_MATCH_COUNT;
    return [
      toHeader(collection, { matchCount: matches.length, isExpandable, isExpanded }),
      ...(isExpanded ? matches : matches.slice(0, COLLAPSED_MATCH_COUNT)),
    ];
  });
  if (transcriptMatches.length === 0) return recordRows;
  return [...recordRows, toHeader('transcripts', { isExpandable: false }), ...transcriptMatches];
}
