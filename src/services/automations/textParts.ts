import type { StepValue } from '../../models/automations/values';
import { UserFacingError } from '../../models/errors';
import { MAX_OBJECT_BYTES } from '../../models/limits';
import { quoteName, quoteString, tokenizeQuery } from '../query/tokenizer';
import { getScalarValue, type ValueConverter } from './ValueConverter';

/** Text that the user typed, or the value of a reference. */
export type ResolvedPart = string | StepValue;

// Steps that each repeat the previous text would otherwise double it until memory runs out.
const MAX_TEXT_LENGTH = MAX_OBJECT_BYTES;

function isAloneOnLine(parts: readonly ResolvedPart[], index: number): boolean {
  const before = parts[index - 1] ?? '\n';
  const after = parts[index + 1] ?? '\n';
  return (
    typeof before === 'string' &&
    before.endsWith('\n') &&
    typeof after === 'string' &&
    after.startsWith('\n')
  );
}

/** A list that is alone on its line takes one line per item. Any other is separated by commas. */
export function buildText(
  parts: readonly ResolvedPart[],
  converter: ValueConverter,
): string {
  const texts = parts.map((part, index) => {
    if (typeof part === 'string') {
      return part;
    }
    return isAloneOnLine(parts, index)
      ? converter.formatLines(part)
      : converter.formatInline(part);
  });
  const length = texts.reduce((sum, text) => sum + text.length, 0);
  if (length > MAX_TEXT_LENGTH) {
    throw new UserFacingError(
      `Text is too long: length=${length}, limit=${MAX_TEXT_LENGTH}`,
      'steps.errors.textTooLong',
      { limit: MAX_TEXT_LENGTH },
    );
  }
  return texts.join('');
}

function formatLiteral(
  precedingText: string,
  value: StepValue,
  converter: ValueConverter,
): string {
  // An empty literal would match every object whose field is empty.
  if (value.length !== 1) {
    throw new UserFacingError(
      `Query literal needs one item: itemCount=${value.length}`,
      'steps.errors.notOneValue',
      { count: value.length },
    );
  }
  const scalar = getScalarValue(value[0]);
  const literal =
    typeof scalar === 'object' ? converter.formatItem(value[0]) : scalar;
  const lastToken = tokenizeQuery(precedingText).at(-1);
  if (lastToken?.isUnclosed) {
    const quoteText = lastToken.kind === 'string' ? quoteString : quoteName;
    return quoteText(String(literal)).slice(1, -1);
  }
  // The spaces keep the literal from joining an adjacent token.
  return ` ${typeof literal === 'string' ? quoteString(literal) : literal} `;
}

/** Each value becomes a literal, or part of the quoted text around it. It never adds syntax. */
export function buildQueryText(
  parts: readonly ResolvedPart[],
  converter: ValueConverter,
): string {
  return parts.reduce<string>(
    (text, part) =>
      text +
      (typeof part === 'string' ? part : formatLiteral(text, part, converter)),
    '',
  );
}
