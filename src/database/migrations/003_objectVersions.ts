import type { Migration } from '../applyMigrations';

// History stays on the device, so versions have no revision.
export const objectVersionsMigration: Migration = [
  `CREATE TABLE object_versions (
    object_id TEXT NOT NULL,
    updated_at INTEGER NOT NULL,
    replaced_at INTEGER NOT NULL,
    reason TEXT NOT NULL,
    title TEXT NOT NULL,
    fields TEXT NOT NULL,
    body TEXT NOT NULL,
    asset_keys TEXT,
    PRIMARY KEY (object_id, updated_at)
  )`,
  'CREATE INDEX object_versions_by_age ON object_versions (replaced_at)',
  'CREATE INDEX object_versions_with_assets ON object_versions (asset_keys) WHERE asset_keys IS NOT NULL',
];
