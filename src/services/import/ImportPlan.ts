import type { UserFacingError } from '../../models/errors';
import type { ImageValue, LinkValue } from '../../models/fields';
import type { InlineLink } from '../../models/inlineLinks';
import type { NewObjectInput } from '../objects/recordFactory';

/** A picked file or a zip entry. */
export interface ImportFile {
  path: string;
  /** The uncompressed size in bytes. */
  size: number;
  readBytes: () => Promise<Uint8Array>;
}

/** Why a file is skipped, or how its import differs from the usual result. */
export interface FileDiagnostic extends Pick<UserFacingError, 'messageKey'> {
  path: string;
  messageValues?: UserFacingError['messageValues'];
}

export type LinkResolver = (link: InlineLink) => LinkValue | ImageValue | null;

export type ImportedContent = Omit<NewObjectInput, 'universeId'>;

export interface PlannedObject {
  /** Links find the object by this path or by one of `aliases`. */
  path: string;
  aliases: string[];
  readContent: (resolveLink: LinkResolver) => Promise<ImportedContent>;
}

/** What an import would create. It holds no file content, so its size depends on the file count alone. */
export interface ImportPlan {
  /** The name of the zip or directory that holds all files. Empty for separate files. */
  suggestedUniverseName: string;
  objects: PlannedObject[];
  images: ImportFile[];
  skippedFiles: FileDiagnostic[];
  warnings: FileDiagnostic[];
}
