import type { SqlExecutor } from '../../src/database/SqlExecutor';
import { splitIntoChunks } from '../../src/models/arrays';
import { updateDerivedTables } from '../../src/services/objects/derivedTables';
import { listAllObjects } from './listAllObjects';

const DERIVED_TABLES = [
  'body_dependencies',
  'body_search',
  'event_ranges',
  'field_counts',
  'field_values',
  'object_references',
  'reminder_triggers',
  'table_indexes',
  'title_search',
  'type_counts',
];

const PAGE_SIZE = 500;

/** Computes the derived tables again from the stored objects, as the reference for their incremental updates. */
export async function rebuildDerivedTables(sql: SqlExecutor): Promise<void> {
  for (const table of DERIVED_TABLES) {
    await sql.executeStatement(`DELETE FROM ${table}`);
  }
  for (const page of splitIntoChunks(await listAllObjects(sql), PAGE_SIZE)) {
    await updateDerivedTables(
      sql,
      page.map(stored => ({ ...stored, previous: null })),
    );
  }
}
