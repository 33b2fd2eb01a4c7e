import { splitIntoChunks } from '../models/arrays';
import type { SqlConnection, SqlValue } from '../platform/SqlDriver';

// SQLite before 3.32 binds at most 999 parameters per statement.
export const MAX_PARAMETER_COUNT = 999;

function repeatWithCommas(text: string, count: number): string {
  return `,${text}`.repeat(count).slice(1);
}

/** `flat` takes several times as long as `concat`. */
function joinArrays<Item>(arrays: readonly Item[][]): Item[] {
  return ([] as Item[]).concat(...arrays);
}

export function createPlaceholders(count: number): string {
  return repeatWithCommas('?', count);
}

/** Recent SQLite versions compile a statement again on each run if its limit is a bare parameter. */
export function createLimitClause(placeholder = '?'): string {
  return `LIMIT CAST(${placeholder} AS INTEGER)`;
}

/** Runs statements on the connection. Only valid inside the `Database` callback that received it. */
export class SqlExecutor {
  private readonly connection: SqlConnection;

  constructor(connection: SqlConnection) {
    this.connection = connection;
  }

  async executeStatement(
    sql: string,
    parameters: readonly SqlValue[] = [],
  ): Promise<void> {
    await this.connection.executeSql(sql, parameters);
  }

  /**
   * Android binds a SELECT's parameters as strings. Compare them with a typed
   * column or write `CAST(? AS NUMERIC)`, and never bind null.
   */
  selectRows<Row>(
    sql: string,
    parameters: readonly SqlValue[] = [],
  ): Promise<Row[]> {
    return this.connection.executeSql(sql, parameters) as Promise<Row[]>;
  }

  async selectFirstRow<Row>(
    sql: string,
    parameters: readonly SqlValue[] = [],
  ): Promise<Row | null> {
    const rows = await this.selectRows<Row>(sql, parameters);
    return rows[0] ?? null;
  }

  /** Runs the statement once per chunk of `keys`, and returns the rows of all runs. */
  async executeForKeys<Row>(
    keys: readonly SqlValue[],
    buildSql: (placeholders: string) => string,
  ): Promise<Row[]> {
    const rowChunks: Row[][] = [];
    for (const chunk of splitIntoChunks(keys, MAX_PARAMETER_COUNT)) {
      const sql = buildSql(createPlaceholders(chunk.length));
      rowChunks.push(await this.selectRows<Row>(sql, chunk));
    }
    return joinArrays(rowChunks);
  }

  /** Appends a multi-row VALUES list to `insertClause`, in as few statements as possible. */
  insertRows(insertClause: string, rows: readonly SqlValue[][]): Promise<void> {
    return this.executeForRows(rows, values => `${insertClause} ${values}`);
  }

  /** Runs the statement once per chunk of `rows`, which it receives as a VALUES clause. */
  async executeForRows(
    rows: readonly SqlValue[][],
    buildSql: (valuesClause: string) => string,
  ): Promise<void> {
    if (rows.length === 0) {
      return;
    }
    const columnCount = rows[0].length;
    const rowPlaceholder = `(${createPlaceholders(columnCount)})`;
    const rowsPerStatement = Math.floor(MAX_PARAMETER_COUNT / columnCount);
    for (const chunk of splitIntoChunks(rows, rowsPerStatement)) {
      await this.executeStatement(
        buildSql(`VALUES ${repeatWithCommas(rowPlaceholder, chunk.length)}`),
        joinArrays(chunk),
      );
    }
  }
}
