import { useMemo } from 'react';
import type { QueryResult } from '../components/QueryBoundary';

/** The part of an RTK Query infinite result that a list needs. */
interface PagedQuery<Item> extends QueryResult<{ pages: { items: Item[] }[] }> {
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
}

export interface PagedItems<Item> extends QueryResult<Item[]> {
  loadNextPage: () => void;
}

/** Joins the loaded pages into one array. */
export function usePagedItems<Item>(query: PagedQuery<Item>): PagedItems<Item> {
  const { data, error, refetch, hasNextPage, fetchNextPage } = query;
  const items = useMemo(() => data?.pages.flatMap(page => page.items), [data]);

  function loadNextPage(): void {
    if (hasNextPage) {
      fetchNextPage();
    }
  }

  return { data: items, error, refetch, loadNextPage };
}
