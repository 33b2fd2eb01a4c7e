import type { ImportFile } from '../ImportPlan';
import { normalizePath } from '../paths';
import { ArchiveError, type Archive } from './ArchiveError';
import { readCentralDirectory, type ZipEntry } from './centralDirectory';
import { createBufferedArchive } from './createBufferedArchive';
import { DEFLATE_METHOD, readEntry, STORED_METHOD } from './readEntry';

export const MAX_ARCHIVE_BYTES = 100 * 1024 * 1024;
export const MAX_EXPANDED_BYTES = 1024 * 1024 * 1024;

const PARENT_SEGMENT_PATTERN = /(^|\/)\.\.(\/|$)/;

function validateEntries(archive: Archive, entries: readonly ZipEntry[]): void {
  let expandedSize = 0;
  let compressedSize = 0;
  for (const entry of entries) {
    if (PARENT_SEGMENT_PATTERN.test(entry.path)) {
      throw new ArchiveError(archive, 'unsafePath');
    }
    if (entry.isEncrypted) {
      throw new ArchiveError(archive, 'encrypted');
    }
    if (![STORED_METHOD, DEFLATE_METHOD].includes(entry.compressionMethod)) {
      throw new ArchiveError(archive, 'unsupportedCompression');
    }
    expandedSize += entry.size;
    compressedSize += entry.compressedSize;
  }
  if (expandedSize > MAX_EXPANDED_BYTES) {
    throw new ArchiveError(archive, 'expandedTooLarge');
  }
  if (compressedSize > archive.size) {
    throw new ArchiveError(archive, 'damaged');
  }
}

/** Checks the archive against the limits. Each file is expanded only when it is read. */
export async function listZipFiles(archive: Archive): Promise<ImportFile[]> {
  if (archive.size > MAX_ARCHIVE_BYTES) {
    throw new ArchiveError(archive, 'tooLarge');
  }
  const entries = await readCentralDirectory(archive);
  validateEntries(archive, entries);
  const bufferedArchive = createBufferedArchive(archive);
  return entries
    .filter(entry => !entry.path.endsWith('/'))
    .map(entry => ({
      path: normalizePath(entry.path),
      size: entry.size,
      readBytes: () => readEntry(bufferedArchive, entry),
    }));
}
