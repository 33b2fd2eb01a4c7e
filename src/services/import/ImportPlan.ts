import type { UserFacingError } from '../../models/errors';
import type { FieldValue, ImageValue, LinkValue } from '../../models/fields';
import type { InlineLink } from '../../models/inlineLinks';
import type { MarkdownBody } from '../../models/objectTypes/markdownBody';
import type { CsvLocation } from '../csv/CsvError';
import type { CsvChoices, CsvTable } from '../csv/CsvTable';
import type { Delimiter } from '../csv/detectDelimiter';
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
  /** The first of `occurrenceCount` occurrences in a CSV file. */
  location?: CsvLocation;
  occurrenceCount?: number;
}

export type LinkResolver = (link: InlineLink) => LinkValue | ImageValue | null;

export type ImportedContent = Omit<NewObjectInput, 'universeId'>;

export interface ImportedNote extends ImportedContent {
  body: MarkdownBody;
}

export interface PlannedObject {
  /** Links find the object by this path or by one of `aliases`. */
  path: string;
  aliases: string[];
  readContent: (resolveLink: LinkResolver) => Promise<ImportedNote>;
}

export interface TableSource {
  file: ImportFile;
  choices: CsvChoices;
  languageTag: string;
  /** The index of a Notion database's title column. Null for any other file. */
  notionTitleIndex: number | null;
}

export interface TablePreview extends Omit<CsvTable, 'rows'> {
  delimiter: Delimiter;
  /** The lines that can be chosen as the header. */
  leadingLines: CsvLocation[];
  firstRows: FieldValue[][];
  rowCount: number;
}

export interface PlannedTable extends TableSource {
  title: string;
  /** The Notion page of each row. Empty for any other file. */
  rowPages: (PlannedObject | null)[];
  /** The files of a Notion database's linked views. Links to them lead to this table. */
  viewPaths: string[];
  preview: TablePreview;
}

/** What an import would create. It holds only previews, so each file is read again when it is saved. */
export interface ImportPlan {
  /** The name of the zip or directory that holds all files, or of the first table. It may be empty. */
  suggestedUniverseName: string;
  objects: PlannedObject[];
  tables: PlannedTable[];
  images: ImportFile[];
  skippedFiles: FileDiagnostic[];
  warnings: FileDiagnostic[];
}
