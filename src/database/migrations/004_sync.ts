import type { Migration } from '../applyMigrations';

// A large column comes last, so that SQLite reads the others without its overflow pages.
export const syncMigration: Migration = [
  'ALTER TABLE record_revisions ADD COLUMN rejection_reason TEXT',
  `CREATE INDEX record_revisions_rejected ON record_revisions (rejection_reason)
    WHERE rejection_reason IS NOT NULL`,

  // A conflict snapshot has the status 'conflict', a source record, and the losing payload as its output.
  `CREATE TABLE run_logs (
    id TEXT NOT NULL UNIQUE,
    automation_id TEXT,
    started_at INTEGER NOT NULL,
    status TEXT NOT NULL,
    source_record_id TEXT,
    title TEXT,
    is_from_this_device INTEGER,
    is_seen INTEGER,
    asset_keys TEXT,
    output TEXT NOT NULL
  )`,
  'CREATE INDEX run_logs_by_source ON run_logs (source_record_id) WHERE source_record_id IS NOT NULL',

  // Pulled payloads that this version of the app cannot read, as they arrived.
  `CREATE TABLE unsupported_records (
    id TEXT NOT NULL UNIQUE,
    asset_keys TEXT,
    payload TEXT
  )`,

  `CREATE TABLE asset_uploads (
    asset_key TEXT PRIMARY KEY,
    rejection_reason TEXT
  ) WITHOUT ROWID`,
];
