import { parseFormattedNumber } from '../tables/cellValues';
import type { CellReadings } from './CellReadings';

export const POINT_SYMBOLS = { decimalMark: '.', groupMark: ',' };
const COMMA_SYMBOLS = { decimalMark: ',', groupMark: '.' };

const MAX_NUMBER_LENGTH = 40;
/** Normalizing the whole cell would also turn "5²" into "52". */
const FULL_WIDTH_PATTERN = /[\uff01-\uff5e]+/g;
/** No-break and thin spaces, and the Swiss apostrophe. */
const GROUP_MARK_PATTERN = /(\d)[\u00a0\u2009\u202f'’](?=\d)/g;
/** A bare "(1)" is more likely a footnote than a negative number. */
const ACCOUNTING_NEGATIVE_PATTERN = /^\((.*[.,\p{Sc}].*)\)$|^(.*[.,].*)-$/u;
// Excel's Accounting format writes -3 as "$ (3.00)", and zero as "$ -".
const ACCOUNTING_SYMBOL_PATTERN = /^(\p{Sc})\s*\(/u;
const ACCOUNTING_ZERO_PATTERN = /^\p{Sc}\s*-$|^-\s*\p{Sc}$/u;
const PHONE_NUMBER_PATTERN = /^\+[\d ]{7,}$|^\d+( \d+){2,}$/;
/** An IP address or a version, whose full stops could pass for group marks. */
const DOTTED_CODE_PATTERN = /^\d+(\.[12]\d\d){3}$|\.\d\d\./;

export function readNumberCell(cell: string): CellReadings {
  const text = cell
    .replace(FULL_WIDTH_PATTERN, part => part.normalize('NFKC'))
    .replace(ACCOUNTING_ZERO_PATTERN, '0');
  if (
    text.length > MAX_NUMBER_LENGTH ||
    !/\d/.test(text) ||
    PHONE_NUMBER_PATTERN.test(text) ||
    DOTTED_CODE_PATTERN.test(text)
  ) {
    return [];
  }
  const numberText = text
    .replace(GROUP_MARK_PATTERN, '$1 ')
    .replace(ACCOUNTING_SYMBOL_PATTERN, '($1')
    .replace(ACCOUNTING_NEGATIVE_PATTERN, '-$1$2')
    .replace(/^(-\D{1,3})\s/, '$1')
    .replace(/E(?=[+-])/, 'e');
  const pointValue = parseFormattedNumber(numberText, POINT_SYMBOLS);
  const commaValue = parseFormattedNumber(numberText, COMMA_SYMBOLS);
  const readings: CellReadings = [];
  if (pointValue !== null) {
    readings.push({ convention: 'decimalPoint', value: pointValue });
  }
  // `parseFormattedNumber` accepts a decimal point with any symbols.
  const hasDecimalPoint = commaValue === pointValue && text.includes('.');
  if (commaValue !== null && !hasDecimalPoint) {
    readings.push({ convention: 'decimalComma', value: commaValue });
  }
  return readings;
}
