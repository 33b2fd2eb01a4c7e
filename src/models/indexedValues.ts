import { isCalendarDay, isInstant } from './dates';
import { isLinkValue, type ScalarValue } from './fields';
import { foldText } from './text';

export const INDEXED_VALUE_KINDS = [
  'number',
  'day',
  'instant',
  'text',
  'link',
  'image',
] as const;

export type IndexedValueKind = (typeof INDEXED_VALUE_KINDS)[number];

/** Values of one kind compare and sort correctly as plain strings. */
export interface IndexedValue {
  kind: IndexedValueKind;
  value: string;
}

export const NUMBER_KEY_LENGTH = 16;

const DECIMAL_PATTERN = /^-?\d+(\.\d+)?$/;
const MAX_WORD = 0xffffffff;
const SIGN_BIT = 0x80000000;

const numberView = new DataView(new ArrayBuffer(8));

export function isDecimalText(text: string): boolean {
  return DECIMAL_PATTERN.test(text);
}

/**
 * Returns the IEEE 754 bits of `number` as hexadecimal text that sorts in numeric order.
 * Android binds a SELECT's parameters as strings, and SQLite's conversion back to
 * a double can be off by one bit, which would break `=` and page cursors.
 */
export function createNumberKey(number: number): string {
  numberView.setFloat64(0, Math.abs(number));
  const highWord = numberView.getUint32(0);
  const lowWord = numberView.getUint32(4);
  const words =
    number < 0
      ? [SIGN_BIT - 1 - highWord, MAX_WORD - lowWord]
      : [SIGN_BIT + highWord, lowWord];
  return words.map(word => word.toString(16).padStart(8, '0')).join('');
}

/** The digits follow the key, so `00420` sorts beside 420 without being equal to it. */
export function encodeNumber(digits: string): string {
  return createNumberKey(Number(digits)) + digits;
}

/** A boolean is indexed as the text `true` or `false`. */
export function getIndexedValueKind(value: ScalarValue): IndexedValueKind {
  if (typeof value === 'object') {
    return isLinkValue(value) ? 'link' : 'image';
  }
  if (typeof value === 'boolean') {
    return 'text';
  }
  if (typeof value === 'number' || isDecimalText(value)) {
    return 'number';
  }
  if (isCalendarDay(value)) {
    return 'day';
  }
  return isInstant(value) ? 'instant' : 'text';
}

export function convertToIndexedValue(value: ScalarValue): IndexedValue {
  const kind = getIndexedValueKind(value);
  if (typeof value === 'object') {
    return {
      kind,
      value: isLinkValue(value) ? value.objectId : value.assetKey,
    };
  }
  const text = String(value);
  if (kind === 'number') {
    return { kind, value: encodeNumber(text) };
  }
  return { kind, value: kind === 'text' ? foldText(text) : text };
}
