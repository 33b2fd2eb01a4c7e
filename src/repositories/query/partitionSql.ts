import {
  compileColumn,
  compileConstraints,
  compileOwnElements,
  joinWithAnd,
  joinWithOr,
  type SqlContext,
} from './fieldSql';
import { compileRelatedTitles, RELATED_TITLE } from './relationSql';
import {
  hasSingleKey,
  type Condition,
  type Partition,
  type ResolvedField,
  type UserField,
} from './resolvedQuery';

interface PartitionSql {
  /** True for the objects of the partition. */
  membership: string;
  sortValue: string;
  /** The tables that the expressions need after `objects` in the FROM clause. */
  sortJoin: string;
}

const SORT_JOIN = 'CROSS JOIN field_values AS sort';

// A join reads each link's target once. A subquery would run for each use of its title.
const LINKED_SORT_JOIN = `${SORT_JOIN} LEFT JOIN objects AS linked
  ON +sort.value_kind = 'link' AND linked.id = sort.value AND linked.deleted_at IS NULL`;
const LINKED_SORT_VALUE =
  "CASE sort.value_kind WHEN 'link' THEN linked.title_sort_key ELSE sort.value END";

/** The expression is null for a link to a deleted or missing object. */
function compileValueOrTitle(alias: 'sort' | 'element'): string {
  return `CASE ${alias}.value_kind WHEN 'link' THEN
    (SELECT ${RELATED_TITLE} FROM objects AS related
     WHERE related.id = ${alias}.value AND related.deleted_at IS NULL)
    ELSE ${alias}.value END`;
}

function createEmptyPartition(membership: string): PartitionSql {
  return {
    membership,
    sortValue: 'objects.title_sort_key',
    sortJoin: '',
  };
}

/** Selects the row of `field_values AS sort` that an object sorts by: its first live element. */
function compileSortElement(context: SqlContext, field: UserField): string {
  const hasLinkLists = field.hasLists && field.kinds.includes('link');
  const [fieldKey, elementIndex] =
    hasSingleKey(field) && !hasLinkLists
      ? [context.parameters.bindValue(field.keys[0]), '0']
      : ['field_key', 'element_index'].map(
          column => `(SELECT element.${column} FROM field_values AS element
            WHERE ${compileOwnElements(context, field)}
              AND ${compileValueOrTitle('element')} IS NOT NULL
            ORDER BY element.field_key, element.element_index LIMIT 1)`,
        );
  return joinWithAnd([
    'sort.object_row_id = objects.row_id',
    `sort.field_key = ${fieldKey}`,
    `sort.element_index = ${elementIndex}`,
  ]);
}

function compileUserFieldPartition(
  context: SqlContext,
  field: UserField,
  partition: Partition,
): PartitionSql {
  const sortElement = compileSortElement(context, field);
  if (partition === 'empty') {
    const valueOrTitle = compileValueOrTitle('sort');
    return createEmptyPartition(
      `NOT EXISTS (SELECT 1 FROM field_values AS sort WHERE ${sortElement} AND ${valueOrTitle} IS NOT NULL)`,
    );
  }
  if (partition === 'text' && field.kinds.includes('link')) {
    return {
      membership: `+sort.value_kind IN ('text', 'link') AND ${sortElement} AND ${LINKED_SORT_VALUE} IS NOT NULL`,
      sortValue: LINKED_SORT_VALUE,
      sortJoin: LINKED_SORT_JOIN,
    };
  }
  return {
    membership: `sort.value_kind = '${partition}' AND ${sortElement}`,
    sortValue: 'sort.value',
    sortJoin: SORT_JOIN,
  };
}

export function compilePartition(
  context: SqlContext,
  field: ResolvedField,
  partition: Partition,
): PartitionSql {
  if (field.source === 'user') {
    return compileUserFieldPartition(context, field, partition);
  }
  const [sortValue, emptyValue] =
    field.source === 'column'
      ? [compileColumn(context, field), "''"]
      : [compileMinimum(compileRelatedTitles(field)), 'NULL'];
  return partition === 'empty'
    ? createEmptyPartition(`${sortValue} IS ${emptyValue}`)
    : {
        membership: `${sortValue} IS NOT ${emptyValue}`,
        sortValue,
        sortJoin: '',
      };
}

function compileMinimum(selects: readonly string[]): string {
  return `(${selects.join(' UNION ALL ')} ORDER BY 1 LIMIT 1)`;
}

/**
 * Repeats the comparisons on `sortField` as bounds of the sort index, so that
 * `WHERE due >= today ORDER BY due` starts reading at today.
 */
export function compileSortBounds(
  context: SqlContext,
  condition: Condition,
  sortField: ResolvedField,
  partition: Partition,
): string[] {
  if (condition.kind !== 'comparison') {
    const requiredOperands = condition.kind === 'AND' ? condition.operands : [];
    return requiredOperands.flatMap(operand =>
      compileSortBounds(context, operand, sortField, partition),
    );
  }
  const { field, tests, isNegated } = condition;
  // A list can match by another element than the one that it sorts by.
  const isSingleValued = field.source === 'user' && !field.hasLists;
  if (field !== sortField || isNegated || !isSingleValued) {
    return [];
  }
  const terms = tests
    .filter(test => test.kind === partition)
    .map(test => compileConstraints(context, test, 'sort.value'));
  return [joinWithOr(terms)];
}
