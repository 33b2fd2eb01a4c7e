import { i18n } from '../i18n';
import type { ErrorDescription } from '../store/describeError';

function isErrorDescription(error: unknown): error is ErrorDescription {
  return typeof error === 'object' && error !== null && 'messageKey' in error;
}

/** Returns the user's message for a thrown error or for the `error` of a query. */
export function getErrorMessage(error: unknown): string {
  return isErrorDescription(error)
    ? i18n.t(error.messageKey, error.messageValues)
    : i18n.t('shell.unexpectedError');
}
