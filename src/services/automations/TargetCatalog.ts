import type { SqlExecutor } from '../../database/SqlExecutor';
import { indexById } from '../../models/arrays';
import type { Step } from '../../models/automations/automation';
import { listFixedObjectIds } from '../../models/automations/parameters';
import type { BoardBody } from '../../models/objectTypes/board';
import type { DiagramBody } from '../../models/objectTypes/diagram';
import type { TableBody } from '../../models/objectTypes/table';
import type { DataObject } from '../../models/records';
import { ObjectRepository } from '../../repositories/ObjectRepository';
import { loadSchemaCatalog, type SchemaCatalog } from './SchemaCatalog';

function listElements({ typeId, body }: DataObject): { id: string }[] {
  switch (typeId) {
    case 'board':
    case 'table':
      return (body as BoardBody | TableBody).columns;
    case 'diagram':
      return (body as DiagramBody).shapes;
    default:
      return [];
  }
}

/** The targets of some steps that still exist. */
export class TargetCatalog {
  /** Live objects only. */
  readonly objectsById: ReadonlyMap<string, DataObject>;
  readonly schemas: SchemaCatalog;

  constructor(objects: readonly DataObject[], schemas: SchemaCatalog) {
    this.objectsById = indexById(
      objects.filter(object => object.deletedAt === null),
    );
    this.schemas = schemas;
  }

  /** An element is a column of a board or table, or a shape of a diagram. */
  hasElement(objectId: string, elementId: string): boolean {
    const object = this.objectsById.get(objectId);
    return (
      object !== undefined &&
      listElements(object).some(({ id }) => id === elementId)
    );
  }
}

export function listTargetIds(steps: readonly Step[]): string[] {
  const ids = new Set(
    steps
      .flatMap(step => Object.values(step.params))
      .flatMap(listFixedObjectIds),
  );
  return [...ids];
}

export async function loadTargetCatalog(
  sql: SqlExecutor,
  steps: readonly Step[],
): Promise<TargetCatalog> {
  return new TargetCatalog(
    await new ObjectRepository(sql).findByIds(listTargetIds(steps)),
    await loadSchemaCatalog(sql),
  );
}
