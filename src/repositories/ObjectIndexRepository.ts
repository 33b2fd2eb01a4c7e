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

/** The rows that one live object has in the derived tables. */
export interface ObjectIndexEntry {
  rowId: number;
  fieldValues: FieldValueEntry[];
  references: ObjectReference[];
  dependencies: Dependency[];
  range: IndexedRange | null;
  trigger: ReminderTrigger | null;
  titleTokens: string[];
  bodyTokens: string[];
}

const ROW_ID_COLUMN_BY_TABLE = {
  field_values: 'object_row_id',
  object_references: 'object_row_id',
  event_ranges: 'object_row_id',
  reminder_triggers: 'object_row_id',
  body_dependencies: 'object_row_id',
  title_search: 'docid',
  body_search: 'docid',
};

/** Writes the derived tables that have rows per object. */
export class ObjectIndexRepository extends Repository {
  /** Replaces on conflict, because a rebuild reaches a row's cells through its table and again by itself. */
  async storeFieldValues(
    entries: readonly Pick<ObjectIndexEntry, 'rowId' | 'fieldValues'>[],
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

  async insertEntries(entries: readonly ObjectIndexEntry[]): Promise<void> {
    await this.storeFieldValues(entries);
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
    await new EventRepository(this.sql).insertRanges(entries);
    await new ReminderRepository(this.sql).insertTriggers(entries);
    await this.sql.insertRows(
      'INSERT INTO body_dependencies (object_row_id, from_id, to_id)',
      entries.flatMap(({ rowId, dependencies }) =>
        dependencies.map(({ fromId, toId }) => [rowId, fromId, toId]),
      ),
    );
    // FTS4 writes a new index segment whenever a docid is lower than the previous one.
    const orderedEntries = [...entries].sort(
      (left, right) => left.rowId - right.rowId,
    );
    await this.sql.insertRows(
      'INSERT INTO title_search (docid, tokens)',
      orderedEntries.map(entry => [entry.rowId, entry.titleTokens.join(' ')]),
    );
    await this.sql.insertRows(
      'INSERT INTO body_search (docid, tokens)',
      orderedEntries.map(entry => [entry.rowId, entry.bodyTokens.join(' ')]),
    );
  }

  async listReferencedIds(rowIds: readonly number[]): Promise<string[]> {
    const rows = await this.sql.executeForKeys<{ target_id: string }>(
      rowIds,
      keys =>
        `SELECT target_id FROM object_references WHERE object_row_id IN (${keys})`,
    );
    return rows.map(row => row.target_id);
  }

  async deleteEntries(rowIds: readonly number[]): Promise<void> {
    for (const [table, column] of Object.entries(ROW_ID_COLUMN_BY_TABLE)) {
      await this.sql.executeForKeys(
        rowIds,
        keys => `DELETE FROM ${table} WHERE ${column} IN (${keys})`,
      );
    }
  }

  async deleteAllEntries(): Promise<void> {
    for (const table of Object.keys(ROW_ID_COLUMN_BY_TABLE)) {
      await this.sql.executeStatement(`DELETE FROM ${table}`);
    }
  }
}
