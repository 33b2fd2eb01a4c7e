import type { ParseKeys } from 'i18next';
import { UserFacingError } from '../models/errors';

/** The serializable part of an error: the arguments of `t` for its message. */
export type ErrorDescription = Pick<
  UserFacingError,
  'messageKey' | 'messageValues'
>;

/** An unexpected `error` is logged, because the message of `fallbackKey` hides its cause. */
export function describeError(
  error: unknown,
  fallbackKey: ParseKeys = 'shell.unexpectedError',
): ErrorDescription {
  if (error instanceof UserFacingError) {
    return { messageKey: error.messageKey, messageValues: error.messageValues };
  }
  console.error(error);
  return { messageKey: fallbackKey, messageValues: {} };
}
