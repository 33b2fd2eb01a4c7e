import type { ImportFile } from '../ImportPlan';
import { getDirectory } from '../paths';
import { ArchiveError, type Archive } from '../zip/ArchiveError';
import { MAX_ENTRY_COUNT } from '../zip/centralDirectory';
import {
  listZipFiles,
  MAX_ARCHIVE_BYTES,
  MAX_EXPANDED_BYTES,
} from '../zip/listZipFiles';
import { isNotionPartPath } from './notionNames';

function sumSizes(files: readonly ImportFile[]): number {
  return files.reduce((total, file) => total + file.size, 0);
}

async function listPartFiles({
  path,
  size,
  readBytes,
}: ImportFile): Promise<ImportFile[]> {
  const bytes = await readBytes();
  const files = await listZipFiles({
    name: path,
    size,
    readRange: async (offset, length) =>
      bytes.subarray(offset, offset + length),
  });
  // The parts share one directory, because links lead from one part to another.
  return files.map(file => ({ ...file, path: getDirectory(path) + file.path }));
}

/** Replaces the inner zips of a Notion export with their files, one level deep. The limits apply to the total. */
export async function expandNotionParts(
  archive: Pick<Archive, 'name' | 'size'>,
  outerFiles: readonly ImportFile[],
): Promise<ImportFile[]> {
  const parts = outerFiles.filter(file => isNotionPartPath(file.path));
  // The parts stay in memory until the import ends.
  if (sumSizes(parts) > MAX_ARCHIVE_BYTES) {
    throw new ArchiveError(archive, 'tooLarge');
  }
  let files = outerFiles.filter(file => !isNotionPartPath(file.path));
  for (const part of parts) {
    files = files.concat(await listPartFiles(part));
    if (files.length > MAX_ENTRY_COUNT) {
      throw new ArchiveError(archive, 'tooManyEntries');
    }
    if (sumSizes(files) > MAX_EXPANDED_BYTES) {
      throw new ArchiveError(archive, 'expandedTooLarge');
    }
  }
  return files;
}
