import { diffWordsWithSpace } from 'diff';

// Bounds the diff's quadratic running time. A larger change replaces the whole text.
const MAX_EDIT_LENGTH = 1000;

/** Replaces the characters of the base text from `start` up to `end`. */
interface TextEdit {
  start: number;
  end: number;
  replacement: string;
}

export function listEdits(base: string, changed: string): TextEdit[] {
  const parts = diffWordsWithSpace(base, changed, {
    maxEditLength: MAX_EDIT_LENGTH,
  });
  if (parts === undefined) {
    return [{ start: 0, end: base.length, replacement: changed }];
  }
  const edits: TextEdit[] = [];
  let offset = 0;
  for (const { value, added, removed } of parts) {
    const start = offset;
    offset += added ? 0 : value.length;
    if (!added && !removed) {
      continue;
    }
    const replacement = added ? value : '';
    const lastEdit = edits.at(-1);
    if (lastEdit?.end === start) {
      lastEdit.end = offset;
      lastEdit.replacement += replacement;
    } else {
      edits.push({ start, end: offset, replacement });
    }
  }
  return edits;
}

function isConflicting(left: TextEdit, right: TextEdit): boolean {
  const isDuplicate =
    left.start === right.start && left.replacement === right.replacement;
  return isDuplicate || (left.start < right.end && right.start < left.end);
}

/** Applies both sides' edits of `base`, word by word. Where they overlap, `preferred` wins. */
export function mergeText(
  base: string,
  preferred: string,
  other: string,
): string {
  const preferredEdits = listEdits(base, preferred);
  const otherEdits = listEdits(base, other).filter(
    edit => !preferredEdits.some(candidate => isConflicting(candidate, edit)),
  );
  const edits = [...preferredEdits, ...otherEdits].sort(
    (left, right) => left.start - right.start || left.end - right.end,
  );
  let merged = '';
  let offset = 0;
  for (const { start, end, replacement } of edits) {
    merged += base.slice(offset, start) + replacement;
    offset = end;
  }
  return merged + base.slice(offset);
}
