import { rethrowAsStorageError } from '../models/storageErrors';
import type { SqlConnection, SqlDriver } from '../platform/SqlDriver';
import { applyMigrations } from './applyMigrations';
import { MIGRATIONS } from './migrations';
import { SqlExecutor } from './SqlExecutor';

export type SqlOperation<Result> = (sql: SqlExecutor) => Promise<Result>;

/**
 * Serializes all access to the one connection: a statement from another caller
 * would otherwise join the open transaction. An operation that awaits a second
 * operation therefore deadlocks. Pass the `SqlExecutor` down instead.
 */
export class Database {
  private readonly sql: SqlExecutor;
  private queueTail: Promise<unknown> = Promise.resolve();

  constructor(connection: SqlConnection) {
    this.sql = new SqlExecutor(connection);
  }

  runExclusive<Result>(operation: SqlOperation<Result>): Promise<Result> {
    const result = this.queueTail
      .then(() => operation(this.sql))
      .catch(rethrowAsStorageError);
    this.queueTail = result.catch(() => undefined);
    return result;
  }

  runTransaction<Result>(operation: SqlOperation<Result>): Promise<Result> {
    return this.runExclusive(async sql => {
      await sql.executeStatement('BEGIN');
      try {
        const result = await operation(sql);
        await sql.executeStatement('COMMIT');
        return result;
      } catch (error) {
        // ROLLBACK fails when SQLite has already ended the transaction, as on a full disk.
        await sql.executeStatement('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }
}

export async function openDatabase(sqlDriver: SqlDriver): Promise<Database> {
  const database = new Database(await sqlDriver.openConnection());
  await database.runTransaction(sql => applyMigrations(sql, MIGRATIONS));
  return database;
}
