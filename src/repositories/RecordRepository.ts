import type { BaseRecord } from '../models/records';
import type { SqlValue } from '../platform/SqlDriver';
import { Repository } from './Repository';

export type BaseRow = {
  id: string;
  created_at: number;
  updated_at: number;
  deleted_at: number | null;
};

export function parseBaseRow(row: BaseRow): BaseRecord {
  return {
    id: row.id,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
    deletedAt: row.deleted_at,
  };
}

export function buildBaseRow(record: BaseRecord): BaseRow {
  return {
    id: record.id,
    created_at: record.createdAt,
    updated_at: record.updatedAt,
    deleted_at: record.deletedAt,
  };
}

/** The statements shared by the tables that store one record in one row. */
export abstract class RecordRepository<
  Model extends BaseRecord,
  Row extends BaseRow = BaseRow,
> extends Repository {
  protected abstract readonly tableName: string;
  protected abstract parseRow(row: Row): Model;
  protected abstract buildRow(record: Model): Row;

  /** Includes a deleted record. */
  async findById(id: string): Promise<Model | null> {
    const records = await this.findByIds([id]);
    return records[0] ?? null;
  }

  /** Includes deleted records, in no particular order. */
  async findByIds(ids: readonly string[]): Promise<Model[]> {
    const rows = await this.sql.executeForKeys<Row>(
      ids,
      keys => `SELECT * FROM ${this.tableName} WHERE id IN (${keys})`,
    );
    return rows.map(row => this.parseRow(row));
  }

  /** Only the write path calls this. */
  async storeRecords(records: readonly Model[]): Promise<void> {
    if (records.length === 0) {
      return;
    }
    const rows = records.map(record => this.buildRow(record));
    const columnNames = Object.keys(rows[0]).join(', ');
    await this.sql.insertRows(
      `INSERT OR REPLACE INTO ${this.tableName} (${columnNames})`,
      rows.map(row => Object.values(row)),
    );
  }

  protected async selectRecords(
    clauses: string,
    parameters: readonly SqlValue[] = [],
  ): Promise<Model[]> {
    const rows = await this.sql.selectRows<Row>(
      `SELECT ${this.tableName}.* FROM ${this.tableName} ${clauses}`,
      parameters,
    );
    return rows.map(row => this.parseRow(row));
  }
}
