import { UserFacingError } from '../../models/errors';
import { createExcerpt } from '../../models/text';

export interface CsvLocation {
  /** Counts from 1, and includes blank lines. */
  line: number;
  value: string;
}

/** Rejects a file because of one of its lines. */
export class CsvError extends UserFacingError {
  readonly location: CsvLocation;

  constructor(
    code: 'unclosedQuote' | 'rowTooLarge',
    line: number,
    source: string,
  ) {
    super(
      `CSV file rejected: code=${code}, line=${line}`,
      `fileImport.reasons.${code}`,
    );
    this.location = { line, value: createExcerpt(source.split('\n', 1)[0]) };
  }
}
