import { NUMBER_KEY_LENGTH } from '../../models/indexedValues';
import { foldText } from '../../models/text';
import type {
  ColumnField,
  QueryScope,
  ResolvedField,
  UserField,
  ValueTest,
} from './resolvedQuery';
import type { SqlParameters } from './SqlParameters';

/** What the fragments of one statement share. The current object's alias is `objects`. */
export interface SqlContext {
  parameters: SqlParameters;
  scope: QueryScope;
  /** The outer loop's row id column. A filter on it runs before `objects` is read. */
  rowIdColumn: string;
}

// SQLite folds `x AND 0` while parsing, which drops the terms that INDEXED BY needs.
export const FALSE_SQL = '1 = 0';
const TRUE_SQL = '1 = 1';

const INDEX_BY_COLUMN: Record<ColumnField['label'], string> = {
  title: 'objects_by_title',
  type: 'objects_by_title',
  createdAt: 'objects_by_creation',
  updatedAt: 'objects_by_update',
};

export function joinWithAnd(terms: readonly string[]): string {
  return terms.length === 0 ? TRUE_SQL : terms.join(' AND ');
}

export function joinWithOr(terms: readonly string[]): string {
  return `(${terms.length === 0 ? FALSE_SQL : terms.join(' OR ')})`;
}

export function compileScope({ parameters, scope }: SqlContext): string {
  const typeIds = scope.types.map(type => type.id);
  return joinWithAnd([
    `objects.universe_id IN (${parameters.bindList(scope.universeIds)})`,
    'objects.deleted_at IS NULL',
    `objects.type_id IN (${parameters.bindList(typeIds)})`,
  ]);
}

export function compileConstraints(
  { parameters }: SqlContext,
  test: ValueTest,
  valueSql: string,
): string {
  const subject = test.usesDigits
    ? `substr(${valueSql}, ${NUMBER_KEY_LENGTH + 1})`
    : valueSql;
  return joinWithAnd(
    test.constraints.map(({ operator, operand }) =>
      operator === 'CONTAINS'
        ? `instr(${subject}, ${parameters.bindValue(operand)}) > 0`
        : `${subject} ${operator} ${parameters.bindValue(operand)}`,
    ),
  );
}

function compileTypeName({ parameters, scope }: SqlContext): string {
  const branches = scope.types.map(type => {
    const name = parameters.bindValue(foldText(type.name));
    return `WHEN ${parameters.bindValue(type.id)} THEN ${name}`;
  });
  return `CASE objects.type_id ${branches.join(' ')} END`;
}

export function compileColumn(context: SqlContext, field: ColumnField): string {
  switch (field.label) {
    case 'title':
      return 'objects.title_sort_key';
    case 'type':
      return compileTypeName(context);
    case 'createdAt':
      return 'objects.created_at';
    case 'updatedAt':
      return 'objects.updated_at';
  }
}

/** The time columns of `objects` hold milliseconds. */
function convertToColumnTest(test: ValueTest): ValueTest {
  if (test.kind !== 'instant') {
    return test;
  }
  const constraints = test.constraints.map(({ operator, operand }) => ({
    operator,
    operand: String(Date.parse(operand)),
  }));
  return { ...test, constraints };
}

export function compileColumnTests(
  context: SqlContext,
  field: ColumnField,
  tests: readonly ValueTest[],
): string {
  const column = compileColumn(context, field);
  const terms = tests.map(test =>
    compileConstraints(context, convertToColumnTest(test), column),
  );
  return `${joinWithOr(terms)} AND ${column} != ''`;
}

/** Selects the current object's rows of `field` from `field_values AS element`. */
export function compileOwnElements(
  { parameters, rowIdColumn }: SqlContext,
  field: UserField,
): string {
  const terms = [
    `element.object_row_id = ${rowIdColumn}`,
    `element.field_key IN (${parameters.bindList(field.keys)})`,
  ];
  if (field.exclusions.length > 0) {
    const pairs = parameters.bindList(
      field.exclusions.map(({ typeId, fieldKey }) => `${typeId}/${fieldKey}`),
    );
    terms.push(`objects.type_id || '/' || element.field_key NOT IN (${pairs})`);
  }
  return joinWithAnd(terms);
}

/**
 * Names the index that reads the scope in the order of the first column among `fields`.
 * Without one it reads in order of creation, where successive objects share database pages.
 */
export function getScopeIndex(fields: readonly ResolvedField[]): string {
  const column = fields.find(field => field.source === 'column');
  return INDEX_BY_COLUMN[column?.label ?? 'createdAt'];
}
