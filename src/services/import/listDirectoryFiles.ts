import { UserFacingError } from '../../models/errors';
import type { ExternalDirectory } from '../../platform/ExternalStorage';
import type { ImportFile } from './ImportPlan';
import { expandNotionParts } from './notion/expandNotionParts';
import { getFileName } from './paths';
import type { ProgressTracker } from './ProgressTracker';
import { MAX_ENTRY_COUNT } from './zip/centralDirectory';
import { MAX_EXPANDED_BYTES } from './zip/listZipFiles';

function assertWithinLimits(
  name: string,
  entryCount: number,
  totalSize: number,
): void {
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new UserFacingError(
      `Directory has too many entries: limit=${MAX_ENTRY_COUNT}`,
      'fileImport.directory.tooManyEntries',
      { name },
    );
  }
  if (totalSize > MAX_EXPANDED_BYTES) {
    throw new UserFacingError(
      `Directory is too large: limit=${MAX_EXPANDED_BYTES}`,
      'fileImport.directory.tooLarge',
      { name },
    );
  }
}

async function readListedFile(
  directory: ExternalDirectory,
  path: string,
): Promise<Uint8Array> {
  const bytes = await directory.readFile(path);
  if (bytes === null) {
    throw new UserFacingError(
      'Listed file is missing from its directory',
      'fileImport.directory.missingFile',
    );
  }
  return bytes;
}

/** Lists what the zip of `directory` would hold, within the same limits. Each directory is one step of `tracker`. */
export async function listDirectoryFiles(
  name: string,
  directory: ExternalDirectory,
  tracker: ProgressTracker,
): Promise<ImportFile[]> {
  const files: ImportFile[] = [];
  let directoryCount = 0;
  let totalSize = 0;

  async function visitDirectory(directoryPath?: string): Promise<void> {
    // The preview only names a hidden directory, and `.git` alone can pass the limits.
    const isHidden = getFileName(directoryPath ?? '').startsWith('.');
    const entries = (await directory.listEntries(directoryPath)).filter(
      entry => !(isHidden && entry.isDirectory),
    );
    directoryCount += entries.filter(entry => entry.isDirectory).length;
    tracker.setTotalCount(directoryCount + 1);
    await tracker.completeStep();
    for (const entry of entries) {
      const path = directoryPath
        ? `${directoryPath}/${entry.name}`
        : entry.name;
      if (entry.isDirectory) {
        await visitDirectory(path);
      } else {
        totalSize += entry.size;
        files.push({
          path: `${name}/${path}`,
          size: entry.size,
          readBytes: () => readListedFile(directory, path),
        });
      }
      assertWithinLimits(name, files.length + directoryCount, totalSize);
    }
  }

  tracker.setTotalCount(1);
  await visitDirectory();
  return expandNotionParts({ name, size: totalSize }, files);
}
