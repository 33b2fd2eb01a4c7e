import { createPlaceholders } from '../database/SqlExecutor';
import type { ColumnDefinition } from '../models/objectTypes/table';
import type { FieldShape } from './FieldCountRepository';
import { Repository } from './Repository';

/** Describes the cells that one live table has in `field_values`. */
export interface TableIndex {
  tableId: string;
  universeId: string;
  columns: ColumnDefinition[];
  /** By cell key. A shape can outlast its last cell, which only costs a query an empty index range. */
  shapesByKey: Record<string, FieldShape[] | undefined>;
  usesToday: boolean;
  /** The value of TODAY in the indexed results. */
  computedDay: string;
}

interface TableIndexRow {
  table_id: string;
  universe_id: string;
  columns: string;
  shapes: string;
  uses_today: number;
  computed_day: string;
}

function parseIndexRow(row: TableIndexRow): TableIndex {
  return {
    tableId: row.table_id,
    universeId: row.universe_id,
    columns: JSON.parse(row.columns),
    shapesByKey: JSON.parse(row.shapes),
    usesToday: row.uses_today === 1,
    computedDay: row.computed_day,
  };
}

export class TableIndexRepository extends Repository {
  async findByTableIds(
    tableIds: readonly string[],
  ): Promise<Map<string, TableIndex>> {
    const rows = await this.sql.executeForKeys<TableIndexRow>(
      [...new Set(tableIds)],
      keys => `SELECT * FROM table_indexes WHERE table_id IN (${keys})`,
    );
    return new Map(rows.map(row => [row.table_id, parseIndexRow(row)]));
  }

  /** Null lists those of every universe. */
  async listInUniverse(universeId: string | null): Promise<TableIndex[]> {
    const rows = await this.sql.selectRows<TableIndexRow>(
      "SELECT * FROM table_indexes WHERE ? IN ('', universe_id)",
      [universeId ?? ''],
    );
    return rows.map(parseIndexRow);
  }

  async listOutdated(today: string): Promise<TableIndex[]> {
    const rows = await this.sql.selectRows<TableIndexRow>(
      'SELECT * FROM table_indexes WHERE uses_today = 1 AND computed_day != ?',
      [today],
    );
    return rows.map(parseIndexRow);
  }

  /** An index without columns belongs to a deleted table, and is removed. */
  storeIndex(index: TableIndex): Promise<void> {
    if (index.columns.length === 0) {
      return this.sql.executeStatement(
        'DELETE FROM table_indexes WHERE table_id = ?',
        [index.tableId],
      );
    }
    return this.sql.insertRows(
      'INSERT OR REPLACE INTO table_indexes (table_id, universe_id, uses_today, computed_day, columns, shapes)',
      [
        [
          index.tableId,
          index.universeId,
          Number(index.usesToday),
          index.computedDay,
          JSON.stringify(index.columns),
          JSON.stringify(index.shapesByKey),
        ],
      ],
    );
  }

  deleteCells(tableId: string, cellKeys: readonly string[]): Promise<void> {
    return this.sql.executeStatement(
      `DELETE FROM field_values
       WHERE object_row_id IN (SELECT row_id FROM objects WHERE container_id = ?)
         AND field_key IN (${createPlaceholders(cellKeys.length)})`,
      [tableId, ...cellKeys],
    );
  }
}
