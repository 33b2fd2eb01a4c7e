import {
  compileColumnTests,
  compileConstraints,
  compileScope,
  FALSE_SQL,
  getScopeIndex,
  joinWithAnd,
  type SqlContext,
} from './fieldSql';
import { RELATED_TITLE, RELATIONS } from './relationSql';
import type { Comparison, ResolvedField, ValueTest } from './resolvedQuery';

// `type_counts` supplies the leading columns of the title index.
const LIVE_RELATED_OBJECTS = `type_counts CROSS JOIN objects AS related INDEXED BY objects_by_title
  ON related.universe_id = type_counts.universe_id AND related.deleted_at IS NULL
    AND related.type_id = type_counts.type_id`;

const ELEMENTS = 'field_values AS element INDEXED BY field_values_by_value';

function compileSelects(
  context: SqlContext,
  field: ResolvedField,
  test: ValueTest,
): string[] {
  if (field.source === 'column') {
    const columnTerm = compileColumnTests(context, field, [test]);
    return [
      `SELECT objects.row_id FROM objects INDEXED BY ${getScopeIndex([field])}
       WHERE ${compileScope(context)} AND ${columnTerm}`,
    ];
  }
  const isLink = test.kind === 'link';
  const valueSql = isLink ? RELATED_TITLE : 'element.value';
  const valueTerm = compileConstraints(context, test, valueSql);
  if (field.source === 'relation') {
    return RELATIONS[field.label].map(
      ({ table, joinTerms }) =>
        `SELECT objects.row_id
         FROM ${LIVE_RELATED_OBJECTS} CROSS JOIN ${table} AS edge CROSS JOIN objects
         WHERE ${joinWithAnd(joinTerms)} AND ${valueTerm}`,
    );
  }
  const tables = isLink
    ? `${LIVE_RELATED_OBJECTS} CROSS JOIN ${ELEMENTS} ON element.value = related.id`
    : ELEMENTS;
  return [
    `SELECT element.object_row_id FROM ${tables}
     WHERE element.field_key IN (${context.parameters.bindList(field.keys)})
       AND element.value_kind = '${test.kind}' AND ${valueTerm}`,
  ];
}

/**
 * Returns a SELECT of the row ids that satisfy any of `comparisons`. It can
 * repeat an id and include objects outside the scope.
 */
export function compileCandidates(
  context: SqlContext,
  comparisons: readonly Comparison[],
): string {
  const selects = comparisons.flatMap(({ field, tests }) =>
    tests.flatMap(test => compileSelects(context, field, test)),
  );
  return selects.length === 0
    ? `SELECT 0 WHERE ${FALSE_SQL}`
    : selects.join(' UNION ALL ');
}
