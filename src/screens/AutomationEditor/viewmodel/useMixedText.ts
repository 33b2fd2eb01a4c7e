import type { QueryDraft } from '../../../cards/query/useQueryDraft';
import { useTextCursor } from '../../../hooks/useTextCursor';
import {
  createTextParameter,
  listFixedStrings,
  listReferences,
  type Parameter,
  type Reference,
  type TextPart,
} from '../../../models/automations/parameters';
import {
  inferTextEdit,
  joinSegments,
  listSegments,
  replaceSpan,
  type TextSegment,
} from '../../../services/automations/editing/mixedText';
import type { Span } from '../../../services/query/tokenizer';
import type { ChipOption, InputProps } from '../types';
import { getReferenceLabel, listReferenceOptions } from './references';

interface MixedText extends QueryDraft {
  segments: TextSegment[];
  /** Each inserts a reference at the cursor. */
  insertOptions: ChipOption[];
}

function listTextParts(parameter: Parameter | undefined): TextPart[] {
  return parameter?.source === 'text'
    ? parameter.parts
    : [...listFixedStrings(parameter), ...listReferences(parameter)];
}

/** Edits text and references in one input, where a reference shows as its label in brackets. */
export function useMixedText(props: InputProps): MixedText {
  const { descriptor, parameter, onChange } = props;
  const segments = listSegments(listTextParts(parameter), formatReference);
  const text = joinSegments(segments);
  const { followText, forceCursor, ...cursor } = useTextCursor(text);

  function formatReference(reference: Reference): string {
    const label = `[${getReferenceLabel(props, reference)}]`;
    // In quotes, the query's colours and suggestions treat it as the literal that it becomes.
    return descriptor.kind === 'query' ? `'${label}'` : label;
  }

  function changeText(nextText: string): void {
    const edit = inferTextEdit(segments, nextText);
    const { start, end, parts } = replaceSpan(segments, edit, edit.replacement);
    if (start === edit.start && end === edit.end) {
      followText(nextText);
    } else {
      forceCursor(start + edit.replacement.length);
    }
    onChange(createTextParameter(...parts), true);
  }

  function insertPart(span: Span, part: TextPart): string {
    const { end, parts } = replaceSpan(segments, span, part);
    const nextText = joinSegments(listSegments(parts, formatReference));
    forceCursor(nextText.length - (text.length - end));
    onChange(createTextParameter(...parts));
    return nextText;
  }

  return {
    ...cursor,
    text,
    segments,
    insertOptions: listReferenceOptions({
      ...props,
      parameter: undefined,
      onChange: reference =>
        insertPart(
          { start: cursor.cursorOffset, end: cursor.cursorOffset },
          reference,
        ),
    }),
    changeText,
    applyEdit: edit => insertPart(edit, edit.replacement),
  };
}
