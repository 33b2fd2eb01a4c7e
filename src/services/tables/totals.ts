import { isDateText } from '../../models/dates';
import { isEmptyValue, type FieldKind } from '../../models/fields';
import {
  TOTAL_KINDS,
  type TableColumn,
  type TotalKind,
} from '../../models/objectTypes/table';
import { sumNumbers } from '../formulas/operators';
import {
  createNumberValue,
  isErrorValue,
  type CellValue,
} from '../formulas/values';
import { omitError } from './cellValues';

export function listTotalKinds(valueKind: FieldKind): readonly TotalKind[] {
  if (valueKind === 'number') {
    return TOTAL_KINDS;
  }
  return valueKind === 'date'
    ? ['none', 'min', 'max', 'count']
    : ['none', 'count'];
}

/** A formula can return text or a date, so it is summed only when formatted as money. */
export function getDefaultTotal({
  kind,
  format,
}: Pick<TableColumn, 'kind' | 'format'>): TotalKind {
  const isAmount = kind === 'formula' && format.style === 'currency';
  return kind === 'number' || isAmount ? 'sum' : 'none';
}

function findExtreme(
  kind: 'min' | 'max',
  values: readonly (number | string)[],
): CellValue {
  return values.reduce<number | string | null>(
    (extreme, value) =>
      extreme === null || (kind === 'min' ? value < extreme : value > extreme)
        ? value
        : extreme,
    null,
  );
}

/** Skips empty cells and text. An error in any cell is the result, because a partial total would mislead. */
export function computeTotal(
  kind: TotalKind,
  cells: readonly CellValue[],
): CellValue {
  if (kind === 'none') {
    return null;
  }
  if (kind === 'count') {
    return cells.filter(
      cell => cell !== false && !isEmptyValue(omitError(cell)),
    ).length;
  }
  const error = cells.find(isErrorValue);
  if (error !== undefined) {
    return error;
  }
  const numbers = cells.filter(cell => typeof cell === 'number');
  if (kind === 'min' || kind === 'max') {
    const dates = cells
      .filter(cell => typeof cell === 'string')
      .filter(isDateText);
    return findExtreme(kind, numbers.length > 0 ? numbers : dates);
  }
  const divisor = kind === 'average' ? numbers.length : 1;
  return numbers.length === 0
    ? null
    : createNumberValue(sumNumbers(numbers) / divisor);
}
