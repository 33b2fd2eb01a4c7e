import { useMemo } from 'react';
import type { QueryResult } from '../components/QueryBoundary';

/** The part of an RTK Query infinite result that a list needs. */
interface PagedQuery<Page> extends QueryResult<{ pages: Page[] }> {
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
}

export interface PagedItems<Item> extends QueryResult<Item[]> {
  loadNextPage: () => void;
}

/** Joins the loaded pages into one array. `listItems` must have a stable identity. */
export function useJoinedPages<Page, Item>(
  query: PagedQuery<Page>,
  listItems: (page: Page) => Item[],
): PagedItems<Item> {
  const { data, error, refetch, hasNextPage, fetchNextPage } = query;
  const items = useMemo(
    () => data?.pages.flatMap(listItems),
    [data, listItems],
  );

  function loadNextPage(): void {
    if (hasNextPage) {
      fetchNextPage();
    }
  }

  return { data: items, error, refetch, loadNextPage };
}

function listPageItems<Item>(page: { items: Item[] }): Item[] {
  return page.items;
}

export function usePagedItems<Page extends { items: unknown[] }>(
  query: PagedQuery<Page>,
): PagedItems<Page['items'][number]> {
  return useJoinedPages(query, listPageItems);
}
