import { UserFacingError } from '../models/errors';
import type { SqlExecutor } from './SqlExecutor';

/** The statements of one schema version. The native drivers run one statement per call. */
export type Migration = readonly string[];

/** Applies the migrations that the database lacks. A migration's version is its index plus 1. */
export async function applyMigrations(
  sql: SqlExecutor,
  migrations: readonly Migration[],
): Promise<void> {
  const [{ user_version: storedVersion }] = await sql.selectRows<{
    user_version: number;
  }>('PRAGMA user_version');
  if (storedVersion > migrations.length) {
    throw new UserFacingError(
      `Database schema is newer than the app: storedVersion=${storedVersion}, supportedVersion=${migrations.length}`,
      'storage.newerDatabase',
    );
  }
  if (storedVersion === migrations.length) {
    return;
  }
  for (const statement of migrations.slice(storedVersion).flat()) {
    await sql.executeStatement(statement);
  }
  await sql.executeStatement(`PRAGMA user_version = ${migrations.length}`);
}
