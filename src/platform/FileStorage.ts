/**
 * A path relative to one of the app's two private directories. `documents` is
 * permanent; the operating system may empty `cache`. Store these paths rather
 * than URIs, because the absolute location changes between iOS app updates.
 */
export type FilePath = `${'documents' | 'cache'}/${string}`;

/** Methods that read a file reject with `FileNotFoundError` when it is missing. */
export interface FileStorage {
  readFile(path: FilePath): Promise<Uint8Array>;
  /** Returns fewer than `length` bytes when the range passes the end of the file. */
  readRange(
    path: FilePath,
    offset: number,
    length: number,
  ): Promise<Uint8Array>;
  /** Replaces the file's content. Creates the file and its directories if needed. */
  writeFile(path: FilePath, bytes: Uint8Array): Promise<void>;
  /** Creates the file and its directories if needed. */
  appendFile(path: FilePath, bytes: Uint8Array): Promise<void>;
  /** Replaces `targetPath`, and creates its directories if needed. */
  moveFile(sourcePath: FilePath, targetPath: FilePath): Promise<void>;
  hasFile(path: FilePath): Promise<boolean>;
  /** Returns the size in bytes. */
  getFileSize(path: FilePath): Promise<number>;
  /** Returns a URI for an `Image` source. It is valid until the app restarts. */
  getFileUri(path: FilePath): Promise<string>;
  /** Does nothing when the file is missing. */
  deleteFile(path: FilePath): Promise<void>;
  /** Returns the sorted names of the files directly inside `directoryPath`. */
  listFileNames(directoryPath: FilePath): Promise<string[]>;
}

export class FileNotFoundError extends Error {
  constructor(path: FilePath) {
    super(`File not found: path=${path}`);
    this.name = 'FileNotFoundError';
  }
}

/** Throws when `path` could resolve to a location outside its root directory. */
export function validateFilePath(path: string): void {
  if (path.split('/').some(segment => ['', '.', '..'].includes(segment))) {
    throw new Error(`File path has an empty or relative segment: path=${path}`);
  }
}
