import { strFromU8, strToU8 } from 'fflate';
import type { DirectoryReference } from '../../models/directories';
import { UserFacingError } from '../../models/errors';
import type { ExternalDirectory } from '../../platform/ExternalStorage';
import type { Platform } from '../../platform/Platform';

export class UnusableDirectoryError extends UserFacingError {
  constructor(reason: string) {
    super(
      `Picked directory is unusable: reason=${reason}`,
      'storage.directory.unusable',
    );
  }
}

async function runWriteTest(
  directory: ExternalDirectory,
  testId: string,
): Promise<void> {
  const fileName = `asterism-test-${testId}.txt`;
  try {
    await directory.writeFile(fileName, strToU8(testId));
    const isListed = (await directory.listNames()).includes(fileName);
    const bytes = await directory.readFile(fileName);
    if (!isListed || bytes === null || strFromU8(bytes) !== testId) {
      throw new Error(`Test file was not stored: fileName=${fileName}`);
    }
  } finally {
    await directory.deleteFile(fileName);
  }
}

/**
 * Opens the picker, then writes, lists, reads and deletes a test file.
 * Resolves to null when the user cancels, and rejects with `UnusableDirectoryError`.
 */
export async function pickWritableDirectory({
  externalStorage,
  idGenerator,
}: Pick<
  Platform,
  'externalStorage' | 'idGenerator'
>): Promise<DirectoryReference | null> {
  try {
    const reference = await externalStorage.pickDirectory();
    if (reference !== null) {
      const directory = externalStorage.openDirectory(reference);
      await runWriteTest(directory, idGenerator.createId());
    }
    return reference;
  } catch (error) {
    throw new UnusableDirectoryError(String(error));
  }
}
