import { useState } from 'react';

import { EmptyState } from '@/components/Feedback/EmptyState';
import { QueryStatus } from '@/components/Feedback/QueryStatus';
import { useAnnouncement } from '@/components/Feedback/useAnnouncement';
import { ChipGroup } from '@/components/Form/ChipGroup';
import { SearchField } from '@/components/Form/SearchField';
import { PinnedBar } from '@/components/Layout/PinnedBar';
import { Screen } from '@/components/Layout/Screen';
import { ScreenBody } from '@/components/Layout/ScreenBody';
import { ScreenHeader } from '@/components/Layout/ScreenHeader';
import { RowList } from '@/components/List/RowList';
import {
  filterSearchResults,
  SEARCH_FILTERS,
  type SearchFilter,
} from '@/domain/search/searchResults';
import { getSearchTerms } from '@/domain/search/searchTerms';
import { formatCount } from '@/domain/text/formatting';
import { useSearchResults } from '@/hooks/data/useSearchResults';

import { SearchResultRow } from './SearchResultRow';
import { SearchScopeNotice } from './SearchScopeNotice';
import { SearchSuggestions } from './SearchSuggestions';

const FILTER_LABELS: Record<SearchFilter, string> = {
  all: 'All',
  study: 'Study',
  questions: 'Questions',
  cases: 'Cases',
};

export function SearchScreen() {
  const [searchQuery, setSearchQuery] = useState('');
  const [selectedFilter, setSelectedFilter] = useState<SearchFilter>('all');
  const query = useSearchResults(getSearchTerms(searchQuery));
  const { terms, results } = query.data ?? { terms: [], results: [] };
  useAnnouncement(terms.length > 0 ? formatCount(results.length, 'result') : null);

  const filterOptions = SEARCH_FILTERS.flatMap((value) => {
    const resultCount = filterSearchResults(results, value).length;
    return resultCount > 0 ? { value, label: `${FILTER_LABELS[value]} ${resultCount}` } : [];
  });
  const filter = filterOptions.find(({ value }) => value === selectedFilter)?.value ?? 'all';

  return (
    <Screen>
      <ScreenHeader title="Search" />
      <PinnedBar>
        <SearchField
          label="Questions, cases and topics"
          value={searchQuery}
          onChange={setSearchQuery}
          autoFocus
        />
        {results.length > 0 && (
          <ChipGroup
            label="Show"
            options={filterOptions}
            selectedValue={filter}
            onSelect={setSelectedFilter}
            isScrollable
          />
        )}
      </PinnedBar>
      {results.length > 0 ? (
        <RowList
          // New results start at the top.
          key={[filter, ...terms].join(' ')}
          items={filterSearchResults(results, filter)}
          getKey={({ kind, id }) => `${kind}:${id}`}
          renderRow={(result) => <SearchResultRow result={result} terms={terms} />}
        />
      ) : (
        <ScreenBody keyboardDismissMode="on-drag">
          {query.isError && <QueryStatus query={query} />}
          {terms.length > 0 && (
            <EmptyState
              icon="search"
              title="Nothing found"
              message="Check the spelling, or try fewer words."
            />
          )}
          <SearchSuggestions onSelect={setSearchQuery} />
          <SearchScopeNotice />
        </ScreenBody>
      )}
    </Screen>
  );
}
