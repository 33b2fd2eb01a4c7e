import type { SqlExecutor } from '../../database/SqlExecutor';
import { i18n } from '../../i18n';
import type { Workflow } from '../../models/automations/automation';
import type { ParameterKey } from '../../models/automations/ParameterDescriptor';
import {
  isGeneratedFieldKey,
  listVisibleFields,
  type FieldDefinition,
  type FieldKind,
} from '../../models/fields';
import { convertToField, ROW_TYPE_ID } from '../../models/objectTypes/table';
import {
  FieldCountRepository,
  type FieldShape,
} from '../../repositories/FieldCountRepository';
import { ObjectRepository } from '../../repositories/ObjectRepository';
import { CatalogReader } from '../query/CatalogReader';
import { loadTypeCatalog, type CatalogType } from '../query/TypeCatalog';
import {
  loadSchemaCatalog,
  TITLE_KEY,
  type SchemaCatalog,
} from './SchemaCatalog';
import { findStepDefinition } from './steps';
import { traceObjects, type ObjectOrigin } from './stepSources';

export interface FieldOptionsRequest extends ObjectOrigin {
  universeId: string;
  /** Omits formula columns. */
  isWritten?: boolean;
}

export interface FieldOption extends FieldDefinition {
  /** The type or table that has the field, when the objects are known only during a run. */
  typeId?: string;
  tableTitle?: string;
}

const KIND_BY_SHAPE: Partial<Record<FieldShape, FieldKind>> = {
  number: 'number',
  day: 'date',
  instant: 'date',
  link: 'link',
  image: 'image',
};

/** `key` names a `field` parameter of the step. */
export function createFieldOptionsRequest(
  workflow: Workflow,
  stepIndex: number,
  key: ParameterKey,
): FieldOptionsRequest {
  const { universeId, steps } = workflow;
  const descriptor = findStepDefinition(steps[stepIndex].kind)?.parameters.find(
    candidate => candidate.key === key,
  );
  return descriptor?.kind === 'field'
    ? {
        ...traceObjects(workflow, stepIndex, descriptor.ownerKey),
        universeId,
        isWritten: descriptor.isWritten,
      }
    : { universeId };
}

async function listCandidateTypes(
  sql: SqlExecutor,
  { typeCatalog }: SchemaCatalog,
  { universeId, typeIds, typeName }: FieldOptionsRequest,
): Promise<CatalogType[]> {
  if (typeIds) {
    return typeCatalog.types.filter(({ id }) => typeIds.includes(id));
  }
  const localCatalog = await loadTypeCatalog(
    new CatalogReader(sql),
    universeId,
  );
  const namedTypes = [localCatalog, typeCatalog]
    .map(catalog => (typeName ? catalog.findTypes(typeName) : []))
    .find(types => types.length > 0);
  return namedTypes ?? localCatalog.types;
}

async function listColumnOptions(
  sql: SqlExecutor,
  schemas: SchemaCatalog,
  universeId: string,
): Promise<FieldOption[]> {
  const tables = schemas.tables.filter(
    table => table.universeId === universeId,
  );
  const headersById = await new ObjectRepository(sql).readLiveHeadersById(
    tables.map(table => table.tableId),
  );
  return tables.flatMap(({ tableId, columns }) =>
    columns.map(column => ({
      ...convertToField(column),
      tableTitle: headersById.get(tableId)?.title,
    })),
  );
}

async function listTypeOptions(
  sql: SqlExecutor,
  schemas: SchemaCatalog,
  request: FieldOptionsRequest,
): Promise<FieldOption[]> {
  const types = await listCandidateTypes(sql, schemas, request);
  const typeIds = types.map(type => type.id);
  const counts = await new FieldCountRepository(sql).listCounts(typeIds);
  const extraFields = counts
    .filter(
      count =>
        count.universeId === request.universeId &&
        !isGeneratedFieldKey(count.fieldKey),
    )
    .sort((left, right) => right.valueCount - left.valueCount)
    .map(({ typeId, fieldKey, shape }) => ({
      key: fieldKey,
      label: fieldKey,
      kind: KIND_BY_SHAPE[shape] ?? 'text',
      options: [],
      typeId,
    }));
  return [
    ...types.flatMap(({ id, fields }) =>
      fields.map(field => ({ ...field, typeId: id })),
    ),
    ...extraFields,
    ...(typeIds.includes(ROW_TYPE_ID)
      ? await listColumnOptions(sql, schemas, request.universeId)
      : []),
  ];
}

/** Lists the title and the fields that the requested objects can have, each key once. */
export async function listFieldOptions(
  sql: SqlExecutor,
  request: FieldOptionsRequest,
): Promise<FieldOption[]> {
  const schemas = await loadSchemaCatalog(sql);
  const headersById = await new ObjectRepository(sql).readLiveHeadersById(
    request.objectIds ?? [],
  );
  const options =
    headersById.size > 0
      ? [...headersById.values()].flatMap(header =>
          listVisibleFields(schemas.listDefinitions(header), header.fields),
        )
      : await listTypeOptions(sql, schemas, request);
  const formulaKeys = schemas.tables
    .flatMap(table => table.columns)
    .filter(column => column.kind === 'formula')
    .map(column => column.id);
  const optionsByKey = new Map<string, FieldOption>([
    [
      TITLE_KEY,
      {
        key: TITLE_KEY,
        label: i18n.t('steps.parameters.title'),
        kind: 'text',
        options: [],
      },
    ],
  ]);
  for (const option of options) {
    const isReadOnly = request.isWritten && formulaKeys.includes(option.key);
    if (!isReadOnly && !optionsByKey.has(option.key)) {
      optionsByKey.set(option.key, option);
    }
  }
  return [...optionsByKey.values()];
}
