import {
  errorCodes,
  isErrorWithCode,
  pickDirectory,
} from '@react-native-documents/picker';
import { Platform as OperatingSystem } from 'react-native';
import { v4 as createUuidV4 } from 'uuid';
import {
  DirectoryAccessError,
  DirectoryIoError,
} from '../../models/directories';
import type {
  DirectoryEntry,
  ExternalDirectory,
  ExternalStorage,
} from '../ExternalStorage';
import { validateFilePath, type FilePath } from '../FileStorage';
import { nativeFileStorage, resolvePath } from './nativeFileStorage';
import nativeModule from './specs/NativeExternalDirectory';

const ACCESS_LOST_CODE = 'ACCESS_LOST';

/** On iOS a rejection may be a plain object. */
function throwDirectoryError(error: unknown): never {
  if (!isErrorWithCode(error)) {
    throw error;
  }
  throw error.code === ACCESS_LOST_CODE
    ? new DirectoryAccessError(error.message)
    : new DirectoryIoError(error.message);
}

function ignoreCancellation(error: unknown): null {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED
    ? null
    : throwDirectoryError(error);
}

/** The native module only copies files, so bytes pass through the cache. */
async function runWithTemporaryFile<Result>(
  operation: (temporaryPath: FilePath) => Promise<Result>,
): Promise<Result> {
  const temporaryPath: FilePath = `cache/external-${createUuidV4()}`;
  try {
    return await operation(temporaryPath);
  } finally {
    await nativeFileStorage.deleteFile(temporaryPath);
  }
}

class NativeDirectory implements ExternalDirectory {
  constructor(private readonly handle: string) {}

  async listEntries(directoryPath?: string): Promise<DirectoryEntry[]> {
    if (directoryPath !== undefined) {
      validateFilePath(directoryPath);
    }
    const entries = await nativeModule
      .listEntries(this.handle, directoryPath ?? '')
      .catch(throwDirectoryError);
    // An iCloud file and its placeholder can both exist during a download.
    const entriesByName = new Map(entries.map(entry => [entry.name, entry]));
    return [...entriesByName.values()].sort((first, second) =>
      first.name < second.name ? -1 : 1,
    );
  }

  async listNames(directoryPath?: string): Promise<string[]> {
    return (await this.listEntries(directoryPath)).map(entry => entry.name);
  }

  async readFile(path: string): Promise<Uint8Array | null> {
    validateFilePath(path);
    return runWithTemporaryFile(async temporaryPath => {
      const isFound = await nativeModule
        .readFile(this.handle, path, resolvePath(temporaryPath))
        .catch(throwDirectoryError);
      return isFound ? nativeFileStorage.readFile(temporaryPath) : null;
    });
  }

  writeFile(path: string, bytes: Uint8Array): Promise<void> {
    return runWithTemporaryFile(async temporaryPath => {
      await nativeFileStorage.writeFile(temporaryPath, bytes);
      await this.copyFile(temporaryPath, path);
    });
  }

  async copyFile(sourcePath: FilePath, targetPath: string): Promise<void> {
    validateFilePath(targetPath);
    await nativeModule
      .writeFile(this.handle, targetPath, resolvePath(sourcePath))
      .catch(throwDirectoryError);
  }

  async deleteFile(path: string): Promise<void> {
    validateFilePath(path);
    await nativeModule.deleteFile(this.handle, path).catch(throwDirectoryError);
  }
}

export const nativeExternalStorage: ExternalStorage = {
  async pickDirectory() {
    const response = await pickDirectory({ requestLongTermAccess: true }).catch(
      ignoreCancellation,
    );
    if (response === null) {
      return null;
    }
    if (response.bookmarkStatus === 'error') {
      throw new DirectoryAccessError(response.bookmarkError);
    }
    const handle =
      OperatingSystem.OS === 'android' ? response.uri : response.bookmark;
    const name = await nativeModule
      .getDisplayName(handle)
      .catch(throwDirectoryError);
    return { name, handle };
  },

  openDirectory: ({ handle }) => new NativeDirectory(handle),
};
