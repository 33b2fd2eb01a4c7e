import {
  getLocalDay,
  isCalendarDay,
  isInstant,
  MILLISECONDS_PER_DAY,
} from '../../models/dates';
import { listScalarValues, type FieldValue } from '../../models/fields';
import { isDecimalText } from '../../models/indexedValues';

export type ErrorCode =
  | 'syntax'
  | 'name'
  | 'cycle'
  | 'value'
  | 'number'
  | 'division'
  | 'limit';

/** Errors are values, so that IF and IFERROR can discard them. */
export interface ErrorValue {
  error: ErrorCode;
}

/** A calendar day, counted from 1 January 1970. It has no time zone. */
export interface DayValue {
  dayNumber: number;
}

/** Null is an empty cell. */
export type Operand = number | string | boolean | DayValue | null;
export type FormulaValue = Operand | ErrorValue;
export type CellValue = FieldValue | ErrorValue;

export const VALUE_ERROR: ErrorValue = { error: 'value' };
export const NUMBER_ERROR: ErrorValue = { error: 'number' };
export const DIVISION_ERROR: ErrorValue = { error: 'division' };
export const LIMIT_ERROR: ErrorValue = { error: 'limit' };

/** The characters that one cell's formula may read and produce in total. It bounds time and memory. */
export const MAX_PROCESSED_TEXT_LENGTH = 50_000;

const SIGNIFICANT_DIGIT_COUNT = 15;
const MIN_DAY_NUMBER = Date.parse('0100-01-01') / MILLISECONDS_PER_DAY;
const MAX_DAY_NUMBER = Date.parse('9999-12-31') / MILLISECONDS_PER_DAY;

export function isErrorValue(value: unknown): value is ErrorValue {
  return typeof value === 'object' && value !== null && 'error' in value;
}

export function isDayValue(value: unknown): value is DayValue {
  return typeof value === 'object' && value !== null && 'dayNumber' in value;
}

/** Removes floating-point error, so that 0.1 + 0.2 equals 0.3. */
export function removeRoundingError(number: number): number {
  // Adding 0 turns -0 into 0.
  return Number.isInteger(number)
    ? number + 0
    : Number(number.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

/** Moves the decimal point without the rounding error of a multiplication. */
export function shiftDecimalPoint(value: number, digitCount: number): number {
  const [mantissa, exponent] = value.toExponential().split('e');
  return Number(`${mantissa}e${Number(exponent) + digitCount}`);
}

export function createNumberValue(number: number): number | ErrorValue {
  return Number.isFinite(number) ? removeRoundingError(number) : NUMBER_ERROR;
}

export function createDayValue(dayNumber: number): DayValue | ErrorValue {
  return dayNumber >= MIN_DAY_NUMBER && dayNumber <= MAX_DAY_NUMBER
    ? { dayNumber: Math.floor(dayNumber) }
    : NUMBER_ERROR;
}

export function parseDay(calendarDay: string): DayValue | ErrorValue {
  return createDayValue(Date.parse(calendarDay) / MILLISECONDS_PER_DAY);
}

export function formatDay({ dayNumber }: DayValue): string {
  return new Date(dayNumber * MILLISECONDS_PER_DAY).toISOString().split('T')[0];
}

export function convertToNumber(value: Operand): number | ErrorValue {
  const isInvalidText =
    typeof value === 'string' && value !== '' && !isDecimalText(value.trim());
  return isInvalidText || isDayValue(value) ? VALUE_ERROR : Number(value);
}

export function convertToText(value: Operand): string {
  if (typeof value === 'boolean') {
    return value ? 'TRUE' : 'FALSE';
  }
  return isDayValue(value) ? formatDay(value) : String(value ?? '');
}

export function convertToDay(value: Operand): DayValue | ErrorValue {
  if (typeof value === 'string' && isCalendarDay(value)) {
    return parseDay(value);
  }
  return isDayValue(value) ? value : VALUE_ERROR;
}

/** An instant becomes its local day. A link, an image and a list of several values are errors. */
export function convertToFormulaValue(cell: CellValue): FormulaValue {
  if (isErrorValue(cell)) {
    return cell;
  }
  const [value, ...otherValues] = listScalarValues(cell);
  if (typeof value === 'object' || otherValues.length > 0) {
    return VALUE_ERROR;
  }
  if (typeof value !== 'string') {
    return value ?? null;
  }
  const text = isInstant(value) ? getLocalDay(value) : value;
  return isCalendarDay(text) ? parseDay(text) : text;
}

export function convertToCellValue(value: FormulaValue): CellValue {
  if (isDayValue(value)) {
    return formatDay(value);
  }
  return value === '' ? null : value;
}
