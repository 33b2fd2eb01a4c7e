import { ArchiveError, type Archive } from './ArchiveError';

/** Little-endian bytes of an archive. A read outside them rejects the archive as damaged. */
export class ZipRecord {
  readonly bytes: Uint8Array;
  private readonly archive: Archive;
  private readonly view: DataView;

  private constructor(archive: Archive, bytes: Uint8Array) {
    this.archive = archive;
    this.bytes = bytes;
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  }

  static async readRange(
    archive: Archive,
    offset: number,
    length: number,
  ): Promise<ZipRecord> {
    if (offset + length > archive.size) {
      throw new ArchiveError(archive, 'damaged');
    }
    return new ZipRecord(archive, await archive.readRange(offset, length));
  }

  getRange(offset: number, length: number): ZipRecord {
    this.assertRange(offset, length);
    return new ZipRecord(
      this.archive,
      this.bytes.subarray(offset, offset + length),
    );
  }

  getUint16(offset: number): number {
    this.assertRange(offset, 2);
    return this.view.getUint16(offset, true);
  }

  getInt32(offset: number): number {
    this.assertRange(offset, 4);
    return this.view.getInt32(offset, true);
  }

  getUint32(offset: number): number {
    this.assertRange(offset, 4);
    return this.view.getUint32(offset, true);
  }

  getUint64(offset: number): number {
    return this.getUint32(offset) + this.getUint32(offset + 4) * 2 ** 32;
  }

  private assertRange(offset: number, length: number): void {
    if (offset < 0 || offset + length > this.bytes.length) {
      throw new ArchiveError(this.archive, 'damaged');
    }
  }
}
