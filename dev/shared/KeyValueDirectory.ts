import { DirectoryAccessError } from '../../src/models/directories';
import type {
  DirectoryEntry,
  ExternalDirectory,
} from '../../src/platform/ExternalStorage';
import {
  validateFilePath,
  type FilePath,
  type FileStorage,
} from '../../src/platform/FileStorage';
import type { FileStore } from './KeyValueFileStorage';

interface KeyValueDirectoryOptions {
  /** The first segment of this directory's keys in `store`. */
  handle: string;
  store: FileStore;
  /** The app's storage, which `copyFile` reads. */
  fileStorage: FileStorage;
  hasAccess(): Promise<boolean>;
}

/** An external directory over a key-value store. */
export class KeyValueDirectory implements ExternalDirectory {
  constructor(private readonly options: KeyValueDirectoryOptions) {}

  async listEntries(directoryPath?: string): Promise<DirectoryEntry[]> {
    const directoryKey = await this.resolveKey(directoryPath);
    const entries: DirectoryEntry[] = [];
    for (const name of await this.listNames(directoryPath)) {
      const bytes = await this.options.store.get(`${directoryKey}/${name}`);
      entries.push({ name, isDirectory: !bytes, size: bytes?.length ?? 0 });
    }
    return entries;
  }

  async listNames(directoryPath?: string): Promise<string[]> {
    const prefix = `${await this.resolveKey(directoryPath)}/`;
    const names = Array.from(await this.options.store.keys())
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length).split('/')[0]);
    return [...new Set(names)].sort();
  }

  async readFile(path: string): Promise<Uint8Array | null> {
    const bytes = await this.options.store.get(await this.resolveKey(path));
    return bytes?.slice() ?? null;
  }

  async writeFile(path: string, bytes: Uint8Array): Promise<void> {
    await this.options.store.set(
      await this.resolveKey(path),
      new Uint8Array(bytes),
    );
  }

  async copyFile(sourcePath: FilePath, targetPath: string): Promise<void> {
    const bytes = await this.options.fileStorage.readFile(sourcePath);
    await this.writeFile(targetPath, bytes);
  }

  async deleteFile(path: string): Promise<void> {
    await this.options.store.delete(await this.resolveKey(path));
  }

  private async resolveKey(path?: string): Promise<string> {
    const { handle, hasAccess } = this.options;
    if (!(await hasAccess())) {
      throw new DirectoryAccessError('access was revoked');
    }
    const key = path === undefined ? handle : `${handle}/${path}`;
    validateFilePath(key);
    return key;
  }
}
