import { tokenizeQuery, type Span, type TokenKind } from './tokenizer';

export interface SyntaxSegment {
  /** `errorStart` is the character at the error's position, and `error` is the rest of its span. */
  kind: TokenKind | 'plain' | 'errorStart' | 'error';
  text: string;
}

function listTokenSegments(text: string): SyntaxSegment[] {
  const segments: SyntaxSegment[] = [];
  let offset = 0;
  for (const token of tokenizeQuery(text)) {
    segments.push(
      { kind: 'plain', text: text.slice(offset, token.start) },
      { kind: token.kind, text: token.text },
    );
    offset = token.end;
  }
  return [...segments, { kind: 'plain', text: text.slice(offset) }];
}

function listErrorSegments(
  text: string,
  { start, end }: Span,
): SyntaxSegment[] {
  // An empty span is at the end of the text, where a no-break space marks it.
  const [firstCharacter = '\u00a0'] = Array.from(text.slice(start, end));
  return [
    ...listTokenSegments(text.slice(0, start)),
    { kind: 'errorStart', text: firstCharacter },
    { kind: 'error', text: text.slice(start + firstCharacter.length, end) },
    ...listTokenSegments(text.slice(end)),
  ];
}

/** Splits all of `text` into consecutive segments for syntax colouring. */
export function listSyntaxSegments(
  text: string,
  errorSpan: Span | null,
): SyntaxSegment[] {
  const segments = errorSpan
    ? listErrorSegments(text, errorSpan)
    : listTokenSegments(text);
  return segments.filter(segment => segment.text !== '');
}
