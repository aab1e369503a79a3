import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordSearch } from '../../hooks/search/useRecordSearch.js';
import { useTranscriptSearch } from '../../hooks/search/useTranscriptSearch.js';
import { listResultRows } from '../../services/search/listResultRows.js';
import { ListScreen, SectionHeader, SkeletonCard } from '../ui/index.js';
import { SearchIntro } from './SearchIntro.js';
import { SearchResult } from './SearchResult.js';
import { SearchStatus } from './SearchStatus.js';

function ResultHeader({ row: { collection, matchCount, isExpandable, isExpanded }, onToggle }) {
  const { t } = useTranslation();
  const label = isExpanded ? t('search.showFewer') : t('search.showAll', { count: matchCount });
  return (
    <SectionHeader
      title={t(`search.sections.${collection}`)}
      action={isExpandable && { label, onPress: () => onToggle(collection) }}
    />
  );
}

/** The results for `terms` under the fixed `header`. */
export function SearchResults({ header, terms }) {
  const sections = useRecordSearch(terms);
  const scan = useTranscriptSearch(terms);
  const [expandedCollections, setExpandedCollections] = useState([]);
  const rows = useMemo(
    () =>
      listResultRows({
        sections: sections ?? [],
        transcriptMatches: scan.matches,
        expandedCollections,
      }),
    [sections, scan.matches, expandedCollections],
  );
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [terms]);

  function toggleCollection(collection) {
    setExpandedCollections((collections) =>
      collections.includes(collection)
        ? collections.filter((candidate) => candidate !== collection)
        : [...collections, collection],
    );
  }

  function renderFooter() {
    if (terms.length === 0) return <SearchIntro />;
    if (sections === undefined) return <SkeletonCard />;
    return <SearchStatus scan={scan} hasResults={rows.length > 0} />;
  }

  return (
    <ListScreen
      header={header}
      ref={listRef}
      data={rows}
      getItemType={(row) => (row.isHeader ? 'header' : 'match')}
      renderItem={({ item }) =>
        item.isHeader ? (
          <ResultHeader row={item} onToggle={toggleCollection} />
        ) : (
          <SearchResult match={item} terms={terms} />
        )
      }
      onEndReached={() => scan.status === 'paused' && scan.scanNextPage()}
      ListFooterComponent={renderFooter()}
    />
  );
}
