// A fence may follow the markers of a quotation or a list item.
const OPENING_FENCE_PATTERN =
  /^([\s>]*)(?:(?:[-*+]|\d+[.)]) +)?(`{3,}(?=[^`]*$)|~{3,})/;
const CLOSING_FENCE_PATTERN = /^[\s>]*(`{3,}|~{3,})\s*$/;
const QUOTATION_PATTERN = /^\s*>/;
const LIST_ITEM_PATTERN = /^\s*(?:[-*+]|\d+[.)])\s/;
const INDENTATION_PATTERN = /^(?: {4}|\t)/;
const ESCAPE_OR_CODE_SPAN_PATTERN =
  /\\.|(?<!`)(`{1,4})(?!`)(.+?)(?<!`)\1(?!`)/g;
const MARK_PATTERN = /[\\`*_~=[\]<>#|+:-]/g;

interface Fence {
  delimiter: string;
  isQuoted: boolean;
}

function escapeMarks(code: string): string {
  return code.replace(MARK_PATTERN, '\\$&');
}

function escapeCodeSpans(line: string): string {
  if (!line.includes('`')) {
    return line;
  }
  return line.replace(
    ESCAPE_OR_CODE_SPAN_PATTERN,
    (match, _delimiter, code?: string) =>
      code === undefined ? match : escapeMarks(code),
  );
}

function parseOpeningFence(line: string): Fence | null {
  const match = OPENING_FENCE_PATTERN.exec(line);
  return match && { delimiter: match[2], isQuoted: match[1].includes('>') };
}

function isClosingFence(line: string, fence: Fence): boolean {
  const match = CLOSING_FENCE_PATTERN.exec(line);
  return match !== null && match[1].startsWith(fence.delimiter);
}

/**
 * Replaces code blocks and code spans with their backslash-escaped content, so
 * that later patterns need no rule for code. It runs in linear time.
 */
export function escapeCode(markdown: string): string {
  const lines: string[] = [];
  let fence: Fence | null = null;
  let isInList = false;
  let isInParagraph = false;

  for (const line of markdown.split('\n')) {
    if (fence?.isQuoted && !QUOTATION_PATTERN.test(line)) {
      fence = null;
    }
    if (fence !== null) {
      fence = isClosingFence(line, fence) ? null : fence;
      lines.push(fence === null ? '' : escapeMarks(line));
    } else if (line.trim() === '') {
      isInParagraph = false;
      lines.push('');
    } else if (INDENTATION_PATTERN.test(line) && !isInList && !isInParagraph) {
      lines.push(escapeMarks(line));
    } else {
      fence = parseOpeningFence(line);
      isInParagraph = fence === null;
      isInList = LIST_ITEM_PATTERN.test(line) || (isInList && /^\s/.test(line));
      lines.push(fence === null ? escapeCodeSpans(line) : '');
    }
  }
  return lines.join('\n');
}
