import type { DirectoryReference } from '../models/directories';
import type { FilePath } from './FileStorage';

export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
  /** In bytes. It may be too low for a file that the provider has not downloaded. */
  size: number;
}

/**
 * A directory outside the app's storage. Paths are relative to it and use `/`.
 * Every method may reject with `DirectoryAccessError` or `DirectoryIoError`.
 */
export interface ExternalDirectory {
  /**
   * Returns the files and directories directly inside `directoryPath`, or inside the root
   * when it is omitted, sorted by name. A missing subdirectory is empty.
   */
  listEntries(directoryPath?: string): Promise<DirectoryEntry[]>;
  /** Returns the names of `listEntries`. */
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
