import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import type { QueryResult } from '../../components';
import { indexById } from '../../models/arrays';
import type { SearchResult } from '../../models/search';
import { useListRecentHeadersQuery } from '../../store/objectsApi';
import { useSearchObjectsInfiniteQuery } from '../../store/searchApi';
import { useListUniversesQuery } from '../../store/universesApi';

const RECENT_OBJECT_COUNT = 30;
// Bounds the extra rows that are read to make up for excluded ones.
const MAX_EXTRA_RECENT_COUNT = 200;
const MIN_SEARCH_OPTION_COUNT = 20;

export interface ObjectPickerFilter {
  typeId?: string;
  excludedIds?: readonly string[];
}

export interface PickerOption
  extends Pick<SearchResult, 'object' | 'titleRanges'> {
  id: string;
  universeName?: string;
}

interface ObjectPickerViewModel {
  searchText: string;
  setSearchText: (text: string) => void;
  isSearching: boolean;
  options: QueryResult<PickerOption[]>;
  hasNextPage: boolean;
  loadNextPage: () => void;
}

/** Offers the recent objects until the user types, and then the search results. */
export function useObjectPickerViewModel({
  typeId,
  excludedIds = [],
}: ObjectPickerFilter): ObjectPickerViewModel {
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';
  const universesById = indexById(useListUniversesQuery().data ?? []);
  const recentQuery = useListRecentHeadersQuery({
    limit:
      RECENT_OBJECT_COUNT +
      Math.min(excludedIds.length, MAX_EXTRA_RECENT_COUNT),
    typeId,
  });
  const searchQuery = useSearchObjectsInfiniteQuery(
    isSearching ? { text: searchText, typeId } : skipToken,
  );

  const { error, refetch } = isSearching ? searchQuery : recentQuery;
  const results = isSearching
    ? searchQuery.data?.pages.flatMap(page => page.results)
    : recentQuery.data?.map(object => ({ object, titleRanges: [] }));
  const excludedIdSet = new Set(excludedIds);
  const data = results
    ?.filter(({ object }) => !excludedIdSet.has(object.id))
    .map(result => ({
      ...result,
      id: result.object.id,
      universeName: universesById.get(result.object.universeId)?.name,
    }));
  const hasNextPage = isSearching && searchQuery.hasNextPage;
  const canLoadNextPage = hasNextPage && !searchQuery.isFetching && !error;
  const optionCount = data?.length ?? 0;
  const pageCount = searchQuery.data?.pages.length;
  const { fetchNextPage } = searchQuery;

  // Exclusions can leave a page with too few rows to scroll to its end.
  useEffect(() => {
    if (canLoadNextPage && optionCount < MIN_SEARCH_OPTION_COUNT) {
      fetchNextPage();
    }
  }, [canLoadNextPage, fetchNextPage, optionCount, pageCount]);

  function loadNextPage(): void {
    if (canLoadNextPage) {
      fetchNextPage();
    }
  }

  return {
    searchText,
    setSearchText,
    isSearching,
    options: { data, error, refetch },
    hasNextPage,
    loadNextPage,
  };
}
