import { createPlaceholders } from '../database/SqlExecutor';
import { Repository } from './Repository';

export class ErasureRepository extends Repository {
  /** Reads the table names from the schema, so that a new table cannot be overlooked. */
  async deleteAllRows(
    retainedPreferenceKeys: readonly string[],
  ): Promise<void> {
    // A virtual table empties its own shadow tables, which have its name as their prefix.
    const tables = await this.sql.selectRows<{ name: string }>(
      `SELECT name FROM sqlite_master AS candidate
       WHERE type = 'table' AND name NOT GLOB 'sqlite_*'
         AND name NOT IN ('preferences', 'android_metadata')
         AND NOT EXISTS (SELECT 1 FROM sqlite_master AS parent
           WHERE parent.sql GLOB 'CREATE VIRTUAL TABLE*' AND candidate.name GLOB parent.name || '_*')`,
    );
    for (const { name } of tables) {
      await this.sql.executeStatement(`DELETE FROM ${name}`);
    }
    const keys = createPlaceholders(retainedPreferenceKeys.length);
    await this.sql.executeStatement(
      `DELETE FROM preferences WHERE key NOT IN (${keys})`,
      retainedPreferenceKeys,
    );
  }
}
