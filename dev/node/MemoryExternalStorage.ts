import {
  DirectoryIoError,
  type DirectoryReference,
} from '../../src/models/directories';
import type {
  ExternalDirectory,
  ExternalStorage,
} from '../../src/platform/ExternalStorage';
import type { FileStorage } from '../../src/platform/FileStorage';
import { KeyValueDirectory } from '../shared/KeyValueDirectory';

/** `reject` stores nothing. The others store half of the bytes: `interrupt` then rejects, and `truncate` resolves. */
type WriteFault = 'reject' | 'interrupt' | 'truncate';

export function truncateBytes(bytes: Uint8Array): Uint8Array {
  return bytes.slice(0, Math.floor(bytes.length / 2));
}

export class MemoryExternalStorage implements ExternalStorage {
  /** Keys are `<directory name>/<path>`. Devices that are given one map share their directories. */
  files = new Map<string, Uint8Array>();
  /** Picking a directory grants access again. */
  hasAccess = true;
  writeFault: WriteFault | null = null;
  readonly unreadableKeys = new Set<string>();
  private readonly selections: string[] = [];

  constructor(private readonly fileStorage: FileStorage) {}

  /** With no selection queued, the picker acts as cancelled. */
  enqueueSelection(directoryName: string): void {
    this.selections.push(directoryName);
  }

  async pickDirectory(): Promise<DirectoryReference | null> {
    const name = this.selections.shift();
    if (name === undefined) {
      return null;
    }
    this.hasAccess = true;
    return { name, handle: name };
  }

  openDirectory({ handle }: DirectoryReference): ExternalDirectory {
    return new KeyValueDirectory({
      handle,
      fileStorage: this.fileStorage,
      hasAccess: async () => this.hasAccess,
      store: {
        get: key => this.readBytes(key),
        set: (key, bytes) => this.writeBytes(key, bytes),
        delete: key => this.files.delete(key),
        keys: () => [...this.files.keys()],
      },
    });
  }

  protected async writeBytes(key: string, bytes: Uint8Array): Promise<void> {
    const { writeFault } = this;
    if (writeFault !== 'reject') {
      this.files.set(key, writeFault === null ? bytes : truncateBytes(bytes));
    }
    if (writeFault === 'reject' || writeFault === 'interrupt') {
      throw new DirectoryIoError(`writeFault is ${writeFault}`);
    }
  }

  private readBytes(key: string): Uint8Array | undefined {
    if (this.unreadableKeys.has(key)) {
      throw new DirectoryIoError(`${key} is in unreadableKeys`);
    }
    return this.files.get(key);
  }
}
