import { addDays, getLocalDay } from '../../models/dates';
import { ROW_TYPE_ID } from '../../models/objectTypes/table';
import { createExcerpt } from '../../models/text';
import {
  TITLE_FIELD,
  type Comparison,
  type Condition,
  type ResolvedField,
  type ResolvedQuery,
  type ValueOperator,
  type ValueTest,
} from '../../repositories/query/resolvedQuery';
import type { CatalogReader } from './CatalogReader';
import {
  loadFieldCatalog,
  TYPE_FIELD,
  type FieldCatalog,
} from './FieldCatalog';
import { parseQuery, type ComparisonNode, type ConditionNode } from './parser';
import { findNearestMatch, InvalidQueryError } from './queryErrors';
import { formatName, quoteName, quoteString, type Token } from './tokenizer';
import {
  loadTypeCatalog,
  type CatalogType,
  type TypeCatalog,
} from './TypeCatalog';
import {
  ANY_VALUE_TESTS,
  createComparison,
  createTextTests,
  createValueTests,
  type Literal,
} from './valueTests';

export interface QueryRequest {
  text: string;
  /** Null searches every universe. */
  universeId: string | null;
}

interface ResolverContext {
  text: string;
  typeCatalog: TypeCatalog;
  fieldCatalog: FieldCatalog;
  currentTime: number;
}

// Keeps the year of `today+n` and `today-n` at four digits.
const MAX_DAY_OFFSET = 100_000;

function resolveTypes(
  text: string,
  catalog: TypeCatalog,
  token: Token,
): CatalogType[] {
  const types = catalog.findTypes(token.value);
  if (types.length === 0) {
    const names = catalog
      .listNames()
      .map(token.kind === 'string' ? quoteString : formatName);
    throw new InvalidQueryError(text, token, {
      messageKey: 'query.errors.unknownType',
      hintKey: 'query.hints.knownType',
      messageValues: { text: createExcerpt(token.value) },
      replacement: findNearestMatch(token.text, names),
    });
  }
  return types;
}

function resolveField(
  { text, fieldCatalog }: ResolverContext,
  token: Token,
): ResolvedField {
  const field = fieldCatalog.findField(token);
  if (field === undefined) {
    throw new InvalidQueryError(text, token, {
      messageKey: 'query.errors.unknownField',
      hintKey: 'query.hints.knownField',
      messageValues: { text: createExcerpt(token.value) },
      replacement: findNearestMatch(token.text, fieldCatalog.listNames()),
    });
  }
  return field;
}

function resolveLiteral(
  { text, currentTime }: ResolverContext,
  token: Token,
): Literal {
  if (token.kind !== 'constant' || !token.value.startsWith('today')) {
    return { text: token.value, isNumber: token.kind === 'number' };
  }
  const dayOffset = Number(token.value.slice('today'.length));
  if (Math.abs(dayOffset) > MAX_DAY_OFFSET) {
    throw new InvalidQueryError(text, token, {
      messageKey: 'query.errors.invalidDate',
      hintKey: 'query.hints.dayOffset',
      messageValues: { limit: MAX_DAY_OFFSET },
    });
  }
  const day = addDays(getLocalDay(currentTime), dayOffset);
  return { text: day, isNumber: false };
}

/** Returns the name of the type that `type = '…'` gives by id or name. */
function resolveTypeName(
  { text, typeCatalog, fieldCatalog }: ResolverContext,
  { field, value }: ComparisonNode,
): string {
  const userField = fieldCatalog.findUserField(field.value);
  if (userField && typeCatalog.findTypes(value.value).length === 0) {
    throw new InvalidQueryError(text, field, {
      messageKey: 'query.errors.ambiguousField',
      hintKey: 'query.hints.ownField',
      replacement: quoteName(userField.label),
    });
  }
  return resolveTypes(text, typeCatalog, value)[0].name;
}

function resolveTests(
  context: ResolverContext,
  node: ComparisonNode,
  field: ResolvedField,
  operator: ValueOperator,
): ValueTest[] {
  const literal = resolveLiteral(context, node.value);
  if (field.source === 'user') {
    return createValueTests(operator, literal);
  }
  if (field === TYPE_FIELD && operator === '=') {
    return createTextTests(operator, resolveTypeName(context, node));
  }
  if (!field.kinds.includes('instant')) {
    return createTextTests(operator, literal.text);
  }
  const tests = createValueTests(operator, literal);
  if (!tests.some(test => test.kind === 'instant')) {
    throw new InvalidQueryError(context.text, node.value, {
      messageKey: 'query.errors.invalidDate',
      hintKey: 'query.hints.date',
    });
  }
  return tests;
}

function isBooleanField(field: ResolvedField): boolean {
  return (
    field.source === 'user' &&
    field.definitions.length > 0 &&
    field.definitions.every(definition => definition.kind === 'bool')
  );
}

function resolveComparison(
  context: ResolverContext,
  node: ComparisonNode,
): Comparison {
  const field = resolveField(context, node.field);
  const isInequality = node.operator === '!=';
  const operator = node.operator === '!=' ? '=' : node.operator;
  const { value } = node.value;

  if (value === '') {
    // Every value differs from, contains and is greater than the empty one.
    const tests = operator.startsWith('<') ? [] : ANY_VALUE_TESTS;
    return createComparison(field, tests, node.operator === '=');
  }
  if (value === 'false' && operator === '=' && isBooleanField(field)) {
    // A switch that was never touched has no value, and is shown as off.
    return createComparison(field, createTextTests('=', 'true'), !isInequality);
  }
  return createComparison(
    field,
    resolveTests(context, node, field, operator),
    isInequality,
  );
}

function resolveCondition(
  context: ResolverContext,
  node: ConditionNode,
): Condition {
  if (node.kind === 'comparison') {
    return resolveComparison(context, node);
  }
  const operands = node.operands.map(operand =>
    resolveCondition(context, operand),
  );
  return { kind: node.kind, operands };
}

/** Parses the text and looks up its names. Throws `InvalidQueryError`. */
export async function resolveQuery(
  reader: CatalogReader,
  { text, universeId }: QueryRequest,
  currentTime: number,
): Promise<ResolvedQuery> {
  const { type, condition, order, limit } = parseQuery(text);
  const typeCatalog = await loadTypeCatalog(reader, universeId);
  const types = type && resolveTypes(text, typeCatalog, type);
  const scope = typeCatalog.createScope(types);
  if (scope.types.some(({ id }) => id === ROW_TYPE_ID)) {
    await reader.refreshTableIndexes(getLocalDay(currentTime));
  }
  const fieldCatalog = await loadFieldCatalog(
    reader,
    types ?? typeCatalog.types,
    scope,
    universeId,
  );
  const context = { text, typeCatalog, fieldCatalog, currentTime };
  return {
    typeId: types?.[0].id ?? null,
    scope,
    condition: condition && resolveCondition(context, condition),
    sortField: order ? resolveField(context, order.field) : TITLE_FIELD,
    isDescending: order?.isDescending ?? false,
    limit: limit ?? Infinity,
  };
}
