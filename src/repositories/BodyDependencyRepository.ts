import type { Dependency } from '../models/objectTypes/ObjectTypeDefinition';
import { Repository } from './Repository';

export interface BodyDependency extends Dependency {
  /** The object whose body declares the dependency. */
  ownerId: string;
}

export class BodyDependencyRepository extends Repository {
  /** The dependencies that live objects declare between live objects. */
  listLiveDependencies(): Promise<BodyDependency[]> {
    return this.sql.selectRows<BodyDependency>(
      `SELECT owner.id AS ownerId, from_id AS fromId, to_id AS toId FROM body_dependencies
       CROSS JOIN objects AS owner ON owner.row_id = object_row_id
       CROSS JOIN objects AS source ON source.id = from_id
       CROSS JOIN objects AS target ON target.id = to_id
       WHERE source.deleted_at IS NULL AND target.deleted_at IS NULL`,
    );
  }
}
