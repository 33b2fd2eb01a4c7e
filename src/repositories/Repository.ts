import type { SqlExecutor } from '../database/SqlExecutor';

/** A repository holds no state. Create one inside each read or transaction. */
export abstract class Repository {
  protected readonly sql: SqlExecutor;

  constructor(sql: SqlExecutor) {
    this.sql = sql;
  }
}
