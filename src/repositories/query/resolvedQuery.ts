import type { FieldDefinition } from '../../models/fields';
import type { IndexedValueKind } from '../../models/indexedValues';

export type ValueOperator = '=' | '<' | '>' | '<=' | '>=' | 'CONTAINS';

export interface Constraint {
  operator: ValueOperator;
  /** In the form of `IndexedValue.value`. For a link, a folded title. */
  operand: string;
}

/** A value passes when it has this kind and meets every constraint. */
export interface ValueTest {
  kind: IndexedValueKind;
  constraints: Constraint[];
  /** Compares a number's digits as text. */
  usesDigits?: boolean;
}

interface BaseField {
  label: string;
  /** The kinds of value that the field has in the query's scope. */
  kinds: IndexedValueKind[];
}

/** Has one value, in a column of `objects`. */
export interface ColumnField extends BaseField {
  source: 'column';
  label: 'title' | 'type' | 'createdAt' | 'updatedAt';
}

/** Its values are the titles of related objects. */
export interface RelationField extends BaseField {
  source: 'relation';
  label: 'linksTo' | 'linkedFrom' | 'table';
}

/** Has its values in `field_values`. One name can stand for a different key in each type. */
export interface UserField extends BaseField {
  source: 'user';
  definitions: FieldDefinition[];
  keys: string[];
  /** The types in which one of `keys` has another name. */
  exclusions: { typeId: string; fieldKey: string }[];
  hasLists: boolean;
}

export type ResolvedField = ColumnField | RelationField | UserField;

/** True when any value of the field passes any test, or, if negated, when none does. */
export interface Comparison {
  kind: 'comparison';
  field: ResolvedField;
  tests: ValueTest[];
  isNegated: boolean;
}

export type Condition =
  | Comparison
  | { kind: 'AND' | 'OR'; operands: Condition[] };

/** The live objects that a query selects before it filters them. */
export interface QueryScope {
  universeIds: string[];
  types: { id: string; name: string }[];
  objectCount: number;
}

/** A query whose names are looked up and whose values are in their indexed form. */
export interface ResolvedQuery {
  /** The first type with the selected name, or null for `*`. */
  typeId: string | null;
  scope: QueryScope;
  condition: Condition | null;
  sortField: ResolvedField;
  isDescending: boolean;
  /** `Infinity` without a LIMIT clause. */
  limit: number;
}

/** The index that a statement's outer loop reads. Every plan returns the same rows. */
export type QueryPlan =
  | { index: 'scope' | 'sort' }
  /** Every match satisfies at least one of `comparisons`. */
  | { index: 'filter'; comparisons: Comparison[] };

/** The objects whose sort value has one kind. Links sort among text. */
export type Partition = Exclude<IndexedValueKind, 'link'> | 'empty';

export interface SortPosition {
  sortValue: string | number;
  rowId: number;
}

export const TITLE_FIELD: ColumnField = {
  source: 'column',
  label: 'title',
  kinds: ['text'],
};

export function listComparisons(condition: Condition | null): Comparison[] {
  if (condition === null) {
    return [];
  }
  return condition.kind === 'comparison'
    ? [condition]
    : condition.operands.flatMap(listComparisons);
}

export function listFilterFields(query: ResolvedQuery): ResolvedField[] {
  return listComparisons(query.condition).map(({ field }) => field);
}

export function hasSingleKey(field: UserField): boolean {
  return field.keys.length === 1 && field.exclusions.length === 0;
}
