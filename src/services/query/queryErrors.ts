import { distance } from 'fastest-levenshtein';
import type { ParseKeys } from 'i18next';
import { UserFacingError, type MessageValues } from '../../models/errors';
import { countCharacters, createExcerpt, foldText } from '../../models/text';
import type { TextEdit } from './textEdits';
import type { Span } from './tokenizer';

/** A mistake in a query's text. The span is empty when the text ends too early. */
export interface QueryError extends Span {
  /** Counts characters from 1. */
  position: number;
  messageKey: ParseKeys;
  /** Says what the query needs at this position. */
  hintKey: ParseKeys;
  /** For both `messageKey` and `hintKey`. */
  messageValues: MessageValues;
  fix: TextEdit | null;
}

interface QueryErrorDetails {
  messageKey: ParseKeys;
  hintKey: ParseKeys;
  messageValues?: MessageValues;
  /** The text that probably belongs in the span. */
  replacement?: string;
}

export class InvalidQueryError extends UserFacingError {
  readonly queryError: QueryError;

  constructor(text: string, { start, end }: Span, details: QueryErrorDetails) {
    const { messageKey, hintKey, replacement } = details;
    const position = countCharacters(text.slice(0, start)) + 1;
    const messageValues = {
      position,
      text: createExcerpt(text.slice(start, end)),
      ...details.messageValues,
    };
    super(
      `Invalid query: messageKey=${messageKey}, position=${position}`,
      messageKey,
      messageValues,
    );
    const fix = replacement === undefined ? null : { start, end, replacement };
    this.queryError = {
      start,
      end,
      position,
      messageKey,
      hintKey,
      messageValues,
      fix,
    };
  }
}

/** Returns the first of the candidates with the smallest edit distance, up to `maxDistance`. */
export function findNearestMatch(
  text: string,
  candidates: readonly string[],
  maxDistance = Infinity,
): string | undefined {
  const foldedText = foldText(text);
  return candidates
    .map(candidate => ({
      candidate,
      editCount: distance(foldedText, foldText(candidate)),
    }))
    .filter(({ editCount }) => editCount <= maxDistance)
    .sort((left, right) => left.editCount - right.editCount)
    .at(0)?.candidate;
}
