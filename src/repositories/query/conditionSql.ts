import {
  compileColumnTests,
  compileConstraints,
  compileOwnElements,
  joinWithAnd,
  joinWithOr,
  type SqlContext,
} from './fieldSql';
import { compileRelatedTitles, RELATED_TITLE } from './relationSql';
import {
  listComparisons,
  type Comparison,
  type Condition,
  type UserField,
  type ValueTest,
} from './resolvedQuery';

// The unary plus keeps SQLite on the primary key. It would otherwise scan a
// range of `field_values_by_value` for each object.
const ELEMENT_KIND = '+element.value_kind';

const LINK_JOIN = `LEFT JOIN objects AS related
  ON ${ELEMENT_KIND} = 'link' AND related.id = element.value AND related.deleted_at IS NULL`;

function compileElementTest(context: SqlContext, test: ValueTest): string {
  const [kindTerm, valueSql] =
    test.kind === 'link'
      ? ['related.id IS NOT NULL', RELATED_TITLE]
      : [`${ELEMENT_KIND} = '${test.kind}'`, 'element.value'];
  return `${kindTerm} AND ${compileConstraints(context, test, valueSql)}`;
}

function compileUserFieldTests(
  context: SqlContext,
  field: UserField,
  tests: readonly ValueTest[],
): string {
  const join = tests.some(test => test.kind === 'link') ? LINK_JOIN : '';
  const terms = tests.map(test => compileElementTest(context, test));
  // Without the LIMIT, recent SQLite versions rewrite EXISTS as a join, and then sort the whole scope.
  return `EXISTS (SELECT 1 FROM field_values AS element ${join}
    WHERE ${joinWithOr(terms)} AND ${compileOwnElements(context, field)}
    LIMIT 1)`;
}

function compileAlternatives(
  context: SqlContext,
  { field, tests }: Comparison,
): string[] {
  if (tests.length === 0) {
    return [];
  }
  switch (field.source) {
    case 'column':
      return [compileColumnTests(context, field, tests)];
    case 'user':
      return [compileUserFieldTests(context, field, tests)];
    case 'relation':
      return tests.flatMap(test => {
        const titleTerm = compileConstraints(context, test, RELATED_TITLE);
        return compileRelatedTitles(field).map(
          select => `EXISTS (${select} AND ${titleTerm})`,
        );
      });
  }
}

function isEquality(condition: Condition): boolean {
  return (
    condition.kind === 'comparison' &&
    !condition.isNegated &&
    condition.tests.every(({ constraints }) =>
      constraints.some(({ operator }) => operator === '='),
    )
  );
}

/**
 * SQLite's parser stack has 100 entries. A nested group takes one entry when it
 * is the first operand, and up to five when it is the last. Equalities follow the
 * groups, because they usually reject more objects than ranges do.
 */
function sortOperands(operands: readonly Condition[]): Condition[] {
  return operands
    .map(operand => ({ operand, size: listComparisons(operand).length }))
    .sort(
      (left, right) =>
        right.size - left.size ||
        Number(isEquality(right.operand)) - Number(isEquality(left.operand)),
    )
    .map(({ operand }) => operand);
}

/** Returns an expression that is true for a matching object, and is safe as an operand of AND. */
export function compileCondition(
  context: SqlContext,
  condition: Condition,
): string {
  if (condition.kind === 'comparison') {
    const expression = joinWithOr(compileAlternatives(context, condition));
    return condition.isNegated ? `NOT ${expression}` : expression;
  }
  const terms = sortOperands(condition.operands).map(operand =>
    compileCondition(context, operand),
  );
  return condition.kind === 'OR' ? joinWithOr(terms) : joinWithAnd(terms);
}
