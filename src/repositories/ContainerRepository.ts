import type { DataObject } from '../models/records';
import { parseObjectRow, SELECT_OBJECTS, type ObjectRow } from './objectRows';
import { Repository } from './Repository';

export class ContainerRepository extends Repository {
  /** The live objects that have this `containerId`, such as the rows of a table. */
  async listContainedObjects(containerId: string): Promise<DataObject[]> {
    const rows = await this.sql.selectRows<ObjectRow>(
      `${SELECT_OBJECTS} WHERE objects.container_id = ? AND objects.deleted_at IS NULL ORDER BY objects.row_id`,
      [containerId],
    );
    return rows.map(parseObjectRow);
  }

  async listDeletedWith(
    containerId: string,
    deletedAt: number,
  ): Promise<DataObject[]> {
    const rows = await this.sql.selectRows<ObjectRow>(
      `${SELECT_OBJECTS} WHERE objects.container_id = ? AND objects.deleted_at = ?`,
      [containerId, deletedAt],
    );
    return rows.map(parseObjectRow);
  }

  async listDeletedIds(containerId: string): Promise<string[]> {
    const rows = await this.sql.selectRows<{ id: string }>(
      'SELECT id FROM objects WHERE container_id = ? AND deleted_at IS NOT NULL',
      [containerId],
    );
    return rows.map(row => row.id);
  }

  /** Returns 0 when no contained object is deleted. */
  async getLastDeletionTime(containerId: string): Promise<number> {
    const [row] = await this.sql.selectRows<{ deleted_at: number | null }>(
      'SELECT max(deleted_at) AS deleted_at FROM objects WHERE container_id = ?',
      [containerId],
    );
    return row.deleted_at ?? 0;
  }
}
