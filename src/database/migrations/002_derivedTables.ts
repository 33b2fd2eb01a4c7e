import type { Migration } from '../applyMigrations';

// These tables cover live objects only, and can be rebuilt from the stored ones.
export const derivedTablesMigration: Migration = [
  `CREATE TABLE type_counts (
    universe_id TEXT NOT NULL,
    type_id TEXT NOT NULL,
    object_count INTEGER NOT NULL,
    PRIMARY KEY (universe_id, type_id)
  ) WITHOUT ROWID`,

  // One row per non-empty value or list element, encoded by `convertToIndexedValue`.
  `CREATE TABLE field_values (
    object_row_id INTEGER NOT NULL,
    field_key TEXT NOT NULL,
    element_index INTEGER NOT NULL,
    value_kind TEXT NOT NULL,
    value TEXT NOT NULL,
    PRIMARY KEY (object_row_id, field_key, element_index)
  ) WITHOUT ROWID`,
  'CREATE INDEX field_values_by_value ON field_values (field_key, value_kind, value)',

  // Tells a query which extra fields exist, and which kinds of value each field has.
  `CREATE TABLE field_counts (
    type_id TEXT NOT NULL,
    universe_id TEXT NOT NULL,
    field_key TEXT NOT NULL,
    shape TEXT NOT NULL,
    value_count INTEGER NOT NULL,
    PRIMARY KEY (type_id, universe_id, field_key, shape)
  ) WITHOUT ROWID`,

  // Describes the cells that each table's rows have in field_values.
  `CREATE TABLE table_indexes (
    table_id TEXT NOT NULL UNIQUE,
    universe_id TEXT NOT NULL,
    uses_today INTEGER NOT NULL,
    computed_day TEXT NOT NULL,
    columns TEXT NOT NULL,
    shapes TEXT NOT NULL
  )`,

  `CREATE TABLE object_references (
    object_row_id INTEGER NOT NULL,
    target_id TEXT NOT NULL,
    origin TEXT NOT NULL,
    field_key TEXT NOT NULL,
    PRIMARY KEY (object_row_id, target_id, origin, field_key)
  ) WITHOUT ROWID`,
  'CREATE INDEX object_references_by_target ON object_references (target_id)',

  // The docid is the object's row_id. The app tokenizes the text before it is indexed.
  // Without `prefix`, a one-letter search merges the row lists of thousands of words.
  'CREATE VIRTUAL TABLE title_search USING fts4(tokens, tokenize=simple, matchinfo=fts3, order=DESC, prefix="1,2")',
  'CREATE VIRTUAL TABLE body_search USING fts4(tokens, tokenize=simple, matchinfo=fts3, order=DESC, prefix="1,2")',
];
