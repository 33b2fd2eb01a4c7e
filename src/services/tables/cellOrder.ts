import { convertToLocalDate, isDateText } from '../../models/dates';
import { createNumberKey, isDecimalText } from '../../models/indexedValues';
import { foldText } from '../../models/text';

const PADDED_DIGIT_COUNT = 20;

export interface SortKey {
  /** Numbers come first, then dates, then text. */
  rank: number;
  text: string;
}

/** Text ignores case and accents, and "Week 2" comes before "Week 10". */
export function createSortKey(value: string | number | boolean): SortKey {
  if (typeof value !== 'string' || isDecimalText(value)) {
    return { rank: 0, text: createNumberKey(Number(value)) };
  }
  if (isDateText(value)) {
    return {
      rank: 1,
      text: createNumberKey(convertToLocalDate(value).getTime()),
    };
  }
  const text = foldText(value).replace(/\d+/g, digits =>
    digits.padStart(PADDED_DIGIT_COUNT, '0'),
  );
  return { rank: 2, text };
}

export function compareSortKeys(left: SortKey, right: SortKey): number {
  return (
    left.rank - right.rank ||
    Number(left.text > right.text) - Number(left.text < right.text)
  );
}
