import { strToU8 } from 'fflate';
import { concatenateBytes } from '../../models/bytes';
import type { FilePath, FileStorage } from '../../platform/FileStorage';

const BUFFER_LENGTH = 512 * 1024;

/** Appends to a file through a buffer, so that small writes share one call to the file system. */
export class FileWriter {
  private readonly fileStorage: FileStorage;
  private readonly path: FilePath;
  private readonly chunks: Uint8Array[] = [];
  private length = 0;
  private flushedLength = 0;

  constructor(fileStorage: FileStorage, path: FilePath) {
    this.fileStorage = fileStorage;
    this.path = path;
  }

  /** In bytes, including the buffered ones. */
  getLength(): number {
    return this.length;
  }

  async writeBytes(bytes: Uint8Array): Promise<void> {
    this.chunks.push(bytes);
    this.length += bytes.length;
    if (this.length - this.flushedLength >= BUFFER_LENGTH) {
      await this.flushBuffer();
    }
  }

  writeText(text: string): Promise<void> {
    return this.writeBytes(strToU8(text));
  }

  flushBuffer(): Promise<void> {
    this.flushedLength = this.length;
    return this.fileStorage.appendFile(
      this.path,
      concatenateBytes(this.chunks.splice(0)),
    );
  }
}
