import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import type { QueryResult } from '../../../components/QueryBoundary';
import { useCellReader } from '../../../hooks/useCellReader';
import { useLatestCallback } from '../../../hooks/useLatestCallback';
import { useServices } from '../../../hooks/useServices';
import type { Table } from '../../../models/objectTypes/table';
import type { ObjectHeader } from '../../../models/records';
import type { CellReader } from '../../../services/tables/CellReader';
import { matchesAllFilters } from '../../../services/tables/filters';
import { orderRowIds } from '../../../services/tables/rowOrder';
import { describeError } from '../../../store/describeError';

export interface TableRows {
  /** The rows that pass the filters, in order. */
  rows: ObjectHeader[];
  /** Includes the rows that the filters hide. */
  allRows: ObjectHeader[];
  /** False while only the first rows have loaded. */
  isComplete: boolean;
  reader: CellReader;
  rowsQuery: QueryResult<ObjectHeader[]>;
  waitUntilCurrent: () => Promise<void>;
}

/** The selected row stays visible when an edit makes it fail a filter. */
export function useTableRows(
  table: Table,
  selectedRowId: string | null,
): TableRows {
  const { columns, rowIds, filters } = table.body;
  const { tableService } = useServices();
  const reader = useCellReader(columns);
  const [cache, setCache] = useState(() =>
    tableService.createRowCache(table.id),
  );
  const { rowsById, isComplete, error } = useSyncExternalStore(
    cache.subscribeToState,
    cache.getState,
  );
  const getRowIds = useLatestCallback(() => rowIds);
  useEffect(() => cache.openCache(getRowIds()), [cache, getRowIds]);

  const allRows = useMemo(
    () =>
      rowsById === null
        ? []
        : orderRowIds(rowIds, rowsById.keys()).flatMap(
            id => rowsById.get(id) ?? [],
          ),
    [rowIds, rowsById],
  );
  const matchingRows = useMemo(
    () =>
      filters.length === 0
        ? null
        : new Set(
            allRows.filter(row => matchesAllFilters(row, filters, reader)),
          ),
    [allRows, filters, reader],
  );
  const rows = useMemo(
    () =>
      matchingRows === null
        ? allRows
        : allRows.filter(
            row => matchingRows.has(row) || row.id === selectedRowId,
          ),
    [allRows, matchingRows, selectedRowId],
  );

  return {
    rows,
    allRows,
    isComplete,
    reader,
    rowsQuery: {
      data: isComplete || rows.length > 0 ? rows : undefined,
      error: useMemo(
        () => (error === null ? undefined : describeError(error)),
        [error],
      ),
      refetch: () => setCache(tableService.createRowCache(table.id)),
    },
    waitUntilCurrent: () => cache.waitUntilCurrent(),
  };
}
