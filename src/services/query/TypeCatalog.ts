import { indexById } from '../../models/arrays';
import type { FieldDefinition } from '../../models/fields';
import { BUILT_IN_TYPE_IDS, BUILT_IN_TYPES } from '../../models/objectTypes';
import { foldText } from '../../models/text';
import type { QueryScope } from '../../repositories/query/resolvedQuery';
import type { TypeCount } from '../../repositories/TypeCountRepository';
import type { CatalogReader } from './CatalogReader';

export interface CatalogType {
  id: string;
  name: string;
  fields: FieldDefinition[];
}

const BUILT_IN_CATALOG_TYPES: CatalogType[] = BUILT_IN_TYPE_IDS.map(id => ({
  id,
  name: id,
  fields: BUILT_IN_TYPES[id].fields,
}));

/** A built-in type's id is its name without separators, such as the slash of "Key/value". */
export function matchesTypeId(name: string, typeId: string): boolean {
  const foldedName = foldText(name);
  return [foldedName, foldedName.replace(/[ /]/g, '')].includes(
    foldText(typeId),
  );
}

/** The types that a query can name in one universe, or in all. */
export class TypeCatalog {
  /** Types that have objects come first. */
  readonly types: CatalogType[];
  private readonly counts: TypeCount[];

  constructor(types: CatalogType[], counts: TypeCount[]) {
    this.types = types;
    this.counts = counts;
  }

  /** Several universes can each have a type of this name. */
  findTypes(name: string): CatalogType[] {
    const foldedName = foldText(name);
    return this.types.filter(
      type =>
        foldText(type.name) === foldedName || matchesTypeId(name, type.id),
    );
  }

  listNames(): string[] {
    return Array.from(new Set(this.types.map(type => type.name)));
  }

  /** Null selects every object, also one whose custom type has not synced yet. */
  createScope(selectedTypes: readonly CatalogType[] | null): QueryScope {
    const typesById = indexById(selectedTypes ?? this.types);
    const counts = this.counts.filter(
      count => selectedTypes === null || typesById.has(count.typeId),
    );
    const typeIds = new Set(counts.map(count => count.typeId));
    return {
      universeIds: Array.from(new Set(counts.map(count => count.universeId))),
      types: Array.from(typeIds, id => ({
        id,
        name: typesById.get(id)?.name ?? '',
      })),
      objectCount: counts.reduce((sum, count) => sum + count.objectCount, 0),
    };
  }
}

export async function loadTypeCatalog(
  reader: CatalogReader,
  universeId: string | null,
): Promise<TypeCatalog> {
  function isInUniverse(record: { universeId: string }): boolean {
    return universeId === null || record.universeId === universeId;
  }

  const allCounts = await reader.listTypeCounts();
  const counts = allCounts.filter(isInUniverse);
  const usedTypeIds = new Set(counts.map(count => count.typeId));
  const allCustomTypes = await reader.listCustomTypes();
  const customTypes = allCustomTypes.filter(
    type =>
      usedTypeIds.has(type.id) ||
      (isInUniverse(type) && type.deletedAt === null),
  );
  const types = [...BUILT_IN_CATALOG_TYPES, ...customTypes].sort(
    (left, right) =>
      Number(usedTypeIds.has(right.id)) - Number(usedTypeIds.has(left.id)),
  );
  return new TypeCatalog(types, counts);
}
