export interface NumberSymbols {
  decimalMark: string;
  groupMark: string;
}

/** A double stores any decimal of this many digits without loss. */
export const MAX_EXACT_DIGIT_COUNT = 15;

// A leading zero marks an identifier, such as "00420", so it does not match.
const PLAIN_NUMBER_PATTERN =
  /^[+-]?((?:0|[1-9]\d*)(?:\.\d*)?|\.\d+)(?:e[+-]\d{1,2})?$/;
const GROUPED_INTEGER_PATTERN = /^[+-]?[1-9]\d{0,2}(?: \d{2,3})* \d{3}$/;

/** Hermes on iOS has no `NumberFormat.formatToParts`, so this reads a formatted sample. */
export function getNumberSymbols(languageTag: string): NumberSymbols {
  const sample = Array.from(new Intl.NumberFormat(languageTag).format(11111.1));
  const marks = sample.filter(character => character !== sample[0]);
  const decimalMark = marks.pop() ?? '.';
  return { decimalMark, groupMark: marks.pop() ?? ' ' };
}

function removeGroupMarks(integerText: string, groupMark: string): string {
  const spacedText = integerText.replaceAll(groupMark, ' ');
  return GROUPED_INTEGER_PATTERN.test(spacedText)
    ? spacedText.replaceAll(' ', '')
    : integerText;
}

/**
 * Returns null when `text` is not a number, or would lose digits as one. A full
 * stop that does not group thousands is a decimal mark in every locale, because
 * some Android keypads have no other.
 */
export function parseNumberText(
  text: string,
  { decimalMark, groupMark }: NumberSymbols,
): number | null {
  const [integerText, ...fractionTexts] = text
    .trim()
    .replace('\u2212', '-')
    .split(decimalMark);
  const plainText = [
    removeGroupMarks(integerText, groupMark),
    ...fractionTexts,
  ].join('.');
  const match = PLAIN_NUMBER_PATTERN.exec(plainText);
  if (match === null) {
    return null;
  }
  const value = Number(plainText);
  const digitCount = match[1].replace('.', '').length;
  const isExact =
    digitCount <= MAX_EXACT_DIGIT_COUNT || String(value) === plainText;
  return isExact ? value : null;
}

/** Returns every digit of `value` without grouping, as an input shows it. */
export function formatNumberText(
  value: number,
  symbols: NumberSymbols,
): string {
  return String(value).replace('.', symbols.decimalMark);
}
