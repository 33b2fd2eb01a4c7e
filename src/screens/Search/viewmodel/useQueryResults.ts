import { skipToken } from '@reduxjs/toolkit/query/react';
import { useJoinedPages, type PagedItems } from '../../../hooks/usePagedItems';
import type { QueryError } from '../../../services/query/queryErrors';
import type { QueryPage, QueryRow } from '../../../services/query/QueryService';
import type { QueryRequest } from '../../../services/query/resolver';
import {
  useCountQueryResultsQuery,
  useListQueryResultsInfiniteQuery,
} from '../../../store/queryApi';

type RowItem = QueryRow & { id: string };

interface QueryResults {
  rows: PagedItems<RowItem>;
  queryError: QueryError | null;
  /** Null while counting. */
  resultCount: number | null;
}

function listRowItems(page: QueryPage): RowItem[] {
  return page.rows.map(row => ({ ...row, id: row.header.id }));
}

/** Reads `currentData`, so the rows of one query never appear under another. */
export function useQueryResults(request: QueryRequest | null): QueryResults {
  const pages = useListQueryResultsInfiniteQuery(request ?? skipToken);
  const rows = useJoinedPages(
    { ...pages, data: pages.currentData },
    listRowItems,
  );
  const { currentData: total } = useCountQueryResultsQuery(
    request !== null && pages.hasNextPage ? request : skipToken,
  );

  return {
    rows,
    queryError: pages.currentData?.pages[0].error ?? null,
    resultCount: (pages.hasNextPage ? total?.count : rows.data?.length) ?? null,
  };
}
