import type { DirectoryReference } from '../models/directories';
import type { FilePath } from './FileStorage';

/**
 * A directory outside the app's storage. Paths are relative to it and use `/`.
 * Every method may reject with `DirectoryAccessError` or `DirectoryIoError`.
 */
export interface ExternalDirectory {
  /**
   * Returns the sorted names of the files and directories directly inside `directoryPath`,
   * or inside the root when it is omitted. A missing subdirectory is empty.
   */
  listNames(directoryPath?: string): Promise<string[]>;
  /** Resolves to null when the file is missing. */
  readFile(path: string): Promise<Uint8Array | null>;
  /** Replaces the file, and creates its directories if needed. An interrupted write may leave a partial file. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Like `writeFile`, but streams a file of the app's storage without holding it in memory. */
  copyFile(sourcePath: FilePath, targetPath: string): Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile(path: string): Promise<void>;
}

export interface ExternalStorage {
  /** Resolves to null when the user cancels. Rejects with `DirectoryAccessError` when long-term access is denied. */
  pickDirectory(): Promise<DirectoryReference | null>;
  openDirectory(reference: DirectoryReference): ExternalDirectory;
}
