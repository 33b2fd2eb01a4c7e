import type { Migration } from '../applyMigrations';

// A derived table: the dependencies that the bodies of live objects declare.
export const bodyDependenciesMigration: Migration = [
  `CREATE TABLE body_dependencies (
    object_row_id INTEGER NOT NULL,
    from_id TEXT NOT NULL,
    to_id TEXT NOT NULL,
    PRIMARY KEY (object_row_id, from_id, to_id)
  ) WITHOUT ROWID`,
  'CREATE INDEX body_dependencies_by_source ON body_dependencies (from_id)',
];
