import { indexById } from '../models/arrays';
import { listAssetKeys } from '../models/objectAssets';
import { getBodyDefinition } from '../models/objectTypes';
import type { DataObject, ObjectHeader } from '../models/records';
import { foldText } from '../models/text';
import {
  OBJECT_HEADER_COLUMNS,
  parseObjectHeaderRow,
  parseObjectRow,
  SELECT_OBJECTS,
  type ObjectHeaderRow,
  type ObjectRow,
} from './objectRows';
import { Repository } from './Repository';

/** An object with the integer key that the derived tables use for it. */
export interface StoredObject {
  rowId: number;
  object: DataObject;
}

export interface ObjectKey {
  id: string;
  rowId: number;
}

export interface StoredHeader {
  rowId: number;
  header: ObjectHeader;
}

/** Null excludes an object without assets from the partial index. */
export function serializeAssetKeys(object: DataObject): string | null {
  const assetKeys = listAssetKeys(object);
  return assetKeys.length === 0 ? null : JSON.stringify(assetKeys);
}

function serializeSummary({ typeId, body }: DataObject): string {
  return JSON.stringify(getBodyDefinition(typeId).getSummary(body));
}

function parseStoredObject(row: ObjectRow): StoredObject {
  return { rowId: row.row_id, object: parseObjectRow(row) };
}

/**
 * The `find` methods include deleted objects, in no particular order. Only the write
 * path calls the methods that write. Their `OR FAIL` spares SQLite a statement
 * journal, which is of no use because any error rolls back the whole transaction.
 */
export class ObjectRepository extends Repository {
  async findById(objectId: string): Promise<DataObject | null> {
    const objects = await this.findByIds([objectId]);
    return objects[0] ?? null;
  }

  async findByIds(objectIds: readonly string[]): Promise<DataObject[]> {
    const storedObjects = await this.findStoredObjectsByIds(objectIds);
    return storedObjects.map(({ object }) => object);
  }

  async findStoredObjectsByIds(
    objectIds: readonly string[],
  ): Promise<StoredObject[]> {
    const rows = await this.sql.executeForKeys<ObjectRow>(
      objectIds,
      keys => `${SELECT_OBJECTS} WHERE objects.id IN (${keys})`,
    );
    return rows.map(parseStoredObject);
  }

  async findHeadersByIds(
    objectIds: readonly string[],
  ): Promise<ObjectHeader[]> {
    const storedHeaders = await this.findStoredHeadersByIds(objectIds);
    return storedHeaders.map(({ header }) => header);
  }

  /** Omits missing and deleted objects. `objectIds` may have duplicates. */
  async readLiveHeadersById(
    objectIds: readonly string[],
  ): Promise<Map<string, ObjectHeader>> {
    const headers = await this.findHeadersByIds([...new Set(objectIds)]);
    return indexById(headers.filter(header => header.deletedAt === null));
  }

  async findStoredHeadersByIds(
    objectIds: readonly string[],
  ): Promise<StoredHeader[]> {
    const rows = await this.sql.executeForKeys<ObjectHeaderRow>(
      objectIds,
      keys =>
        `SELECT ${OBJECT_HEADER_COLUMNS} FROM objects WHERE id IN (${keys})`,
    );
    return rows.map(row => ({
      rowId: row.row_id,
      header: parseObjectHeaderRow(row),
    }));
  }

  async getMaxRowId(): Promise<number> {
    const [row] = await this.sql.selectRows<{ max_row_id: number | null }>(
      'SELECT max(row_id) AS max_row_id FROM objects',
    );
    return row.max_row_id ?? 0;
  }

  insertObjects(storedObjects: readonly StoredObject[]): Promise<void> {
    return this.storeObjects('FAIL', storedObjects);
  }

  /** Also accepts new objects. */
  replaceObjects(storedObjects: readonly StoredObject[]): Promise<void> {
    return this.storeObjects('REPLACE', storedObjects);
  }

  /** Stores the fields, the body and `updatedAt`. Unlike a replacement, it leaves the other columns' indexes untouched. */
  async updateContent({ rowId, object }: StoredObject): Promise<void> {
    await this.sql.executeStatement(
      'UPDATE objects SET updated_at = ?, summary = ?, fields = ?, asset_keys = ? WHERE row_id = ?',
      [
        object.updatedAt,
        serializeSummary(object),
        JSON.stringify(object.fields),
        serializeAssetKeys(object),
        rowId,
      ],
    );
    await this.storeBodies([{ rowId, object }]);
  }

  /** Takes `updated_at` and `deleted_at` from the objects' revisions. */
  async copyRevisionTimes(rowIds: readonly number[]): Promise<void> {
    await this.sql.executeForKeys(
      rowIds,
      keys => `UPDATE OR FAIL objects SET (updated_at, deleted_at) = (
          SELECT updated_at, deleted_at FROM record_revisions WHERE record_revisions.id = objects.id)
        WHERE row_id IN (${keys})`,
    );
  }

  private async storeObjects(
    conflictAction: 'FAIL' | 'REPLACE',
    storedObjects: readonly StoredObject[],
  ): Promise<void> {
    await this.sql.insertRows(
      `INSERT OR ${conflictAction} INTO objects (row_id, id, created_at, updated_at, deleted_at, universe_id,
        type_id, container_id, is_pinned, title, title_sort_key, summary, fields, asset_keys)`,
      storedObjects.map(({ rowId, object }) => [
        rowId,
        object.id,
        object.createdAt,
        object.updatedAt,
        object.deletedAt,
        object.universeId,
        object.typeId,
        object.containerId,
        Number(object.isPinned),
        object.title,
        foldText(object.title),
        serializeSummary(object),
        JSON.stringify(object.fields),
        serializeAssetKeys(object),
      ]),
    );
    await this.storeBodies(storedObjects);
  }

  private storeBodies(storedObjects: readonly StoredObject[]): Promise<void> {
    return this.sql.insertRows(
      'INSERT OR REPLACE INTO object_bodies (object_row_id, body)',
      storedObjects.map(({ rowId, object }) => [
        rowId,
        JSON.stringify(object.body),
      ]),
    );
  }
}
