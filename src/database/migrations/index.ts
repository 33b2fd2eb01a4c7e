import type { Migration } from '../applyMigrations';
import { recordsMigration } from './001_records';
import { derivedTablesMigration } from './002_derivedTables';

/** Append only. A released migration never changes. */
export const MIGRATIONS: readonly Migration[] = [
  recordsMigration,
  derivedTablesMigration,
];
