import { concatenateBytes } from '../../src/models/bytes';
import {
  FileNotFoundError,
  validateFilePath,
  type FilePath,
  type FileStorage,
} from '../../src/platform/FileStorage';

type MaybePromise<Value> = Value | Promise<Value>;

/** The subset of `Map` that holds the files. Its methods may be asynchronous. */
export interface FileStore {
  get(path: string): MaybePromise<Uint8Array | undefined>;
  set(path: string, bytes: Uint8Array): unknown;
  delete(path: string): unknown;
  keys(): MaybePromise<Iterable<string>>;
}

/** File storage over a key-value store: a `Map` in Node, IndexedDB in the browser. */
export class KeyValueFileStorage implements FileStorage {
  constructor(
    private readonly store: FileStore,
    private readonly createUri: (path: FilePath, bytes: Uint8Array) => string,
  ) {}

  async readFile(path: FilePath): Promise<Uint8Array> {
    return (await this.getBytes(path)).slice();
  }

  async readRange(
    path: FilePath,
    offset: number,
    length: number,
  ): Promise<Uint8Array> {
    return (await this.getBytes(path)).slice(offset, offset + length);
  }

  async writeFile(path: FilePath, bytes: Uint8Array): Promise<void> {
    validateFilePath(path);
    await this.store.set(path, new Uint8Array(bytes));
  }

  async appendFile(path: FilePath, bytes: Uint8Array): Promise<void> {
    const storedBytes = (await this.findBytes(path)) ?? new Uint8Array();
    await this.store.set(path, concatenateBytes([storedBytes, bytes]));
  }

  async moveFile(sourcePath: FilePath, targetPath: FilePath): Promise<void> {
    await this.writeFile(targetPath, await this.getBytes(sourcePath));
    await this.deleteFile(sourcePath);
  }

  async hasFile(path: FilePath): Promise<boolean> {
    return (await this.findBytes(path)) !== undefined;
  }

  async getFileSize(path: FilePath): Promise<number> {
    return (await this.getBytes(path)).length;
  }

  async getFileUri(path: FilePath): Promise<string> {
    return this.createUri(path, await this.getBytes(path));
  }

  async deleteFile(path: FilePath): Promise<void> {
    validateFilePath(path);
    await this.store.delete(path);
  }

  async listFileNames(directoryPath: FilePath): Promise<string[]> {
    validateFilePath(directoryPath);
    const prefix = `${directoryPath}/`;
    return Array.from(await this.store.keys())
      .filter(path => path.startsWith(prefix))
      .map(path => path.slice(prefix.length))
      .filter(name => !name.includes('/'))
      .sort();
  }

  private async findBytes(path: FilePath): Promise<Uint8Array | undefined> {
    validateFilePath(path);
    return this.store.get(path);
  }

  private async getBytes(path: FilePath): Promise<Uint8Array> {
    const bytes = await this.findBytes(path);
    if (!bytes) {
      throw new FileNotFoundError(path);
    }
    return bytes;
  }
}
