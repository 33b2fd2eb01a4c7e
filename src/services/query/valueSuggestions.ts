import type { SqlExecutor } from '../../database/SqlExecutor';
import {
  isLinkValue,
  listScalarValues,
  type ScalarValue,
} from '../../models/fields';
import { getIndexedValueKind, isDecimalText } from '../../models/indexedValues';
import type { ObjectHeader } from '../../models/records';
import { ObjectRepository } from '../../repositories/ObjectRepository';
import {
  TITLE_FIELD,
  type QueryScope,
  type ResolvedField,
  type ResolvedQuery,
} from '../../repositories/query/resolvedQuery';
import { addIndexedCells } from '../tables/cellIndex';
import { readPage } from './execution';
import { TYPE_FIELD, UPDATED_AT_FIELD } from './FieldCatalog';
import { readResultField } from './resultFields';
import { quoteString } from './tokenizer';
import type { TypeCatalog } from './TypeCatalog';
import {
  ANY_VALUE_TESTS,
  createComparison,
  createValueTests,
} from './valueTests';

const SAMPLE_SIZE = 50;
const MAX_VALUE_LENGTH = 80;
const DATE_CONSTANTS = ['today', 'today+7', 'today-7'];
const BOOLEAN_CONSTANTS = ['true', 'false'];

/** Returns the most recently updated objects whose `field` contains `prefix`. */
async function listSampleHeaders(
  sql: SqlExecutor,
  scope: QueryScope,
  field: ResolvedField,
  prefix: string,
): Promise<ObjectHeader[]> {
  const allTests =
    prefix === ''
      ? ANY_VALUE_TESTS
      : createValueTests('CONTAINS', { text: prefix, isNumber: false });
  const query: ResolvedQuery = {
    typeId: null,
    scope,
    condition: createComparison(field, allTests, false),
    sortField: UPDATED_AT_FIELD,
    isDescending: true,
    limit: SAMPLE_SIZE,
  };
  const page = await readPage(sql, query, null, SAMPLE_SIZE);
  return page.headers;
}

function formatTitles(headers: readonly ObjectHeader[]): string[] {
  return headers
    .filter(header => header.deletedAt === null)
    .map(header => quoteString(header.title));
}

function formatValue(value: ScalarValue): string {
  const text = String(value);
  const isBare =
    typeof value === 'boolean' ||
    (typeof value === 'number' && isDecimalText(text));
  return isBare ? text : quoteString(text);
}

async function listStoredValues(
  sql: SqlExecutor,
  scope: QueryScope,
  field: ResolvedField,
  prefix: string,
): Promise<string[]> {
  const headers = await listSampleHeaders(sql, scope, field, prefix);
  if (field === TITLE_FIELD) {
    return formatTitles(headers);
  }
  const sources = await addIndexedCells(sql, headers);
  const values = sources.flatMap(header =>
    listScalarValues(readResultField(header, field)?.value ?? null),
  );
  const linkedHeaders = await new ObjectRepository(sql).findHeadersByIds(
    values
      .filter(isLinkValue)
      .slice(0, SAMPLE_SIZE)
      .map(link => link.objectId),
  );
  const plainValues = values
    .filter(value => ['text', 'number'].includes(getIndexedValueKind(value)))
    .map(formatValue)
    .filter(text => text.length <= MAX_VALUE_LENGTH);
  return [...plainValues, ...formatTitles(linkedHeaders)];
}

/** Returns values to compare `field` with, as a query spells them. The list can repeat a value. */
export async function listValueSuggestions(
  sql: SqlExecutor,
  typeCatalog: TypeCatalog,
  scope: QueryScope,
  field: ResolvedField,
  prefix: string,
): Promise<string[]> {
  if (field === TYPE_FIELD) {
    return typeCatalog.listNames().map(quoteString);
  }
  if (field.source === 'column' && field !== TITLE_FIELD) {
    return DATE_CONSTANTS;
  }
  const definitions = field.source === 'user' ? field.definitions : [];
  const kinds = [...field.kinds, ...definitions.map(({ kind }) => kind)];
  const hasDates = kinds.some(kind =>
    ['date', 'day', 'instant'].includes(kind),
  );
  const storedValues =
    field.source === 'relation' && field.label !== 'table'
      ? await listStoredValues(
          sql,
          typeCatalog.createScope(null),
          TITLE_FIELD,
          prefix,
        )
      : await listStoredValues(sql, scope, field, prefix);
  return [
    ...definitions.flatMap(({ options }) => options).map(quoteString),
    ...(kinds.includes('bool') ? BOOLEAN_CONSTANTS : []),
    ...(hasDates ? DATE_CONSTANTS : []),
    ...storedValues,
    quoteString(''),
  ];
}
