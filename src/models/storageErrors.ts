import { UserFacingError } from './errors';

/** The native libraries pass on SQLite's and the system's messages, but no common code. */
const PATTERN_BY_REASON = {
  // Cocoa's error 640 is NSFileWriteOutOfSpaceError.
  full: /database or disk is full|no space left on device|ENOSPC|NSCocoaErrorDomain:640/i,
  damaged: /database disk image is malformed|is not a database/,
  ioFailed: /disk I\/O error/,
};

type StorageErrorReason = keyof typeof PATTERN_BY_REASON;

export class StorageError extends UserFacingError {
  readonly reason: StorageErrorReason;

  constructor(reason: StorageErrorReason) {
    super(`Storage failed: reason=${reason}`, `storage.device.${reason}`);
    this.reason = reason;
  }
}

/** Rethrows a failure of the device's storage as `StorageError`, and any other `error` unchanged. */
export function rethrowAsStorageError(error: unknown): never {
  if (error instanceof UserFacingError) {
    throw error;
  }
  // iOS localizes `message`, and reports the cause in `code` or `userInfo`.
  const { message, code, userInfo } = Object(error);
  const details = `${message} ${code} ${userInfo?.ExceptionReason}`;
  const reason = (Object.keys(PATTERN_BY_REASON) as StorageErrorReason[]).find(
    key => PATTERN_BY_REASON[key].test(details),
  );
  throw reason === undefined ? error : new StorageError(reason);
}
