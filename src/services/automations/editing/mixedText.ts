import type {
  Reference,
  TextPart,
} from '../../../models/automations/parameters';
import type { TextEdit } from '../../query/textEdits';
import type { Span } from '../../query/tokenizer';

/** One part as a text input shows it. A reference shows as its label. */
export interface TextSegment extends Span {
  part: TextPart;
  text: string;
}

export function listSegments(
  parts: readonly TextPart[],
  getLabel: (reference: Reference) => string,
): TextSegment[] {
  let offset = 0;
  return parts.map(part => {
    const text = typeof part === 'string' ? part : getLabel(part);
    offset += text.length;
    return { part, text, start: offset - text.length, end: offset };
  });
}

export function joinSegments(segments: readonly TextSegment[]): string {
  return segments.map(segment => segment.text).join('');
}

function findEnclosingReference(
  segments: readonly TextSegment[],
  offset: number,
): TextSegment | undefined {
  return segments.find(
    ({ part, start, end }) =>
      typeof part !== 'string' && start < offset && offset < end,
  );
}

/** Returns the shortest edit that starts at or before `maxStart`. */
function compareTexts(
  text: string,
  nextText: string,
  maxStart: number,
): TextEdit {
  const sharedLength = Math.min(text.length, nextText.length);
  let start = 0;
  while (
    start < Math.min(sharedLength, maxStart) &&
    text[start] === nextText[start]
  ) {
    start += 1;
  }
  let suffixLength = 0;
  while (
    start + suffixLength < sharedLength &&
    text.at(-1 - suffixLength) === nextText.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  return {
    start,
    end: text.length - suffixLength,
    replacement: nextText.slice(start, nextText.length - suffixLength),
  };
}

/** Infers the user's edit, because an input reports only its new text. */
export function inferTextEdit(
  segments: readonly TextSegment[],
  nextText: string,
): TextEdit {
  const text = joinSegments(segments);
  const edit = compareTexts(text, nextText, text.length);
  const reference = findEnclosingReference(segments, edit.start);
  if (reference === undefined) {
    return edit;
  }
  // Labels begin alike, so deleting "[A]" from "[A][B]" also reads as deleting "A][".
  const alignedEdit = compareTexts(text, nextText, reference.start);
  return alignedEdit.replacement.length === edit.replacement.length
    ? alignedEdit
    : edit;
}

/** A reference is indivisible: a deletion takes all of it, and an insertion goes after it. */
function alignSpan(
  segments: readonly TextSegment[],
  { start, end }: Span,
): Span {
  const alignedEnd = findEnclosingReference(segments, end)?.end ?? end;
  return {
    start:
      start === end
        ? alignedEnd
        : findEnclosingReference(segments, start)?.start ?? start,
    end: alignedEnd,
  };
}

function sliceParts(
  segments: readonly TextSegment[],
  start: number,
  end: number,
): TextPart[] {
  return segments
    .filter(segment => segment.end > start && segment.start < end)
    .map(({ part, start: offset }) =>
      typeof part === 'string'
        ? part.slice(Math.max(start - offset, 0), end - offset)
        : part,
    );
}

function mergeAdjacentStrings(parts: readonly TextPart[]): TextPart[] {
  const mergedParts: TextPart[] = [];
  for (const part of parts) {
    const lastPart = mergedParts.at(-1);
    if (typeof part === 'string' && typeof lastPart === 'string') {
      mergedParts[mergedParts.length - 1] = lastPart + part;
    } else if (part !== '') {
      mergedParts.push(part);
    }
  }
  return mergedParts;
}

/** Returns the new parts, and the span that was replaced after aligning it to whole references. */
export function replaceSpan(
  segments: readonly TextSegment[],
  span: Span,
  replacement: TextPart,
): Span & { parts: TextPart[] } {
  const { start, end } = alignSpan(segments, span);
  const parts = [
    ...sliceParts(segments, 0, start),
    replacement,
    ...sliceParts(segments, end, Infinity),
  ];
  return { start, end, parts: mergeAdjacentStrings(parts) };
}
