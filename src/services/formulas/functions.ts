import * as formulajs from '@formulajs/formulajs';
import { format as formatWithPattern } from 'numfmt';
import { countDaysBetween, getLocalDay } from '../../models/dates';
import type { FunctionDefinition } from './functionCalls';
import { isBlank, sumNumbers } from './operators';
import {
  convertToNumber,
  createDayValue,
  DIVISION_ERROR,
  isDayValue,
  isErrorValue,
  LIMIT_ERROR,
  MAX_PROCESSED_TEXT_LENGTH,
  parseDay,
  removeRoundingError,
  shiftDecimalPoint,
  type FormulaValue,
  type Operand,
} from './values';

/** The spreadsheet serial number of 1 January 1970. */
const EPOCH_SERIAL_NUMBER = 25_569;
const MAX_PATTERN_LENGTH = 100;

function defineFunction(
  computeResult: FunctionDefinition['computeResult'],
  parameters: FunctionDefinition['parameters'],
  defaults?: FormulaValue[],
): FunctionDefinition {
  return { computeResult, parameters, defaults };
}

function defineVariadic(
  computeResult: FunctionDefinition['computeResult'],
  parameters: FunctionDefinition['parameters'],
): FunctionDefinition {
  return { computeResult, parameters, isVariadic: true };
}

/** Omits empty cells and text that is not a number, as a spreadsheet range does. */
function listNumbers(values: readonly Operand[]): number[] {
  return values
    .filter(value => !isBlank(value))
    .map(convertToNumber)
    .filter(number => typeof number === 'number');
}

function defineAggregate(
  aggregateNumbers: (numbers: number[]) => unknown,
): FunctionDefinition {
  return defineVariadic(
    (...values: Operand[]) => aggregateNumbers(listNumbers(values)),
    ['operand'],
  );
}

/** The extreme of dates is a date. */
function defineExtreme(
  selectExtreme: (...numbers: number[]) => number,
): FunctionDefinition {
  return defineVariadic(
    (...values: Operand[]) => {
      const dayNumbers = values.filter(isDayValue).map(day => day.dayNumber);
      if (dayNumbers.length > 0) {
        return createDayValue(selectExtreme(...dayNumbers));
      }
      const numbers = listNumbers(values);
      return numbers.length > 0 ? selectExtreme(...numbers) : null;
    },
    ['operand'],
  );
}

/** The library rounds the raw quotient, and 0.3 / 0.1 is just below 3. */
function roundToMultiple(
  roundQuotient: (quotient: number) => number,
  value: number,
  step: number,
): number {
  return step === 0
    ? 0
    : roundQuotient(removeRoundingError(value / step)) * step;
}

function defineStepRounding(
  roundQuotient: (quotient: number) => number,
): FunctionDefinition {
  return defineFunction(
    (value: number, step: number) =>
      roundToMultiple(roundQuotient, value, step),
    ['number', 'number'],
    [1],
  );
}

/** The library misreads a number that prints with an exponent, so it receives only the mantissa. */
function defineRounding(
  roundNumber: typeof formulajs.ROUND,
): FunctionDefinition {
  return defineFunction(
    (value: number, decimalCount: number) => {
      const [mantissa, exponent] = value.toExponential().split('e').map(Number);
      const rounded = roundNumber(
        mantissa,
        Math.trunc(decimalCount) + exponent,
      );
      return shiftDecimalPoint(Number(rounded), exponent);
    },
    ['number', 'number'],
    [0],
  );
}

/** The library returns the divisor instead of 0 for a negative multiple. */
function computeRemainder(dividend: number, divisor: number): FormulaValue {
  return divisor === 0
    ? DIVISION_ERROR
    : sumNumbers([dividend, -roundToMultiple(Math.floor, dividend, divisor)]);
}

/** This is the only function whose result can be much longer than its arguments. */
function substituteText(
  text: string,
  search: string,
  replacement: string,
): unknown {
  const matchCount = search === '' ? 0 : text.split(search).length - 1;
  return matchCount * replacement.length > MAX_PROCESSED_TEXT_LENGTH
    ? LIMIT_ERROR
    : formulajs.SUBSTITUTE(text, search, replacement);
}

function formatValue(value: Operand, pattern: string): FormulaValue {
  if (pattern.length > MAX_PATTERN_LENGTH) {
    return LIMIT_ERROR;
  }
  return formatWithPattern(
    pattern,
    isDayValue(value) ? value.dayNumber + EPOCH_SERIAL_NUMBER : value,
  );
}

/** `values` alternates between conditions and their results. */
function selectFirstMatch(...values: FormulaValue[]): FormulaValue {
  const matchIndex = values.findIndex(
    (value, index) => index % 2 === 0 && value,
  );
  return matchIndex === -1 ? null : values[matchIndex + 1];
}

