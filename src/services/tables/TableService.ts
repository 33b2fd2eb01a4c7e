import { getLocalDay } from '../../models/dates';
import type {
  RowContent,
  Table,
  TableColumn,
} from '../../models/objectTypes/table';
import type { Clock } from '../../platform/Clock';
import type { DataStore } from '../objects/DataStore';
import { createTable, type NewTableInput } from './createTable';
import { readTable, type TableContent } from './readTable';
import { RowCache } from './RowCache';
import { insertRows } from './rowWrites';
import { findTables } from './tableRecords';

export class TableService {
  private readonly dataStore: DataStore;
  private readonly clock: Clock;

  constructor(dataStore: DataStore, clock: Clock) {
    this.dataStore = dataStore;
    this.clock = clock;
  }

  createTable(input: NewTableInput): Promise<Table> {
    return this.dataStore.runWrite(transaction =>
      createTable(transaction, input),
    );
  }

  /** The keys of `content.fields` are column ids. Returns the id of the row. */
  async addRow(tableId: string, content: Partial<RowContent>): Promise<string> {
    const [rowId] = await this.dataStore.runWrite(transaction =>
      insertRows(transaction, tableId, [content]),
    );
    return rowId;
  }

  /** Returns the stored and the computed cells. */
  readTable(tableId: string, rowLimit?: number): Promise<TableContent> {
    const today = getLocalDay(this.clock.getTime());
    return this.dataStore.runRead(sql =>
      readTable(sql, tableId, today, rowLimit),
    );
  }

  /** By table id. A table that has not synced yet has no entry. */
  async listColumns(
    tableIds: readonly string[],
  ): Promise<Partial<Record<string, TableColumn[]>>> {
    const tables = await this.dataStore.runRead(sql =>
      findTables(sql, tableIds),
    );
    return Object.fromEntries(tables.map(({ id, body }) => [id, body.columns]));
  }

  /** Has no side effects, so a component may call it while rendering. */
  createRowCache(tableId: string): RowCache {
    return new RowCache(this.dataStore, tableId);
  }
}
