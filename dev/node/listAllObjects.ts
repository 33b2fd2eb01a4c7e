import type { SqlExecutor } from '../../src/database/SqlExecutor';
import {
  ObjectRepository,
  type StoredObject,
} from '../../src/repositories/ObjectRepository';

/** Includes deleted objects. In the order of the row ids. */
export async function listAllObjects(
  sql: SqlExecutor,
): Promise<StoredObject[]> {
  const rows = await sql.selectRows<{ id: string }>('SELECT id FROM objects');
  const storedObjects = await new ObjectRepository(sql).findStoredObjectsByIds(
    rows.map(row => row.id),
  );
  return storedObjects.sort((left, right) => left.rowId - right.rowId);
}
