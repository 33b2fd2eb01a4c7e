import { ChangeSet } from '@codemirror/state';
import { listEdits } from '../editing/mergeText';

const LOW_SURROGATE_PATTERN = /[\udc00-\udfff]/;

function splitsSurrogatePair(text: string, offset: number): boolean {
  return LOW_SURROGATE_PATTERN.test(text.charAt(offset));
}

function measureCommonPrefix(left: string, right: string): number {
  let length = 0;
  while (length < left.length && left[length] === right[length]) {
    length += 1;
  }
  return length > 0 && splitsSurrogatePair(left, length) ? length - 1 : length;
}

function measureCommonSuffix(left: string, right: string): number {
  let length = 0;
  while (
    length < left.length &&
    left.at(-length - 1) === right.at(-length - 1)
  ) {
    length += 1;
  }
  return splitsSurrogatePair(left, left.length - length) ? length - 1 : length;
}

/** Returns small changes that turn `before` into `after`, so that a cursor between them stays in place. */
export function diffTexts(before: string, after: string): ChangeSet {
  const prefixLength = measureCommonPrefix(before, after);
  const suffixLength = measureCommonSuffix(
    before.slice(prefixLength),
    after.slice(prefixLength),
  );
  const edits = listEdits(
    before.slice(prefixLength, before.length - suffixLength),
    after.slice(prefixLength, after.length - suffixLength),
  );
  return ChangeSet.of(
    edits.map(({ start, end, replacement }) => ({
      from: prefixLength + start,
      to: prefixLength + end,
      insert: replacement,
    })),
    before.length,
  );
}
