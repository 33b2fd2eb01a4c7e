import { foldText } from '../../models/text';

// Thai, Lao, Myanmar, Khmer, kana and Han: scripts written without spaces between words.
const UNSPACED_RANGES =
  '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3005\\u3040-\\u30ff\\u3400-\\u9fff';
const UNSPACED_PATTERN = new RegExp(`[${UNSPACED_RANGES}]`);
const SCRIPT_RUN_PATTERN = new RegExp(
  `[${UNSPACED_RANGES}]+|[^${UNSPACED_RANGES}]+`,
  'g',
);
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;

/** Each character starts one token, so any substring of the run matches by prefix. */
function splitIntoBigrams(run: string): string[] {
  return Array.from(run, (_character, index) => run.slice(index, index + 2));
}

/**
 * Splits both indexed text and search text. Tokens hold only lowercase letters
 * and digits, so none can be read as an FTS operator.
 */
export function tokenizeText(text: string): string[] {
  const foldedText = foldText(text);
  const words: string[] = foldedText.match(WORD_PATTERN) ?? [];
  if (!UNSPACED_PATTERN.test(foldedText)) {
    return words;
  }
  return words
    .flatMap(word => word.match(SCRIPT_RUN_PATTERN) ?? [])
    .flatMap(run => (UNSPACED_PATTERN.test(run) ? splitIntoBigrams(run) : run));
}
