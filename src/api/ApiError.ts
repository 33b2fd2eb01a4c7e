import { AxiosError } from 'axios';
import { UserFacingError } from '../models/errors';
import type { ErrorResponse } from './types';

export type ApiErrorKind =
  | 'offline'
  | 'timeout'
  | 'unauthorized'
  | 'notFound'
  | 'conflict'
  | 'tooLarge'
  | 'rateLimited'
  | 'invalidRequest'
  | 'mailUnavailable'
  | 'server';

const KINDS_BY_STATUS: Partial<Record<number, ApiErrorKind>> = {
  400: 'invalidRequest',
  401: 'unauthorized',
  404: 'notFound',
  408: 'timeout',
  409: 'conflict',
  413: 'tooLarge',
  415: 'invalidRequest',
  422: 'invalidRequest',
  429: 'rateLimited',
};

/** A failed request. It holds neither the token nor the request's content, so it can be logged. */
export class ApiError extends UserFacingError {
  readonly kind: ApiErrorKind;
  /** The `code` of the server's error body, if there was one. */
  readonly code: string | null;

  constructor(kind: ApiErrorKind, code: string | null = null) {
    super(`Request failed: kind=${kind}, code=${code}`, `api.errors.${kind}`);
    this.kind = kind;
    this.code = code;
  }
}

export function isApiError(
  error: unknown,
  ...kinds: ApiErrorKind[]
): error is ApiError {
  return error instanceof ApiError && kinds.includes(error.kind);
}

export function convertToApiError({
  code,
  response,
}: AxiosError<Partial<ErrorResponse> | null>): ApiError {
  if (response === undefined) {
    return new ApiError(code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline');
  }
  const errorCode = response.data?.code;
  const kind =
    errorCode === 'mail_unavailable'
      ? 'mailUnavailable'
      : KINDS_BY_STATUS[response.status];
  return new ApiError(kind ?? 'server', errorCode);
}
