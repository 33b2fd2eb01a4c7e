import type { Migration } from '../applyMigrations';
import { recordsMigration } from './001_records';
import { derivedTablesMigration } from './002_derivedTables';
import { objectVersionsMigration } from './003_objectVersions';

/** Append only. A released migration never changes. */
export const MIGRATIONS: readonly Migration[] = [
  recordsMigration,
  derivedTablesMigration,
  objectVersionsMigration,
];
