import type { SqlExecutor } from '../../database/SqlExecutor';
import { i18n } from '../../i18n';
import { indexById } from '../../models/arrays';
import { UserFacingError } from '../../models/errors';
import {
  isGeneratedFieldKey,
  isReservedFieldName,
  type FieldDefinition,
} from '../../models/fields';
import {
  convertToField,
  getTableId,
  TITLE_COLUMN_ID,
  type ColumnDefinition,
} from '../../models/objectTypes/table';
import type { DataObject } from '../../models/records';
import { foldText } from '../../models/text';
import {
  TableIndexRepository,
  type TableIndex,
} from '../../repositories/TableIndexRepository';
import { CatalogReader } from '../query/CatalogReader';
import {
  loadTypeCatalog,
  type CatalogType,
  type TypeCatalog,
} from '../query/TypeCatalog';

/** Steps treat the title as a field, as a table does. */
export const TITLE_KEY = TITLE_COLUMN_ID;

export type FieldOwner = Pick<
  DataObject,
  'typeId' | 'containerId' | 'title' | 'fields'
>;

export interface ObjectField {
  key: string;
  /** Null for the title and for an extra field. */
  definition: FieldDefinition | null;
  isFormula: boolean;
}

/** The fields that the types and tables of all universes define. */
export class SchemaCatalog {
  readonly typeCatalog: TypeCatalog;
  readonly tables: readonly TableIndex[];
  private readonly typesById: Map<string, CatalogType>;

  constructor(typeCatalog: TypeCatalog, tables: readonly TableIndex[]) {
    this.typeCatalog = typeCatalog;
    this.tables = tables;
    this.typesById = indexById(typeCatalog.types);
  }

  hasType(typeId: string): boolean {
    return this.typesById.has(typeId);
  }

  /** Any object can receive an extra field, so only a generated key can be missing. */
  hasField(key: string): boolean {
    return (
      !isGeneratedFieldKey(key) ||
      this.typeCatalog.types.some(({ fields }) =>
        fields.some(field => field.key === key),
      ) ||
      this.tables.some(({ columns }) => columns.some(({ id }) => id === key))
    );
  }

  /** Empty for an object that is not a row. */
  listColumns(owner: FieldOwner): ColumnDefinition[] {
    const tableId = getTableId(owner);
    return this.tables.find(table => table.tableId === tableId)?.columns ?? [];
  }

  listDefinitions(owner: FieldOwner): FieldDefinition[] {
    return [
      ...(this.typesById.get(owner.typeId)?.fields ?? []),
      ...this.listColumns(owner).map(convertToField),
    ];
  }

  /**
   * As in a query, a key such as `status` also finds a field with that label.
   * Throws `UserFacingError` for the generated key of another type or table.
   */
  getField(owner: FieldOwner, key: string): ObjectField {
    if (key === TITLE_KEY) {
      return { key, definition: null, isFormula: false };
    }
    const isSameName = (name: string): boolean =>
      foldText(name) === foldText(key);
    const definitions = this.listDefinitions(owner);
    const definition =
      definitions.find(field => field.key === key) ??
      definitions.find(field => isSameName(field.label));
    if (definition !== undefined) {
      const column = this.listColumns(owner).find(
        ({ id }) => id === definition.key,
      );
      return {
        key: definition.key,
        definition,
        isFormula: column?.kind === 'formula',
      };
    }
    if (isReservedFieldName(key)) {
      throw new UserFacingError(
        `Field is not defined: typeId=${owner.typeId}, key=${key}`,
        'steps.errors.missingField',
        { title: owner.title || i18n.t('objects.untitled') },
      );
    }
    const extraKey = Object.hasOwn(owner.fields, key)
      ? key
      : Object.keys(owner.fields).find(isSameName);
    return { key: extraKey ?? key, definition: null, isFormula: false };
  }
}

export async function loadSchemaCatalog(
  sql: SqlExecutor,
): Promise<SchemaCatalog> {
  return new SchemaCatalog(
    await loadTypeCatalog(new CatalogReader(sql), null),
    await new TableIndexRepository(sql).listInUniverse(null),
  );
}
