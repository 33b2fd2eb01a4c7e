import type { TextRange } from '../../models/search';
import { foldText } from '../../models/text';
import { listTokenOffsets } from './tokenizer';

// Folding replaces each of these characters by exactly one, so it moves no offset.
const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;

function mergeSortedRanges(ranges: readonly TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const { start, end } of ranges) {
    const previous = mergedRanges[mergedRanges.length - 1];
    if (previous !== undefined && start <= previous.end) {
      previous.end = Math.max(previous.end, end);
    } else {
      mergedRanges.push({ start, end });
    }
  }
  return mergedRanges;
}

function findFoldedRanges(
  text: string,
  searchTokens: readonly string[],
): TextRange[] {
  const foldedText = foldText(text);
  const ranges: TextRange[] = [];
  for (const token of searchTokens) {
    for (const start of listTokenOffsets(foldedText, token)) {
      ranges.push({ start, end: start + token.length });
    }
  }
  return mergeSortedRanges(
    ranges.sort((left, right) => left.start - right.start),
  );
}

function getFoldedOffset(text: string, offset: number): number {
  return foldText(text.slice(0, offset)).length;
}

/** Finds, by binary search, the last offset in `text` that folds to `foldedOffset` or less. */
function findOriginalOffset(text: string, foldedOffset: number): number {
  let low = 0;
  let high = text.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (getFoldedOffset(text, middle) <= foldedOffset) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

/** The result covers whole characters: all of "ß" for one "s", and a letter with its combining accents. */
function convertToOriginalRange(text: string, range: TextRange): TextRange {
  if (PRINTABLE_ASCII_PATTERN.test(text)) {
    return range;
  }
  const lastOffset = findOriginalOffset(text, range.end - 1);
  return {
    start: findOriginalOffset(text, range.start),
    end: findOriginalOffset(text, getFoldedOffset(text, lastOffset + 1)),
  };
}

/** Returns the sorted, disjoint ranges of `text` where a word starts with a search token. */
export function findMatchRanges(
  text: string,
  searchTokens: readonly string[],
): TextRange[] {
  return mergeSortedRanges(
    findFoldedRanges(text, searchTokens).map(range =>
      convertToOriginalRange(text, range),
    ),
  );
}

export function findFirstMatchOffset(
  text: string,
  searchTokens: readonly string[],
): number | null {
  const [range] = findFoldedRanges(text, searchTokens);
  return range === undefined ? null : convertToOriginalRange(text, range).start;
}
