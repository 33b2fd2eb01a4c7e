import { isCalendarDay } from '../../models/dates';
import { getBodyDefinition } from '../../models/objectTypes';
import type { ObjectHeader } from '../../models/records';
import type { Snippet } from '../../models/search';
import { createExcerpt } from '../../models/text';
import { findFirstMatchOffset, findMatchRanges } from './matchRanges';
import { listFieldTexts } from './searchableText';

/** Short enough that the match stays within two lines of a narrow row, also in full-width scripts. */
const LEADING_CHARACTER_COUNT = 24;
const ELLIPSIS = '…';

/** `prefix` is not searched: ranges take far longer to find in text with a non-ASCII character. */
function createTextSnippet(
  fieldKey: string | null,
  text: string,
  searchTokens: readonly string[],
  prefix = '',
): Snippet {
  const ranges = findMatchRanges(text, searchTokens).map(({ start, end }) => ({
    start: prefix.length + start,
    end: prefix.length + end,
  }));
  return { kind: 'text', fieldKey, text: prefix + text, ranges };
}

/** Shows `line` from a word boundary shortly before `matchOffset`. */
function createLineSnippet(
  fieldKey: string | null,
  line: string,
  matchOffset: number,
  searchTokens: readonly string[],
): Snippet {
  const leadingCharacters = Array.from(line.slice(0, matchOffset).trimStart());
  if (leadingCharacters.length <= LEADING_CHARACTER_COUNT) {
    return createTextSnippet(fieldKey, createExcerpt(line), searchTokens);
  }
  const leadingText = leadingCharacters
    .slice(-LEADING_CHARACTER_COUNT)
    .join('')
    .replace(/^\S*\s+/, '');
  const excerpt = createExcerpt(leadingText + line.slice(matchOffset));
  return createTextSnippet(fieldKey, excerpt, searchTokens, ELLIPSIS);
}

/** Shows the start of the body, for an object that matches by its title. */
export function createSummarySnippet(
  { summary }: ObjectHeader,
  searchTokens: readonly string[],
): Snippet | null {
  return summary.excerpt
    ? createTextSnippet(null, summary.excerpt, searchTokens)
    : null;
}

/** Shows the first body line or field value with a search token that the title lacks. */
export function createContentSnippet(
  header: ObjectHeader,
  body: unknown,
  searchTokens: readonly string[],
): Snippet | null {
  const contentTokens = searchTokens.filter(
    token => findFirstMatchOffset(header.title, [token]) === null,
  );
  const bodyLines = getBodyDefinition(header.typeId)
    .getSearchText(body)
    .split('\n')
    .map(text => ({ fieldKey: null, text }));
  const passages = [...bodyLines, ...listFieldTexts(header.fields)];

  for (const { fieldKey, text } of passages) {
    const offset = findFirstMatchOffset(text, contentTokens);
    if (offset !== null) {
      return fieldKey !== null && isCalendarDay(text)
        ? { kind: 'day', fieldKey, day: text }
        : createLineSnippet(fieldKey, text, offset, searchTokens);
    }
  }
  return null;
}
