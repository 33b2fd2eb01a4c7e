import type { SqlDriver, SqlRow, SqlValue } from '../../src/platform/SqlDriver';
import { loadSqlite } from './loadSqlite';

const sqlite = loadSqlite();

// The size of Android's CursorWindow. A larger row can be written but not read.
const MAX_ROW_BYTES = 2 * 1024 * 1024;
const TYPED_BINDING_PATTERN = /^\s*(INSERT|UPDATE|DELETE)\s/i;

export interface ClosableSqlDriver extends SqlDriver {
  /** Returns the content of the database's file. */
  exportDatabase(): Uint8Array;
  closeDatabase(): void;
}

/** Android binds by type only in INSERT, UPDATE and DELETE. Elsewhere every parameter is a string. */
function convertParameters(
  sql: string,
  parameters: readonly SqlValue[],
): readonly SqlValue[] {
  return TYPED_BINDING_PATTERN.test(sql)
    ? parameters
    : parameters.map(value => String(value ?? ''));
}

function assertRowSize(row: SqlRow): void {
  const byteCount = Buffer.byteLength(Object.values(row).join(''));
  if (byteCount > MAX_ROW_BYTES) {
    throw new Error(
      `Row too big to fit into CursorWindow: byteCount=${byteCount}`,
    );
  }
}

/**
 * An in-memory database that behaves like the oldest supported phone: SQLite 3.22
 * behind Android's parameter binding. Every connection opens the same database.
 */
export function createAndroidSqlDriver(
  fileBytes?: Uint8Array,
): ClosableSqlDriver {
  const database = new sqlite.Database(fileBytes);
  // The emulated file system makes a journal file slow.
  database.run('PRAGMA journal_mode = MEMORY');

  async function executeSql(
    sql: string,
    parameters: readonly SqlValue[],
  ): Promise<SqlRow[]> {
    const statement = database.prepare(sql);
    try {
      statement.bind(convertParameters(sql, parameters));
      const rows: SqlRow[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      rows.forEach(assertRowSize);
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    openConnection: async () => ({ executeSql }),
    exportDatabase: () => database.export(),
    closeDatabase: () => database.close(),
  };
}
