import type { SearchFilter } from '../../models/search';
import { foldText, isAscii } from '../../models/text';

// Thai, Lao, Myanmar, Khmer, kana and Han: scripts written without spaces between words.
const UNSPACED_RANGES =
  '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3005\\u3040-\\u30ff\\u3400-\\u9fff';
const UNSPACED_PATTERN = new RegExp(`[${UNSPACED_RANGES}]`);
const SCRIPT_RUN_PATTERN = new RegExp(
  `[${UNSPACED_RANGES}]+|[^${UNSPACED_RANGES}]+`,
  'g',
);
// Each symbol of the category So, which includes emoji, is a word of its own.
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*|\p{So}/gu;
// Equivalent for folded ASCII text, and faster.
const ASCII_WORD_PATTERN = /[a-z0-9]+/g;

// Matches at a word character where an indexed token starts.
const TOKEN_START_PATTERN = new RegExp(
  `[${UNSPACED_RANGES}\\p{So}]|(?<=[${UNSPACED_RANGES}])|(?<![\\p{L}\\p{N}]\\p{M}*)`,
  'uy',
);

// Punctuation, so no word starts with it. SQLite's tokenizer retains non-ASCII characters.
const FILTER_TOKEN_PREFIX = '§';

// SQLite rejects a MATCH expression with thousands of terms.
const MAX_SEARCH_TOKEN_COUNT = 500;

/** Each character starts one token, so any substring of the run matches by prefix. */
function splitIndexedRun(run: string): string[] {
  return Array.from(run, (_character, index) => run.slice(index, index + 2));
}

/** Omits the final single character, which the bigram before it already covers. */
function splitSearchRun(run: string): string[] {
  return run.length === 1 ? [run] : splitIndexedRun(run).slice(0, -1);
}

function splitFoldedText(
  foldedText: string,
  splitUnspacedRun: (run: string) => string[],
): string[] {
  if (isAscii(foldedText)) {
    return foldedText.match(ASCII_WORD_PATTERN) ?? [];
  }
  const words: string[] = foldedText.match(WORD_PATTERN) ?? [];
  if (!UNSPACED_PATTERN.test(foldedText)) {
    return words;
  }
  return words
    .flatMap(word => word.match(SCRIPT_RUN_PATTERN) ?? [])
    .flatMap(run => (UNSPACED_PATTERN.test(run) ? splitUnspacedRun(run) : run));
}

/** Splits text for the index. */
export function tokenizeText(text: string): string[] {
  return splitFoldedText(foldText(text), splitIndexedRun);
}

/** Tokens hold no uppercase letters or punctuation, so none can be read as an FTS operator. */
export function tokenizeSearchText(text: string): string[] {
  const tokens = new Set(splitFoldedText(foldText(text), splitSearchRun));
  return Array.from(tokens).slice(0, MAX_SEARCH_TOKEN_COUNT);
}

/** Returns the offsets in `foldedText` of the indexed tokens that start with `searchToken`. */
export function listTokenOffsets(
  foldedText: string,
  searchToken: string,
): number[] {
  const offsets: number[] = [];
  let offset = foldedText.indexOf(searchToken);
  while (offset !== -1) {
    TOKEN_START_PATTERN.lastIndex = offset;
    if (TOKEN_START_PATTERN.test(foldedText)) {
      offsets.push(offset);
    }
    offset = foldedText.indexOf(searchToken, offset + 1);
  }
  return offsets;
}

/** An object's universe and type are indexed as tokens, so filtering reads no object rows. */
export function createFilterTokens(filter: SearchFilter): string[] {
  return [filter.universeId, filter.typeId]
    .filter(id => id !== undefined)
    .map(id => FILTER_TOKEN_PREFIX + id.replace(/[^a-z0-9]/gi, ''));
}
