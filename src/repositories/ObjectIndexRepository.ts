import type { IndexedValue } from '../models/indexedValues';
import type { IndexedRange } from '../models/objectDates';
import type { ObjectReference } from '../models/objectReferences';
import type { Dependency } from '../models/objectTypes/ObjectTypeDefinition';
import type { ReminderTrigger } from '../models/reminders';
import type { SqlValue } from '../platform/SqlDriver';
import { EventRepository } from './EventRepository';
import { ReminderRepository } from './ReminderRepository';
import { Repository } from './Repository';

export interface FieldValueEntry extends IndexedValue {
  fieldKey: string;
  elementIndex: number;
}

/** The derived rows of a live object that depend on its fields. */
export interface FieldIndexEntry {
  rowId: number;
  fieldValues: FieldValueEntry[];
  range: IndexedRange | null;
  trigger: ReminderTrigger | null;
}

export interface ReferenceEntry extends ObjectReference {
  rowId: number;
}

export interface DependencyEntry extends Dependency {
  rowId: number;
}

export interface TokenEntry {
  rowId: number;
  tokens: string[];
}

// Each of these has an `object_row_id` column.
const FIELD_TABLES = ['field_values', 'event_ranges', 'reminder_triggers'];
const OBJECT_TABLES = [
  ...FIELD_TABLES,
  'object_references',
  'body_dependencies',
];

export const SEARCH_TABLES = ['title_search', 'body_search'] as const;

export type SearchTable = (typeof SEARCH_TABLES)[number];

/** Writes the derived tables that have rows per object. */
export class ObjectIndexRepository extends Repository {
  /** Replaces on conflict, because a rebuild reaches a row's cells through its table and again by itself. */
  storeFieldValues(
    entries: readonly Pick<FieldIndexEntry, 'rowId' | 'fieldValues'>[],
  ): Promise<void> {
    const rows: SqlValue[][] = [];
    for (const { rowId, fieldValues } of entries) {
      for (const { fieldKey, elementIndex, kind, value } of fieldValues) {
        rows.push([rowId, fieldKey, elementIndex, kind, value]);
      }
    }
    return this.sql.insertRows(
      'INSERT OR REPLACE INTO field_values (object_row_id, field_key, element_index, value_kind, value)',
      rows,
    );
  }

  async insertFieldEntries(entries: readonly FieldIndexEntry[]): Promise<void> {
    await this.storeFieldValues(entries);
    await new EventRepository(this.sql).insertRanges(entries);
    await new ReminderRepository(this.sql).insertTriggers(entries);
  }

  deleteFieldEntries(rowIds: readonly number[]): Promise<void> {
    return this.deleteRows(FIELD_TABLES, 'object_row_id', rowIds);
  }

  listReferences(rowIds: readonly number[]): Promise<ReferenceEntry[]> {
    return this.sql.executeForKeys<ReferenceEntry>(
      rowIds,
      keys =>
        `SELECT object_row_id AS rowId, target_id AS targetId, origin, field_key AS fieldKey
         FROM object_references WHERE object_row_id IN (${keys})`,
    );
  }

  insertReferences(entries: readonly ReferenceEntry[]): Promise<void> {
    return this.sql.insertRows(
      'INSERT OR IGNORE INTO object_references (object_row_id, target_id, origin, field_key)',
      entries.map(({ rowId, targetId, origin, fieldKey }) => [
        rowId,
        targetId,
        origin,
        fieldKey,
      ]),
    );
  }

  deleteReferences(rowIds: readonly number[]): Promise<void> {
    return this.deleteRows(['object_references'], 'object_row_id', rowIds);
  }

  insertDependencies(entries: readonly DependencyEntry[]): Promise<void> {
    return this.sql.insertRows(
      'INSERT INTO body_dependencies (object_row_id, from_id, to_id)',
      entries.map(({ rowId, fromId, toId }) => [rowId, fromId, toId]),
    );
  }

  deleteDependencies(rowIds: readonly number[]): Promise<void> {
    return this.deleteRows(['body_dependencies'], 'object_row_id', rowIds);
  }

  /** Skips the rows whose tokens are already stored, as after ticking an item or moving a shape. */
  storeTokens(
    table: SearchTable,
    entries: readonly TokenEntry[],
  ): Promise<void> {
    // FTS4 writes a new index segment whenever a docid is lower than the previous one.
    const orderedEntries = [...entries].sort(
      (left, right) => left.rowId - right.rowId,
    );
    return this.sql.executeForRows(
      orderedEntries.map(({ rowId, tokens }) => [rowId, tokens.join(' ')]),
      values =>
        `INSERT OR REPLACE INTO ${table} (docid, tokens)
         SELECT column1, column2 FROM (${values})
         WHERE column2 IS NOT (SELECT tokens FROM ${table} WHERE docid = column1)`,
    );
  }

  deleteTokens(rowIds: readonly number[]): Promise<void> {
    return this.deleteRows(SEARCH_TABLES, 'docid', rowIds);
  }

  async deleteEntries(rowIds: readonly number[]): Promise<void> {
    await this.deleteRows(OBJECT_TABLES, 'object_row_id', rowIds);
    await this.deleteTokens(rowIds);
  }

  private async deleteRows(
    tables: readonly string[],
    rowIdColumn: string,
    rowIds: readonly number[],
  ): Promise<void> {
    if (rowIds.length === 0) {
      return;
    }
    for (const table of tables) {
      await this.sql.executeForKeys(
        rowIds,
        keys => `DELETE FROM ${table} WHERE ${rowIdColumn} IN (${keys})`,
      );
    }
  }
}
