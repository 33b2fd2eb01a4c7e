import { buf as computeCrc32 } from 'crc-32';
import { Inflate, inflateSync } from 'fflate';
import type { ImportFile } from '../ImportPlan';
import { normalizePath } from '../paths';
import { ArchiveError, type Archive } from './ArchiveError';
import { readCentralDirectory, type ZipEntry } from './centralDirectory';
import { createBufferedArchive } from './createBufferedArchive';
import { ZipRecord } from './ZipRecord';

export const MAX_ARCHIVE_BYTES = 100 * 1024 * 1024;
export const MAX_EXPANDED_BYTES = 1024 * 1024 * 1024;

const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
const LOCAL_HEADER_LENGTH = 30;
/** Bounds the output of one step when an entry understates its size. */
const CHUNK_LENGTH = 64 * 1024;
const PARENT_SEGMENT_PATTERN = /(^|\/)\.\.(\/|$)/;

function validateEntries(archive: Archive, entries: readonly ZipEntry[]): void {
  let expandedSize = 0;
  let compressedSize = 0;
  for (const entry of entries) {
    if (PARENT_SEGMENT_PATTERN.test(entry.path)) {
      throw new ArchiveError(archive, 'unsafePath');
    }
    if (entry.isEncrypted) {
      throw new ArchiveError(archive, 'encrypted');
    }
    if (![STORED_METHOD, DEFLATE_METHOD].includes(entry.compressionMethod)) {
      throw new ArchiveError(archive, 'unsupportedCompression');
    }
    expandedSize += entry.size;
    compressedSize += entry.compressedSize;
  }
  if (expandedSize > MAX_EXPANDED_BYTES) {
    throw new ArchiveError(archive, 'expandedTooLarge');
  }
  if (compressedSize > archive.size) {
    throw new ArchiveError(archive, 'damaged');
  }
}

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

async function readEntry(
  archive: Archive,
  entry: ZipEntry,
): Promise<Uint8Array> {
  const header = await ZipRecord.readRange(
    archive,
    entry.headerOffset,
    LOCAL_HEADER_LENGTH,
  );
  const nameLength = header.getUint16(26);
  const extrasLength = header.getUint16(28);
  const dataOffset =
    entry.headerOffset + LOCAL_HEADER_LENGTH + nameLength + extrasLength;

  const output = new Uint8Array(entry.size);
  let outputLength = 0;
  function appendOutput(bytes: Uint8Array): void {
    // Throws a RangeError past the declared size.
    output.set(bytes, outputLength);
    outputLength += bytes.length;
  }
  const pushChunk = createDecompressor(entry, appendOutput);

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
  }
  if (outputLength !== entry.size || computeCrc32(output) !== entry.checksum) {
    throw new ArchiveError(archive, 'damaged');
  }
  return output;
}

/** Checks the archive against the limits. Each file is expanded only when it is read. */
export async function listZipFiles(archive: Archive): Promise<ImportFile[]> {
  if (archive.size > MAX_ARCHIVE_BYTES) {
    throw new ArchiveError(archive, 'tooLarge');
  }
  const entries = await readCentralDirectory(archive);
  validateEntries(archive, entries);
  const bufferedArchive = createBufferedArchive(archive);
  return entries
    .filter(entry => !entry.path.endsWith('/'))
    .map(entry => ({
      path: normalizePath(entry.path),
      size: entry.size,
      readBytes: () => readEntry(bufferedArchive, entry),
    }));
}
