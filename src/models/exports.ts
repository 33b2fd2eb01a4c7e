import type { FilePath } from '../platform/FileStorage';
import {
  directoryReferenceSchema,
  type DirectoryReference,
} from './directories';
import type { Preference } from './preferences';

export type ExportSubject =
  | { kind: 'universe'; universeId: string }
  | { kind: 'object'; objectId: string }
  /** A null `universeId` runs the query in all universes. */
  | { kind: 'query'; text: string; universeId: string | null };

/** The formats of each kind of subject. The first is the default. */
export const EXPORT_FORMATS = {
  universe: ['backup', 'json', 'markdownArchive'],
  object: ['markdown', 'csv'],
  query: ['csv'],
} as const;

export type ExportFormat =
  (typeof EXPORT_FORMATS)[ExportSubject['kind']][number];

export const EXPORT_MIME_TYPES = {
  csv: 'text/csv',
  json: 'application/json',
  md: 'text/markdown',
  zip: 'application/zip',
} as const;

export interface ExportDescription {
  /** Any text. The file name is derived from it. */
  title: string;
  extension: keyof typeof EXPORT_MIME_TYPES;
  /** The images that were left out because this device lacks them. */
  missingImageCount: number;
}

export interface ExportedFile extends ExportDescription {
  /** A temporary file. */
  path: FilePath;
}

/** The directory that automations write their backups and exports to. */
export const exportDirectoryPreference: Preference<DirectoryReference | null> =
  {
    key: 'exportDirectory',
    schema: directoryReferenceSchema.nullable(),
    defaultValue: null,
  };
