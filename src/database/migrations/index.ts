import type { Migration } from '../applyMigrations';
import { recordsMigration } from './001_records';
import { derivedTablesMigration } from './002_derivedTables';
import { objectVersionsMigration } from './003_objectVersions';
import { syncMigration } from './004_sync';
import { calendarMigration } from './005_calendar';
import { bodyDependenciesMigration } from './006_bodyDependencies';
import { automationsMigration } from './007_automations';

/** Append only. A released migration never changes. */
export const MIGRATIONS: readonly Migration[] = [
  recordsMigration,
  derivedTablesMigration,
  objectVersionsMigration,
  syncMigration,
  calendarMigration,
  bodyDependenciesMigration,
  automationsMigration,
];
