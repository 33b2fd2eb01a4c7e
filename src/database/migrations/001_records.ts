import type { Migration } from '../applyMigrations';

// There are no foreign keys: synced records arrive in any order.
export const recordsMigration: Migration = [
  `CREATE TABLE preferences (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL
  ) WITHOUT ROWID`,

  // The sync columns of every record. A row that outlives its record is a tombstone.
  `CREATE TABLE record_revisions (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    revision_id TEXT NOT NULL,
    device_id TEXT NOT NULL,
    version_vector TEXT NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted_at INTEGER,
    deletion_stored_at INTEGER,
    dirty INTEGER NOT NULL
  ) WITHOUT ROWID`,
  'CREATE INDEX record_revisions_dirty ON record_revisions (dirty, id) WHERE dirty = 1',
  `CREATE INDEX record_revisions_by_deletion ON record_revisions (deletion_stored_at)
    WHERE deletion_stored_at IS NOT NULL`,

  `CREATE TABLE universes (
    id TEXT PRIMARY KEY,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted_at INTEGER,
    name TEXT NOT NULL,
    hide_unused_types INTEGER NOT NULL
  ) WITHOUT ROWID`,

  `CREATE TABLE object_types (
    id TEXT PRIMARY KEY,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted_at INTEGER,
    universe_id TEXT NOT NULL,
    name TEXT NOT NULL,
    icon TEXT NOT NULL,
    color TEXT NOT NULL,
    fields TEXT NOT NULL
  ) WITHOUT ROWID`,

  // Derived tables refer to an object by its row_id, which is shorter than its UUID.
  `CREATE TABLE objects (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted_at INTEGER,
    universe_id TEXT NOT NULL,
    type_id TEXT NOT NULL,
    container_id TEXT,
    is_pinned INTEGER NOT NULL,
    title TEXT NOT NULL,
    title_sort_key TEXT NOT NULL,
    summary TEXT NOT NULL,
    fields TEXT NOT NULL,
    asset_keys TEXT
  )`,
  'CREATE INDEX objects_by_title ON objects (universe_id, deleted_at, type_id, title_sort_key)',
  'CREATE INDEX objects_by_creation ON objects (universe_id, deleted_at, type_id, created_at)',
  'CREATE INDEX objects_by_update ON objects (universe_id, deleted_at, type_id, updated_at)',
  'CREATE INDEX objects_recent ON objects (universe_id, deleted_at, updated_at)',
  'CREATE INDEX objects_with_assets ON objects (row_id) WHERE asset_keys IS NOT NULL',
  'CREATE INDEX objects_pinned ON objects (universe_id) WHERE is_pinned = 1',
  'CREATE INDEX objects_by_container ON objects (container_id) WHERE container_id IS NOT NULL',
  'CREATE INDEX objects_deleted ON objects (deleted_at) WHERE deleted_at IS NOT NULL',

  `CREATE TABLE object_bodies (
    object_row_id INTEGER PRIMARY KEY,
    body TEXT NOT NULL
  )`,

  `CREATE TABLE links (
    id TEXT NOT NULL UNIQUE,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted_at INTEGER,
    from_id TEXT NOT NULL,
    to_id TEXT NOT NULL,
    kind TEXT NOT NULL
  )`,
  'CREATE INDEX links_by_source ON links (from_id)',
  'CREATE INDEX links_by_target ON links (to_id)',

  `CREATE TABLE saved_queries (
    id TEXT PRIMARY KEY,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted_at INTEGER,
    universe_id TEXT NOT NULL,
    name TEXT NOT NULL,
    text TEXT NOT NULL,
    scope TEXT NOT NULL
  ) WITHOUT ROWID`,
];
