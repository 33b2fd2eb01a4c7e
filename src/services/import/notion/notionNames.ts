import { getFileName, removeExtension } from '../paths';

export const ALL_ROWS_SUFFIX = '_all.csv';

// Notion names a page "Title <id>.md", and a database "Title <id>.csv" (its view) or "Title <id>_all.csv".
const FILE_ID_PATTERN = /(?:^|[ /])([0-9a-f]{32})(?:\.md|(?:_all)?\.csv)$/;
const URL_ID_PATTERN =
  /^https:\/\/(?:[\w-]+\.)?notion\.(?:so|site|com)\/[^?]*([0-9a-f]{32})(?:\?|$)/;
const ID_SUFFIX_PATTERN = / [0-9a-f]{32}(?:_all)?$/;
const EXPORT_NAME_PATTERN = /Export(?:Block)?-[0-9a-f]{8}/;
const PART_PATTERN = /(?:^|[/-])Part-\d+\.zip$/i;

/** Returns the id in the path of an exported file, or in the address of a Notion page. */
export function findNotionId(pathOrUrl: string): string | null {
  return (
    (FILE_ID_PATTERN.exec(pathOrUrl) ?? URL_ID_PATTERN.exec(pathOrUrl))?.[1] ??
    null
  );
}

export function removeNotionId(name: string): string {
  return name.replace(ID_SUFFIX_PATTERN, '');
}

/** Returns the file's name without its extension and Notion id. */
export function getFileTitle(path: string): string {
  return removeNotionId(removeExtension(getFileName(path)));
}

export function isNotionExportName(name: string): boolean {
  return EXPORT_NAME_PATTERN.test(name);
}

/** Notion wraps an export's files in one or more zips inside the downloaded one. */
export function isNotionPartPath(path: string): boolean {
  return (
    PART_PATTERN.test(path) ||
    (path.endsWith('.zip') && isNotionExportName(getFileName(path)))
  );
}
