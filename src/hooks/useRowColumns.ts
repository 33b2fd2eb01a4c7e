import { useCallback } from 'react';
import { getTableId, type TableColumn } from '../models/objectTypes/table';
import type { DataObject } from '../models/records';
import { useListTableColumnsQuery } from '../store/tablesApi';

export type RowIdentity = Pick<DataObject, 'typeId' | 'containerId'>;

/** Returns the columns of a row's table. Any other object has none, as does a row while they load. */
export type GetRowColumns = (object: RowIdentity) => TableColumn[];

/** Loads the tables of all the rows among `objects` in one read. */
export function useRowColumns(objects: readonly RowIdentity[]): GetRowColumns {
  const tableIds = [
    ...new Set(objects.flatMap(object => getTableId(object) ?? [])),
  ].sort();
  const { data } = useListTableColumnsQuery(tableIds, {
    skip: tableIds.length === 0,
  });
  return useCallback(object => data?.[getTableId(object) ?? ''] ?? [], [data]);
}
