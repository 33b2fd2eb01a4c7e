import { upsertById } from '../../models/arrays';
import { getLocalDay, isCalendarDay, isInstant } from '../../models/dates';
import {
  isEmptyValue,
  listScalarValues,
  type FieldKind,
  type ScalarValue,
} from '../../models/fields';
import { isJsonEqual } from '../../models/json';
import type {
  RowContent,
  TableBody,
  TableFilter,
} from '../../models/objectTypes/table';
import { foldText } from '../../models/text';
import type { CellValue } from '../formulas/values';
import { compareSortKeys, createSortKey } from './cellOrder';
import type { CellReader } from './CellReader';
import { omitError } from './cellValues';

export type FilterOperator = TableFilter['operator'];

const PRESENCE_OPERATORS: FilterOperator[] = ['isEmpty', 'isNotEmpty'];
const EQUALITY_OPERATORS: FilterOperator[] = [
  'equals',
  'notEquals',
  ...PRESENCE_OPERATORS,
];
const ORDERING_OPERATORS: FilterOperator[] = [
  'greaterThan',
  'lessThan',
  ...EQUALITY_OPERATORS,
];

export const OPERATORS_BY_KIND: Record<FieldKind, FilterOperator[]> = {
  text: ['contains', ...EQUALITY_OPERATORS],
  number: ORDERING_OPERATORS,
  date: ORDERING_OPERATORS,
  bool: ['equals'],
  select: EQUALITY_OPERATORS,
  link: EQUALITY_OPERATORS,
  image: PRESENCE_OPERATORS,
};

export function needsValue(operator: FilterOperator): boolean {
  return !PRESENCE_OPERATORS.includes(operator);
}

/** Returns NaN for values that cannot be compared. An instant compares with a day by its local day. */
function compareValues(element: ScalarValue, operand: ScalarValue): number {
  if (typeof element === 'object' || typeof operand === 'object') {
    return isJsonEqual(element, operand) ? 0 : NaN;
  }
  const isDayComparison =
    isInstant(String(element)) && isCalendarDay(String(operand));
  const elementKey = createSortKey(
    isDayComparison ? getLocalDay(String(element)) : element,
  );
  const operandKey = createSortKey(operand);
  return elementKey.rank === operandKey.rank
    ? compareSortKeys(elementKey, operandKey)
    : NaN;
}

export function matchesFilter(
  cell: CellValue,
  { operator, value }: Pick<TableFilter, 'operator' | 'value'>,
): boolean {
  const [operand = ''] = listScalarValues(value);
  // A box that was never ticked has no value, and is shown as unticked.
  const cellValue = omitError(
    cell === null && operand === false ? false : cell,
  );
  const elements = listScalarValues(cellValue);
  switch (operator) {
    case 'isEmpty':
      return isEmptyValue(cellValue);
    case 'isNotEmpty':
      return !isEmptyValue(cellValue);
    case 'contains':
      return elements.some(
        element =>
          typeof element !== 'object' &&
          foldText(String(element)).includes(foldText(String(operand))),
      );
    case 'equals':
      return elements.some(element => compareValues(element, operand) === 0);
    case 'notEquals':
      return !elements.some(element => compareValues(element, operand) === 0);
    case 'lessThan':
      return elements.some(element => compareValues(element, operand) < 0);
    case 'greaterThan':
      return elements.some(element => compareValues(element, operand) > 0);
  }
}

export function matchesAllFilters(
  row: RowContent,
  filters: readonly TableFilter[],
  reader: CellReader,
): boolean {
  return filters.every(filter =>
    matchesFilter(reader.readCell(row, filter.columnId), filter),
  );
}

/** Replaces the filter that has the same id, or appends it. */
export function setFilter(body: TableBody, filter: TableFilter): TableBody {
  return { ...body, filters: upsertById(body.filters, filter) };
}

export function removeFilter(body: TableBody, filterId: string): TableBody {
  return { ...body, filters: body.filters.filter(({ id }) => id !== filterId) };
}