/** The library subtracts local times, which is a day off across some changes of UTC offset. */
function countDays(end: Date, start: Date): number {
  return countDaysBetween(getLocalDay(start), getLocalDay(end));
}

/**
 * The functions that a formula may call, in the order that the editor offers them. The
 * work of each is linear in the size of its arguments, which rules out REPT and WORKDAY.
 */
export const FUNCTIONS: Record<string, FunctionDefinition> = {
  IF: defineFunction(
    (condition: boolean, whenTrue: FormulaValue, whenFalse: FormulaValue) =>
      condition ? whenTrue : whenFalse,
    ['boolean', 'any', 'any'],
    [null],
  ),
  SUM: defineAggregate(sumNumbers),
  ROUND: defineRounding(formulajs.ROUND),
  TODAY: { computeResult: parseDay, parameters: [], readsToday: true },
  DAYS: defineFunction(countDays, ['date', 'date']),
  CONCAT: defineVariadic(formulajs.CONCAT, ['text']),
  AVERAGE: defineAggregate(formulajs.AVERAGE),
  MIN: defineExtreme(Math.min),
  MAX: defineExtreme(Math.max),
  AND: defineVariadic(formulajs.AND, ['boolean']),
  OR: defineVariadic(formulajs.OR, ['boolean']),
  NOT: defineFunction(formulajs.NOT, ['boolean']),
  XOR: defineVariadic(formulajs.XOR, ['boolean']),
  IFS: defineVariadic(selectFirstMatch, ['boolean', 'any']),
  IFERROR: defineFunction(
    (value: FormulaValue, fallback: FormulaValue) =>
      isErrorValue(value) ? fallback : value,
    ['any', 'any'],
  ),
  ISBLANK: defineFunction(isBlank, ['any']),
  ISERROR: defineFunction(isErrorValue, ['any']),
  ISNUMBER: defineFunction(formulajs.ISNUMBER, ['any']),

  ABS: defineFunction(formulajs.ABS, ['number']),
  CEILING: defineStepRounding(Math.ceil),
  COUNT: defineAggregate(formulajs.COUNT),
  EXP: defineFunction(formulajs.EXP, ['number']),
  FLOOR: defineStepRounding(Math.floor),
  INT: defineFunction(formulajs.INT, ['number']),
  LN: defineFunction(formulajs.LN, ['number']),
  LOG: defineFunction(formulajs.LOG, ['number', 'number'], [10]),
  MEDIAN: defineAggregate(formulajs.MEDIAN),
  MOD: defineFunction(computeRemainder, ['number', 'number']),
  PI: defineFunction(formulajs.PI, []),
  POWER: defineFunction(formulajs.POWER, ['number', 'number']),
  PRODUCT: defineAggregate(formulajs.PRODUCT),
  ROUNDDOWN: defineRounding(formulajs.ROUNDDOWN),
  ROUNDUP: defineRounding(formulajs.ROUNDUP),
  SIGN: defineFunction(formulajs.SIGN, ['number']),
  SQRT: defineFunction(formulajs.SQRT, ['number']),

  CONCATENATE: defineVariadic(formulajs.CONCATENATE, ['text']),
  EXACT: defineFunction(formulajs.EXACT, ['text', 'text']),
  FIND: defineFunction(formulajs.FIND, ['text', 'text', 'number'], [1]),
  LEFT: defineFunction(formulajs.LEFT, ['text', 'number'], [1]),
  LEN: defineFunction(formulajs.LEN, ['text']),
  LOWER: defineFunction(formulajs.LOWER, ['text']),
  MID: defineFunction(formulajs.MID, ['text', 'number', 'number']),
  REPLACE: defineFunction(formulajs.REPLACE, [
    'text',
    'number',
    'number',
    'text',
  ]),
  RIGHT: defineFunction(formulajs.RIGHT, ['text', 'number'], [1]),
  SEARCH: defineFunction(formulajs.SEARCH, ['text', 'text', 'number'], [1]),
  SUBSTITUTE: defineFunction(substituteText, ['text', 'text', 'text']),
  TEXT: defineFunction(formatValue, ['operand', 'text']),
  TRIM: defineFunction(formulajs.TRIM, ['text']),
  UPPER: defineFunction(formulajs.UPPER, ['text']),
  VALUE: defineFunction(Number, ['number']),

  DATE: defineFunction(formulajs.DATE, ['number', 'number', 'number']),
  DAY: defineFunction(formulajs.DAY, ['date']),
  EDATE: defineFunction(formulajs.EDATE, ['date', 'number']),
  EOMONTH: defineFunction(formulajs.EOMONTH, ['date', 'number'], [0]),
  MONTH: defineFunction(formulajs.MONTH, ['date']),
  WEEKDAY: defineFunction(formulajs.WEEKDAY, ['date', 'number'], [1]),
  YEAR: defineFunction(formulajs.YEAR, ['date']),
};
