import { useEffect, useState } from 'react';
import type { RecentSearch, SearchMode } from '../../../models/recentSearches';
import type { SavedQuery } from '../../../models/records';
import type { SearchFilter } from '../../../models/search';
import { useQuerySearch, type QuerySearch } from './useQuerySearch';
import { useTextSearch, type TextSearch } from './useTextSearch';

interface SearchViewModel {
  mode: SearchMode;
  textSearch: TextSearch;
  querySearch: QuerySearch;
  setMode: (mode: SearchMode) => void;
  openSavedQuery: (savedQuery: SavedQuery) => Promise<void>;
  repeatSearch: (search: RecentSearch) => void;
}

/** Each new `routeFilter` starts an empty text search with that filter. */
export function useSearchViewModel(
  routeFilter: SearchFilter | undefined,
): SearchViewModel {
  const [mode, setMode] = useState<SearchMode>('text');
  const [appliedFilter, setAppliedFilter] = useState<SearchFilter>();
  const textSearch = useTextSearch();
  const querySearch = useQuerySearch();
  const { inputRef } = textSearch;

  if (routeFilter !== appliedFilter) {
    setAppliedFilter(routeFilter);
    setMode('text');
    textSearch.setRequest({ text: '', ...routeFilter });
  }

  useEffect(() => {
    if (routeFilter !== undefined) {
      inputRef.current?.focus();
    }
  }, [routeFilter, inputRef]);

  async function openSavedQuery(savedQuery: SavedQuery): Promise<void> {
    if (await querySearch.selectUniverse(savedQuery.universeId)) {
      setMode('query');
      querySearch.setScope(savedQuery.scope);
      querySearch.loadQuery(savedQuery.text);
    }
  }

  function repeatSearch(search: RecentSearch): void {
    setMode(search.mode);
    if (search.mode === 'text') {
      textSearch.updateRequest({ text: search.text });
    } else {
      querySearch.loadQuery(search.text);
    }
  }

  return {
    mode,
    textSearch,
    querySearch,
    setMode,
    openSavedQuery,
    repeatSearch,
  };
}
