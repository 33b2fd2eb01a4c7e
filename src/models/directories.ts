import { z } from 'zod';
import { UserFacingError } from './errors';

export const directoryReferenceSchema = z.object({
  /** The name that the user sees. */
  name: z.string(),
  /** Grants access across restarts, on this device only: a tree URI on Android, a bookmark on iOS. */
  handle: z.string(),
});

export type DirectoryReference = z.infer<typeof directoryReferenceSchema>;

/** The permission was revoked or the directory is missing, so the user must pick it again. */
export class DirectoryAccessError extends UserFacingError {
  constructor(reason: string) {
    super(
      `Directory is not accessible: reason=${reason}`,
      'storage.directory.accessLost',
    );
  }
}

/** A failure that a retry may fix, such as a full disk or an offline provider. */
export class DirectoryIoError extends UserFacingError {
  constructor(reason: string) {
    super(
      `Directory operation failed: reason=${reason}`,
      'storage.directory.ioFailed',
    );
  }
}
