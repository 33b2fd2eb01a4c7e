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
}
