import { UserFacingError } from '../../../models/errors';
import type { PickedDocument } from '../../../platform/DocumentPicker';
import { getFileName } from '../paths';

export type Archive = Pick<PickedDocument, 'name' | 'size' | 'readRange'>;

type ArchiveErrorCode =
  | 'damaged'
  | 'encrypted'
  | 'expandedTooLarge'
  | 'tooLarge'
  | 'tooManyEntries'
  | 'unsafePath'
  | 'unsupportedCompression';

/** Rejects the whole zip, unlike an error that skips one file. */
export class ArchiveError extends UserFacingError {
  constructor(archive: Pick<Archive, 'name' | 'size'>, code: ArchiveErrorCode) {
    super(
      `Zip archive rejected: code=${code}, size=${archive.size}`,
      `fileImport.archive.${code}`,
      { name: getFileName(archive.name) },
    );
  }
}
