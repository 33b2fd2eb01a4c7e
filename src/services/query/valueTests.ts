import moment from 'moment';
import { getLocalDay, isCalendarDay } from '../../models/dates';
import {
  createNumberKey,
  encodeNumber,
  INDEXED_VALUE_KINDS,
  isDecimalText,
  type IndexedValueKind,
} from '../../models/indexedValues';
import { foldText } from '../../models/text';
import type {
  Comparison,
  ResolvedField,
  ValueOperator,
  ValueTest,
} from '../../repositories/query/resolvedQuery';

export interface Literal {
  /** `today` is already replaced by its day. */
  text: string;
  /** True for a number without quotes. */
  isNumber: boolean;
}

type RangeOperator = Exclude<ValueOperator, 'CONTAINS'>;

/** The first and last indexed values that count as equal to a literal. */
type ValueRange = [first: string, last: string];

const DATE_TIME_PATTERN = /^\d{4}-\d{2}-\d{2}[T ]\d{2}:\d{2}/;
const PERIOD_PATTERN = /^\d{4}(-\d{2}){0,2}$/;
const PERIOD_UNITS = ['year', 'month', 'day'] as const;

// Outside these times an ISO string gains a sign, and no longer sorts as text.
const MIN_TIME = Date.parse('0000-01-01T00:00:00.000Z');
const MAX_TIME = Date.parse('9999-12-31T23:59:59.999Z');

// Sorts after the digits that follow a number's key.
const DIGITS_UPPER_BOUND = '~';

export const ANY_VALUE_TESTS: ValueTest[] = INDEXED_VALUE_KINDS.map(kind => ({
  kind,
  constraints: [],
}));

function createTest(
  kind: IndexedValueKind,
  operator: ValueOperator,
  operand: string,
): ValueTest {
  return { kind, constraints: [{ operator, operand }] };
}

function createRangeTest(
  kind: IndexedValueKind,
  operator: RangeOperator,
  [first, last]: ValueRange,
): ValueTest {
  if (operator === '=') {
    return {
      kind,
      constraints: [
        { operator: '>=', operand: first },
        { operator: '<=', operand: last },
      ],
    };
  }
  const operand = operator === '<' || operator === '>=' ? first : last;
  return createTest(kind, operator, operand);
}

function formatInstant(time: moment.Moment): string {
  const clampedTime = Math.min(Math.max(time.valueOf(), MIN_TIME), MAX_TIME);
  return new Date(clampedTime).toISOString();
}

/** Compares instants with a local year, month or day, such as `2027-03`. */
function createPeriodTests(operator: RangeOperator, text: string): ValueTest[] {
  if (!PERIOD_PATTERN.test(text)) {
    return [];
  }
  const start = moment(text, moment.ISO_8601, true);
  if (!start.isValid()) {
    return [];
  }
  const end = start.clone().endOf(PERIOD_UNITS[text.split('-').length - 1]);
  return [
    createRangeTest('instant', operator, [
      formatInstant(start),
      formatInstant(end),
    ]),
  ];
}

function createTimeTests(operator: RangeOperator, text: string): ValueTest[] {
  if (!DATE_TIME_PATTERN.test(text)) {
    return [];
  }
  const time = moment(text, moment.ISO_8601, true);
  return time.isValid()
    ? [
        createTest('day', operator, getLocalDay(time.valueOf())),
        createTest('instant', operator, formatInstant(time)),
      ]
    : [];
}

function createDateTests(operator: RangeOperator, text: string): ValueTest[] {
  return isCalendarDay(text)
    ? [createTest('day', operator, text), ...createPeriodTests(operator, text)]
    : createTimeTests(operator, text);
}

function createNumberTests(
  operator: RangeOperator,
  { text, isNumber }: Literal,
): ValueTest[] {
  if (!isNumber && !isDecimalText(text)) {
    return [];
  }
  if (operator === '=') {
    // 3.50 equals 3.5, but the quoted code '00420' does not equal 420.
    const spellings = new Set([text, isNumber ? String(Number(text)) : text]);
    return Array.from(spellings, digits =>
      createTest('number', '=', encodeNumber(digits)),
    );
  }
  const key = createNumberKey(Number(text));
  return [createRangeTest('number', operator, [key, key + DIGITS_UPPER_BOUND])];
}

function createDigitsTest(operator: ValueOperator, text: string): ValueTest {
  return {
    ...createTest('number', operator, foldText(text)),
    usesDigits: true,
  };
}

/** Compares text values and the titles of linked objects. */
export function createTextTests(
  operator: ValueOperator,
  text: string,
): ValueTest[] {
  const operand = foldText(text);
  return [
    createTest('text', operator, operand),
    createTest('link', operator, operand),
  ];
}

/** Returns a test for each kind of value that `literal` can be read as. */
export function createValueTests(
  operator: ValueOperator,
  literal: Literal,
): ValueTest[] {
  const { text } = literal;
  const textTests = createTextTests(operator, text);
  if (operator === 'CONTAINS') {
    return [
      ...textTests,
      createDigitsTest(operator, text),
      createTest('day', operator, text),
      ...createPeriodTests('=', text),
      ...createTimeTests('=', text),
    ];
  }
  const typedTests = [
    ...createNumberTests(operator, literal),
    ...createDateTests(operator, text),
  ];
  if (operator === '=') {
    return [...typedTests, ...textTests];
  }
  // `price > 10` must leave out a price of "tbc". A link compares as `title` does.
  return typedTests.length > 0
    ? [...typedTests, ...textTests.filter(test => test.kind === 'link')]
    : [...textTests, createDigitsTest(operator, text)];
}

/** Drops the tests for kinds of value that `field` does not have. */
export function createComparison(
  field: ResolvedField,
  allTests: readonly ValueTest[],
  isNegated: boolean,
): Comparison {
  const tests = allTests.filter(test => field.kinds.includes(test.kind));
  return { kind: 'comparison', field, tests, isNegated };
}
