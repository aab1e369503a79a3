import { useDeferredValue, useMemo, useState } from 'react';
import { SearchBar } from '../../src/components/search/SearchBar.js';
import { SearchResults } from '../../src/components/search/SearchResults.js';
import { parseTerms } from '../../src/services/search/searchTerms.js';

export default function SearchRoute() {
  const [query, setQuery] = useState('');
  // Each keystroke reaches the field before the results are rendered for it.
  const deferredQuery = useDeferredValue(query.trim());
  const terms = useMemo(() => parseTerms(deferredQuery), [deferredQuery]);
  return (
    <SearchResults header={<SearchBar query={query} onChangeQuery={setQuery} />} terms={terms} />
  );
}
