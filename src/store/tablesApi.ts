import { api } from './api';
import { defineQuery } from './defineQuery';
import { tags } from './tags';

interface TableRequest {
  tableId: string;
  rowLimit: number;
  /** Part of the cache key, because formulas can depend on it. */
  today: string;
}

export const { useListTableColumnsQuery, useReadTableQuery } =
  api.injectEndpoints({
    endpoints: build => ({
      listTableColumns: defineQuery(build, {
        read: ({ tableService }, tableIds: readonly string[]) =>
          tableService.listColumns(tableIds),
        getTags: tableIds => tableIds.map(tags.object),
      }),
      readTable: defineQuery(build, {
        read: ({ tableService }, { tableId, rowLimit }: TableRequest) =>
          tableService.readTable(tableId, rowLimit),
        getTags: ({ tableId }) => [
          tags.object(tableId),
          tags.relationsOf(tableId),
        ],
      }),
    }),
  });
