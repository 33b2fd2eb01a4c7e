import type { Database } from 'sql.js';
import { yieldToEventLoop } from '../../src/models/operations';
import type {
  SqlConnection,
  SqlRow,
  SqlValue,
} from '../../src/platform/SqlDriver';
import type { SqlStatement } from './browserStorage';

const TIME_SLICE_MS = 30;

/**
 * Executes statements in memory, and resolves a commit only after `saveTransaction`
 * has stored its writes. Replaying them rebuilds the database, provided that no
 * write uses a non-deterministic SQL function such as `random()`.
 */
export class JournalingSqlConnection implements SqlConnection {
  /** The writes of the open transaction, or null outside a transaction. */
  private pendingWrites: SqlStatement[] | null = null;
  private sliceStartTime = 0;

  constructor(
    private readonly database: Database,
    private readonly saveTransaction: (
      statements: SqlStatement[],
    ) => Promise<unknown>,
  ) {}

  async executeSql(
    sql: string,
    parameters: readonly SqlValue[],
  ): Promise<SqlRow[]> {
    const statement = { sql, parameters: [...parameters] };
    const keyword = sql.trimStart().split(/\W/, 1)[0].toUpperCase();

    // Saving first leaves the transaction open for a rollback if the storage is full.
    if (keyword === 'COMMIT' && this.pendingWrites?.length) {
      await this.saveTransaction([
        { sql: 'BEGIN', parameters: [] },
        ...this.pendingWrites,
        statement,
      ]);
    }
    const rows = executeStatement(this.database, statement);

    if (keyword === 'BEGIN') {
      this.pendingWrites = [];
      this.sliceStartTime = performance.now();
    } else if (keyword === 'COMMIT' || keyword === 'ROLLBACK') {
      this.pendingWrites = null;
    } else if (!isReadOnly(keyword, sql)) {
      await this.recordWrite(statement);
    }
    return rows;
  }

  private async recordWrite(statement: SqlStatement): Promise<void> {
    if (this.pendingWrites) {
      this.pendingWrites.push(statement);
      // A phone's driver answers in a later task, so a long transaction shows its progress and can be cancelled.
      if (performance.now() - this.sliceStartTime >= TIME_SLICE_MS) {
        await yieldToEventLoop();
        this.sliceStartTime = performance.now();
      }
    } else {
      await this.saveTransaction([statement]);
    }
  }
}

export function executeStatement(
  database: Database,
  { sql, parameters }: SqlStatement,
): SqlRow[] {
  const preparedStatement = database.prepare(sql, parameters);
  try {
    const rows: SqlRow[] = [];
    while (preparedStatement.step()) {
      rows.push(preparedStatement.getAsObject() as SqlRow);
    }
    return rows;
  } finally {
    preparedStatement.free();
  }
}

function isReadOnly(keyword: string, sql: string): boolean {
  return (
    keyword === 'SELECT' ||
    (keyword === 'WITH' && !/\b(INSERT|UPDATE|DELETE|REPLACE)\b/i.test(sql))
  );
}
