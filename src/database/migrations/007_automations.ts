import type { Migration } from '../applyMigrations';

export const automationsMigration: Migration = [
  `CREATE TABLE automations (
    id TEXT NOT NULL UNIQUE,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted_at INTEGER,
    universe_id TEXT NOT NULL,
    name TEXT NOT NULL,
    snooze_until INTEGER,
    trigger_json TEXT NOT NULL,
    steps TEXT NOT NULL
  )`,

  // The duration, step results and failure of a run, as JSON.
  'ALTER TABLE run_logs ADD COLUMN details TEXT',
  'CREATE INDEX run_logs_by_automation ON run_logs (automation_id) WHERE automation_id IS NOT NULL',
];
