import { buf as computeCrc32 } from 'crc-32';
import { Deflate, strToU8 } from 'fflate';
import { concatenateBytes } from '../../models/bytes';
import { DEFLATE_METHOD, STORED_METHOD } from '../import/zip/readEntry';
import type { FileWriter } from './FileWriter';
import {
  encodeDescriptor,
  encodeDirectoryHeader,
  encodeEndRecords,
  encodeLocalHeader,
  type WrittenEntry,
} from './zipRecords';

/** The fastest level, because it runs on the JavaScript thread. */
const COMPRESSION_LEVEL = 1;
/** In characters. Each push to the compressor allocates its own output buffer. */
const TEXT_BATCH_LENGTH = 64 * 1024;

type ZipOutput = Pick<FileWriter, 'getLength' | 'writeBytes'>;

/** Writes a zip entry by entry. fflate's writer lacks Zip64, so it ends at 4 GB or 65,535 entries. */
export class ZipWriter {
  private readonly output: ZipOutput;
  private readonly entries: WrittenEntry[] = [];

  constructor(output: ZipOutput) {
    this.output = output;
  }

  /** Stores `bytes` without compression. */
  async addFile(path: string, bytes: Uint8Array): Promise<void> {
    await this.startEntry({
      path,
      compressionMethod: STORED_METHOD,
      hasDescriptor: false,
      checksum: computeCrc32(bytes),
      size: bytes.length,
      compressedSize: bytes.length,
    });
    await this.output.writeBytes(bytes);
  }

  /** Compresses the text that `operation` writes, and resolves to its result. */
  addTextStream<Result>(
    path: string,
    operation: (writeText: (text: string) => Promise<void>) => Promise<Result>,
  ): Promise<Result> {
    return this.addByteStream(path, async writeBytes => {
      let batch = '';

      function writeBatch(): Promise<void> {
        const bytes = strToU8(batch);
        batch = '';
        return writeBytes(bytes);
      }

      const result = await operation(async text => {
        batch += text;
        if (batch.length >= TEXT_BATCH_LENGTH) {
          await writeBatch();
        }
      });
      await writeBatch();
      return result;
    });
  }

  /** Compresses the bytes that `operation` writes, and resolves to its result. */
  async addByteStream<Result>(
    path: string,
    operation: (writeBytes: ZipOutput['writeBytes']) => Promise<Result>,
  ): Promise<Result> {
    const { output } = this;
    const entry = await this.startEntry({
      path,
      compressionMethod: DEFLATE_METHOD,
      hasDescriptor: true,
      checksum: 0,
      size: 0,
      compressedSize: 0,
    });
    const chunks: Uint8Array[] = [];
    const deflater = new Deflate({ level: COMPRESSION_LEVEL }, chunk =>
      chunks.push(chunk),
    );

    function compressBytes(bytes: Uint8Array, isLast: boolean): Promise<void> {
      entry.size += bytes.length;
      entry.checksum = computeCrc32(bytes, entry.checksum);
      deflater.push(bytes, isLast);
      const compressedBytes = concatenateBytes(chunks.splice(0));
      entry.compressedSize += compressedBytes.length;
      return output.writeBytes(compressedBytes);
    }

    const result = await operation(bytes => compressBytes(bytes, false));
    await compressBytes(new Uint8Array(), true);
    await output.writeBytes(encodeDescriptor(entry));
    return result;
  }

  async finishArchive(): Promise<void> {
    const { output, entries } = this;
    const offset = output.getLength();
    for (const entry of entries) {
      await output.writeBytes(encodeDirectoryHeader(entry));
    }
    await output.writeBytes(
      encodeEndRecords(entries.length, offset, output.getLength() - offset),
    );
  }

  private async startEntry(
    attributes: Omit<WrittenEntry, 'headerOffset'>,
  ): Promise<WrittenEntry> {
    const entry = { ...attributes, headerOffset: this.output.getLength() };
    this.entries.push(entry);
    await this.output.writeBytes(encodeLocalHeader(entry));
    return entry;
  }
}
