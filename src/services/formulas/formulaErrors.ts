import { UserFacingError, type MessageValues } from '../../models/errors';
import type { ErrorCode } from './values';

const CODE_BY_REASON = {
  tooLong: 'limit',
  tooDeep: 'limit',
  incomplete: 'syntax',
  unexpected: 'syntax',
  argumentCount: 'syntax',
  unknownColumn: 'name',
  unknownFunction: 'name',
} as const satisfies Record<string, ErrorCode>;

export class InvalidFormulaError extends UserFacingError {
  /** What the cells of the column show. */
  readonly code: ErrorCode;

  constructor(reason: keyof typeof CODE_BY_REASON, values?: MessageValues) {
    super(
      `Invalid formula: reason=${reason}`,
      `table.formula.invalid.${reason}`,
      values,
    );
    this.code = CODE_BY_REASON[reason];
  }
}
