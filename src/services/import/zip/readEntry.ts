import { buf as computeCrc32 } from 'crc-32';
import { Inflate, inflateSync } from 'fflate';
import { ArchiveError, type Archive } from './ArchiveError';
import type { ZipEntry } from './centralDirectory';
import { ZipRecord } from './ZipRecord';

export const STORED_METHOD = 0;
export const DEFLATE_METHOD = 8;

const LOCAL_HEADER_LENGTH = 30;
/** Bounds the output of one step when an entry understates its size. */
const CHUNK_LENGTH = 64 * 1024;

export type ChunkVisitor = (bytes: Uint8Array) => unknown;

function createDecompressor(
  entry: ZipEntry,
  onData: (bytes: Uint8Array) => void,
): (chunk: Uint8Array, isLast: boolean) => void {
  if (entry.compressionMethod === STORED_METHOD) {
    return onData;
  }
  if (entry.compressedSize <= CHUNK_LENGTH) {
    // A stream allocates buffers far larger than a typical note.
    return chunk =>
      onData(inflateSync(chunk, { out: new Uint8Array(entry.size) }));
  }
  const inflater = new Inflate(onData);
  return (chunk, isLast) => inflater.push(chunk, isLast);
}

async function readDataOffset(
  archive: Archive,
  entry: ZipEntry,
): Promise<number> {
  const header = await ZipRecord.readRange(
    archive,
    entry.headerOffset,
    LOCAL_HEADER_LENGTH,
  );
  const nameLength = header.getUint16(26);
  const extrasLength = header.getUint16(28);
  return entry.headerOffset + LOCAL_HEADER_LENGTH + nameLength + extrasLength;
}

/** Awaits `visitChunk` for each expanded piece. The checksum is verified after the last. */
export async function readEntryChunks(
  archive: Archive,
  entry: ZipEntry,
  visitChunk: ChunkVisitor,
): Promise<void> {
  const dataOffset = await readDataOffset(archive, entry);
  const outputChunks: Uint8Array[] = [];
  const pushChunk = createDecompressor(entry, bytes =>
    outputChunks.push(bytes),
  );
  let size = 0;
  let checksum = 0;

  for (let offset = 0; offset < entry.compressedSize; offset += CHUNK_LENGTH) {
    const length = Math.min(CHUNK_LENGTH, entry.compressedSize - offset);
    const { bytes } = await ZipRecord.readRange(
      archive,
      dataOffset + offset,
      length,
    );
    try {
      pushChunk(bytes, offset + length === entry.compressedSize);
    } catch {
      throw new ArchiveError(archive, 'damaged');
    }
    for (const chunk of outputChunks.splice(0)) {
      size += chunk.length;
      if (size > entry.size) {
        throw new ArchiveError(archive, 'damaged');
      }
      checksum = computeCrc32(chunk, checksum);
      await visitChunk(chunk);
    }
  }
  if (size !== entry.size || checksum !== entry.checksum) {
    throw new ArchiveError(archive, 'damaged');
  }
}

export async function readEntry(
  archive: Archive,
  entry: ZipEntry,
): Promise<Uint8Array> {
  const output = new Uint8Array(entry.size);
  let outputLength = 0;
  await readEntryChunks(archive, entry, chunk => {
    output.set(chunk, outputLength);
    outputLength += chunk.length;
  });
  return output;
}
