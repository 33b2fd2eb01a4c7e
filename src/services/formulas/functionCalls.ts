import { convertToLocalDate, getLocalDay } from '../../models/dates';
import { isBlank } from './operators';
import {
  convertToDay,
  convertToNumber,
  convertToText,
  createNumberValue,
  DIVISION_ERROR,
  formatDay,
  isDayValue,
  isErrorValue,
  NUMBER_ERROR,
  parseDay,
  VALUE_ERROR,
  type FormulaValue,
} from './values';

/** `operand` takes any value except an error, and `any` takes errors too. */
type ParameterKind = 'number' | 'text' | 'boolean' | 'date' | 'operand' | 'any';

export interface FunctionDefinition {
  parameters: ParameterKind[];
  /** The values of the last parameters, which makes those optional. */
  defaults?: FormulaValue[];
  /** The parameters repeat for further arguments. */
  isVariadic?: boolean;
  /** Receives the current day as its only argument. */
  readsToday?: boolean;
  /** Receives the arguments in the kinds of `parameters`. A date is a `Date` in the local time zone. */
  computeResult: (...values: never[]) => unknown;
}

const LIBRARY_ERRORS = new Map([
  ['#DIV/0!', DIVISION_ERROR],
  ['#NUM!', NUMBER_ERROR],
]);

export function acceptsArgumentCount(
  { parameters, defaults = [], isVariadic }: FunctionDefinition,
  count: number,
): boolean {
  return isVariadic
    ? count > 0 && count % parameters.length === 0
    : count >= parameters.length - defaults.length &&
        count <= parameters.length;
}

function convertArgument(
  value: FormulaValue,
  kind: ParameterKind,
): FormulaValue | Date {
  if (isErrorValue(value)) {
    return value;
  }
  switch (kind) {
    case 'number':
      return convertToNumber(value);
    case 'text':
      return convertToText(value);
    case 'boolean':
      return Boolean(value);
    case 'date': {
      const day = convertToDay(value);
      return isErrorValue(day) ? day : convertToLocalDate(formatDay(day));
    }
    default:
      return value;
  }
}

function convertResult(result: unknown): FormulaValue {
  if (result instanceof Error) {
    return LIBRARY_ERRORS.get(result.message) ?? VALUE_ERROR;
  }
  if (result instanceof Date) {
    return parseDay(getLocalDay(result));
  }
  if (typeof result === 'number') {
    return createNumberValue(result);
  }
  const isValid =
    result === null ||
    typeof result === 'string' ||
    typeof result === 'boolean' ||
    isDayValue(result) ||
    isErrorValue(result);
  return isValid ? result : VALUE_ERROR;
}

/** The result is empty when a date argument is. */
export function callFunction(
  definition: FunctionDefinition,
  operands: readonly FormulaValue[],
  today: string,
): FormulaValue {
  const { parameters, defaults = [], readsToday, computeResult } = definition;
  const requiredCount = parameters.length - defaults.length;
  const values = [
    ...operands,
    ...defaults.slice(operands.length - requiredCount),
  ];
  const convertedValues: unknown[] = readsToday ? [today] : [];
  for (const [index, value] of values.entries()) {
    const kind = parameters[index % parameters.length];
    if (kind === 'date' && isBlank(value)) {
      return null;
    }
    const convertedValue = convertArgument(value, kind);
    if (kind !== 'any' && isErrorValue(convertedValue)) {
      return convertedValue;
    }
    convertedValues.push(convertedValue);
  }
  try {
    return convertResult(computeResult(...(convertedValues as never[])));
  } catch {
    // The libraries throw for some arguments, such as an unknown week type or number pattern.
    return VALUE_ERROR;
  }
}
