import type { ParseKeys } from 'i18next';

export type MessageValues = Record<string, string | number>;

/**
 * An expected failure that the user can act on. `message` is for developers;
 * `messageKey` names the i18n resource that the user reads.
 */
export class UserFacingError extends Error {
  readonly messageKey: ParseKeys;
  readonly messageValues: MessageValues;

  constructor(
    message: string,
    messageKey: ParseKeys,
    messageValues: MessageValues = {},
  ) {
    super(message);
    this.messageKey = messageKey;
    this.messageValues = messageValues;
  }
}

export interface FreeLimitViolation {
  resource: 'universes' | 'objects';
  /** The total that the rejected write would have produced. */
  requiredCount: number;
  limit: number;
}

export class FreeLimitError extends UserFacingError {
  readonly violation: FreeLimitViolation;

  constructor(violation: FreeLimitViolation) {
    const { resource, requiredCount, limit } = violation;
    super(
      `Free limit exceeded: resource=${resource}, requiredCount=${requiredCount}, limit=${limit}`,
      `storage.freeLimit.${resource}`,
      { requiredCount, limit },
    );
    this.violation = violation;
  }
}

export class RecordNotFoundError extends UserFacingError {
  constructor(kind: string, id: string) {
    super(`Record not found: kind=${kind}, id=${id}`, 'storage.notFound');
  }
}

export class UnsupportedRecordError extends UserFacingError {
  constructor(id: string) {
    super(
      `Record is invalid or has a newer format: id=${id}`,
      'storage.unsupportedRecord',
    );
  }
}
