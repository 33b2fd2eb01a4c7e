import {
  MAX_LINK_COUNT,
  type ObjectListCursor,
  type ObjectListFilter,
  type ObjectListItem,
  type ObjectListPage,
} from '../models/objectList';
import type { SqlValue } from '../platform/SqlDriver';
import {
  OBJECT_HEADER_COLUMNS,
  parseObjectHeaderRow,
  type ObjectHeaderRow,
} from './objectRows';
import { buildLiveRelationsSource } from './RelationRepository';
import { Repository } from './Repository';

type ItemRow = ObjectHeaderRow & { link_count: number };
type ListRow = ItemRow & { sort_value: string | number };

interface IndexRange {
  condition: string;
  parameters: SqlValue[];
}

const SORT_COLUMNS = { title: 'title_sort_key', updatedAt: 'updated_at' };

const SORT_DIRECTIONS = {
  ascending: { order: 'ASC', operator: '>' },
  descending: { order: 'DESC', operator: '<' },
};

const LINK_COUNT = `SELECT count(*) FROM (
  SELECT 1 FROM ${buildLiveRelationsSource('outgoing', 'page.id')}
  UNION ALL
  SELECT 1 FROM ${buildLiveRelationsSource('incoming', 'page.id')}
  LIMIT ${MAX_LINK_COUNT})`;

/**
 * The rows after a cursor are two index ranges. One row-value comparison
 * would seek by the sort column alone, and scan every row with an equal value.
 */
function listIndexRanges(
  column: string,
  operator: string,
  cursor: ObjectListCursor | null,
): IndexRange[] {
  if (cursor === null) {
    return [{ condition: '', parameters: [] }];
  }
  return [
    {
      condition: `AND ${column} = ? AND row_id ${operator} ?`,
      parameters: [cursor.sortValue, cursor.rowId],
    },
    {
      condition: `AND ${column} ${operator} ?`,
      parameters: [cursor.sortValue],
    },
  ];
}

function parseItemRow(row: ItemRow): ObjectListItem {
  return { ...parseObjectHeaderRow(row), linkCount: row.link_count };
}

export class ObjectListRepository extends Repository {
  async listItemsByIds(
    objectIds: readonly string[],
  ): Promise<ObjectListItem[]> {
    const rows = await this.sql.executeForKeys<ItemRow>(
      objectIds,
      keys => `SELECT ${OBJECT_HEADER_COLUMNS}, (${LINK_COUNT}) AS link_count
        FROM objects AS page CROSS JOIN objects ON objects.row_id = page.row_id
        WHERE page.id IN (${keys}) AND objects.deleted_at IS NULL`,
    );
    return rows.map(parseItemRow);
  }

  /** Runs one statement, whose cost does not depend on the number of objects. */
  async listPage(
    { universeId, typeId, sort }: ObjectListFilter,
    cursor: ObjectListCursor | null,
    pageSize: number,
  ): Promise<ObjectListPage> {
    const column = SORT_COLUMNS[sort.key];
    const { order, operator } = SORT_DIRECTIONS[sort.direction];
    const ranges = listIndexRanges(column, operator, cursor);
    const pageClauses = `ORDER BY sort_value ${order}, row_id ${order} LIMIT ${pageSize}`;
    const rangeSelects = ranges.map(
      ({ condition }) => `SELECT * FROM (
        SELECT row_id, id, ${column} AS sort_value FROM objects
        WHERE universe_id = ? AND deleted_at IS NULL AND type_id = ? ${condition}
        ${pageClauses})`,
    );

    const rows = await this.sql.selectRows<ListRow>(
      `SELECT ${OBJECT_HEADER_COLUMNS}, page.sort_value, (${LINK_COUNT}) AS link_count
       FROM (${rangeSelects.join(' UNION ALL ')} ${pageClauses}) AS page
       CROSS JOIN objects ON objects.row_id = page.row_id
       ORDER BY page.sort_value ${order}, page.row_id ${order}`,
      ranges.flatMap(range => [universeId, typeId, ...range.parameters]),
    );

    const lastRow = rows.at(pageSize - 1);
    return {
      items: rows.map(parseItemRow),
      nextCursor: lastRow
        ? { sortValue: lastRow.sort_value, rowId: lastRow.row_id }
        : null,
    };
  }
}
