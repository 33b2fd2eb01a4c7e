import type { IndexedValue } from '../models/indexedValues';
import type { IndexedRange } from '../models/objectDates';
import type { ObjectReference } from '../models/objectReferences';
import type { Dependency } from '../models/objectTypes/ObjectTypeDefinition';
import type { ReminderTrigger } from '../models/reminders';
import { EventRepository } from './EventRepository';
import { ReminderRepository } from './ReminderRepository';
import { Repository } from './Repository';

export interface FieldValueEntry extends IndexedValue {
  fieldKey: string;
  elementIndex: number;
}

/** The derived rows of a live object that do not depend on its body. */
export interface HeaderIndexEntry {
  rowId: number;
  fieldValues: FieldValueEntry[];
  range: IndexedRange | null;
  trigger: ReminderTrigger | null;
  tokens: string[];
}

/** The derived rows of a live object that depend on its body too. */
export interface BodyIndexEntry {
  rowId: number;
  references: ObjectReference[];
  dependencies: Dependency[];
  tokens: string[];
}

// Each maps a table to its column of row ids.
const HEADER_TABLES = {
  field_values: 'object_row_id',
  event_ranges: 'object_row_id',
  reminder_triggers: 'object_row_id',
  title_search: 'docid',
};
const BODY_TABLES = {
  object_references: 'object_row_id',
  body_dependencies: 'object_row_id',
  body_search: 'docid',
};

/** Writes the derived tables that have rows per object. */
export class ObjectIndexRepository extends Repository {
  /** Replaces on conflict, because a rebuild reaches a row's cells through its table and again by itself. */
  async storeFieldValues(
    entries: readonly Pick<HeaderIndexEntry, 'rowId' | 'fieldValues'>[],
  ): Promise<void> {
    await this.sql.insertRows(
      'INSERT OR REPLACE INTO field_values (object_row_id, field_key, element_index, value_kind, value)',
      entries.flatMap(({ rowId, fieldValues }) =>
        fieldValues.map(({ fieldKey, elementIndex, kind, value }) => [
          rowId,
          fieldKey,
          elementIndex,
          kind,
          value,
        ]),
      ),
    );
  }

  async insertHeaderEntries(
    entries: readonly HeaderIndexEntry[],
  ): Promise<void> {
    await this.storeFieldValues(entries);
    await new EventRepository(this.sql).insertRanges(entries);
    await new ReminderRepository(this.sql).insertTriggers(entries);
    await this.insertTokens('title_search', entries);
  }

  async insertBodyEntries(entries: readonly BodyIndexEntry[]): Promise<void> {
    await this.sql.insertRows(
      'INSERT OR IGNORE INTO object_references (object_row_id, target_id, origin, field_key)',
      entries.flatMap(({ rowId, references }) =>
        references.map(({ targetId, origin, fieldKey }) => [
          rowId,
          targetId,
          origin,
          fieldKey,
        ]),
      ),
    );
    await this.sql.insertRows(
      'INSERT INTO body_dependencies (object_row_id, from_id, to_id)',
      entries.flatMap(({ rowId, dependencies }) =>
        dependencies.map(({ fromId, toId }) => [rowId, fromId, toId]),
      ),
    );
    await this.insertTokens('body_search', entries);
  }

  async listReferencedIds(rowIds: readonly number[]): Promise<string[]> {
    const rows = await this.sql.executeForKeys<{ target_id: string }>(
      rowIds,
      keys =>
        `SELECT target_id FROM object_references WHERE object_row_id IN (${keys})`,
    );
    return rows.map(row => row.target_id);
  }

  deleteHeaderEntries(rowIds: readonly number[]): Promise<void> {
    return this.deleteRows(HEADER_TABLES, rowIds);
  }

  deleteBodyEntries(rowIds: readonly number[]): Promise<void> {
    return this.deleteRows(BODY_TABLES, rowIds);
  }

  async deleteAllEntries(): Promise<void> {
    for (const table of Object.keys({ ...HEADER_TABLES, ...BODY_TABLES })) {
      await this.sql.executeStatement(`DELETE FROM ${table}`);
    }
  }

  private insertTokens(
    table: string,
    entries: readonly { rowId: number; tokens: string[] }[],
  ): Promise<void> {
    // FTS4 writes a new index segment whenever a docid is lower than the previous one.
    const orderedEntries = [...entries].sort(
      (left, right) => left.rowId - right.rowId,
    );
    return this.sql.insertRows(
      `INSERT INTO ${table} (docid, tokens)`,
      orderedEntries.map(({ rowId, tokens }) => [rowId, tokens.join(' ')]),
    );
  }

  private async deleteRows(
    columnsByTable: Record<string, string>,
    rowIds: readonly number[],
  ): Promise<void> {
    for (const [table, column] of Object.entries(columnsByTable)) {
      await this.sql.executeForKeys(
        rowIds,
        keys => `DELETE FROM ${table} WHERE ${column} IN (${keys})`,
      );
    }
  }
}
