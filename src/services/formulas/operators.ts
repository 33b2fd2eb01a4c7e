import { foldText } from '../../models/text';
import {
  convertToDay,
  convertToNumber,
  convertToText,
  createDayValue,
  createNumberValue,
  DIVISION_ERROR,
  isDayValue,
  isErrorValue,
  VALUE_ERROR,
  type FormulaValue,
  type Operand,
} from './values';

/** From the lowest precedence to the highest. */
export const OPERATOR_LEVELS = [
  ['=', '<>', '!=', '<', '>', '<=', '>='],
  ['&'],
  ['+', '-'],
  ['*', '/'],
  ['^'],
] as const;

export type Operator = (typeof OPERATOR_LEVELS)[number][number];

const ARITHMETIC = {
  '+': (left, right) => sumNumbers([left, right]),
  '-': (left, right) => sumNumbers([left, -right]),
  '*': (left, right) => left * right,
  '/': (left, right) => left / right,
  '^': (left, right) => left ** right,
} satisfies Record<string, (left: number, right: number) => number>;

/** The signs of `left - right` for which each operator is true. */
const ORDERING_SIGNS = { '<': [-1], '<=': [-1, 0], '>': [1], '>=': [0, 1] };

const EXACT_DIGIT_COUNT = 14;
const MAX_FIXED_DECIMAL_COUNT = 100;

/** Returns null for values that have no common kind. An empty value counts as 0 or as empty text. */
function compareOperands(left: Operand, right: Operand): number | null {
  if (isDayValue(left) || isDayValue(right)) {
    const [leftDay, rightDay] = [left, right].map(convertToDay);
    return isErrorValue(leftDay) || isErrorValue(rightDay)
      ? null
      : Math.sign(leftDay.dayNumber - rightDay.dayNumber);
  }
  const [leftText, rightText] = [left ?? '', right ?? ''];
  if (typeof leftText === 'string' && typeof rightText === 'string') {
    const [leftKey, rightKey] = [leftText, rightText].map(foldText);
    return Number(leftKey > rightKey) - Number(leftKey < rightKey);
  }
  const [leftNumber, rightNumber] = [left, right].map(convertToNumber);
  // `Hours = ""` asks whether the cell is empty, so it must be false for 0.
  return isErrorValue(leftNumber) ||
    isErrorValue(rightNumber) ||
    left === '' ||
    right === ''
    ? null
    : Math.sign(leftNumber - rightNumber);
}

function areOperandsEqual(left: Operand, right: Operand): boolean {
  return compareOperands(left, right) === 0;
}

export function isBlank(value: FormulaValue): boolean {
  return value === null || value === '';
}

function applyOrdering(
  operator: keyof typeof ORDERING_SIGNS,
  left: Operand,
  right: Operand,
): FormulaValue {
  const sign = compareOperands(left, right);
  if (sign !== null) {
    return ORDERING_SIGNS[operator].includes(sign);
  }
  // A missing date is neither before nor after another.
  return isBlank(left) || isBlank(right) ? false : VALUE_ERROR;
}

function applyDayArithmetic(
  operator: keyof typeof ARITHMETIC,
  left: Operand,
  right: Operand,
): FormulaValue {
  if (isBlank(left) || isBlank(right)) {
    return null;
  }
  if (operator === '-' && isDayValue(left) && isDayValue(right)) {
    return left.dayNumber - right.dayNumber;
  }
  const [day, offset] =
    operator === '+' && isDayValue(right) ? [right, left] : [left, right];
  const dayCount = convertToNumber(offset);
  return isDayValue(day) &&
    !isErrorValue(dayCount) &&
    (operator === '+' || operator === '-')
    ? createDayValue(ARITHMETIC[operator](day.dayNumber, dayCount))
    : VALUE_ERROR;
}

/** Cancellation exposes the rounding error of the terms: 100.1 - 100 is 0.0999999999999943. */
function roundSum(sum: number, largestTerm: number): number {
  const decimalCount = EXACT_DIGIT_COUNT - Math.floor(Math.log10(largestTerm));
  return decimalCount >= 0 &&
    decimalCount <= MAX_FIXED_DECIMAL_COUNT &&
    !Number.isInteger(sum)
    ? Number(sum.toFixed(decimalCount))
    : sum;
}

export function sumNumbers(numbers: readonly number[]): number {
  return numbers.reduce(
    (sum, term) =>
      roundSum(sum + term, Math.max(Math.abs(sum), Math.abs(term))),
    0,
  );
}

function applyArithmetic(
  operator: keyof typeof ARITHMETIC,
  left: Operand,
  right: Operand,
): FormulaValue {
  if (isDayValue(left) || isDayValue(right)) {
    return applyDayArithmetic(operator, left, right);
  }
  const leftNumber = convertToNumber(left);
  const rightNumber = convertToNumber(right);
  if (isErrorValue(leftNumber) || isErrorValue(rightNumber)) {
    return VALUE_ERROR;
  }
  return operator === '/' && rightNumber === 0
    ? DIVISION_ERROR
    : createNumberValue(ARITHMETIC[operator](leftNumber, rightNumber));
}

export function applyOperator(
  operator: Operator,
  left: FormulaValue,
  right: FormulaValue,
): FormulaValue {
  if (isErrorValue(left)) {
    return left;
  }
  if (isErrorValue(right)) {
    return right;
  }
  switch (operator) {
    case '&':
      return convertToText(left) + convertToText(right);
    case '=':
      return areOperandsEqual(left, right);
    case '<>':
    case '!=':
      return !areOperandsEqual(left, right);
    case '<':
    case '<=':
    case '>':
    case '>=':
      return applyOrdering(operator, left, right);
    default:
      return applyArithmetic(operator, left, right);
  }
}
