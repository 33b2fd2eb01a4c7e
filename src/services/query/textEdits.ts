import type { Span } from './tokenizer';

/** Replaces a span of the query's text. */
export interface TextEdit extends Span {
  replacement: string;
}

/** Returns the new text, and the offset just after the replacement. */
export function applyTextEdit(
  text: string,
  { start, end, replacement }: TextEdit,
): { text: string; cursorOffset: number } {
  return {
    text: text.slice(0, start) + replacement + text.slice(end),
    cursorOffset: start + replacement.length,
  };
}
