import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { ArchiveError, type Archive } from './ArchiveError';
import { ZipRecord } from './ZipRecord';

// Field offsets follow section 4.3 of the zip format (PKWARE's APPNOTE.TXT).
// fflate's own readers need the whole archive in memory, or expand it in order.

export const MAX_ENTRY_COUNT = 50_000;

export const END_SIGNATURE = 0x06054b50;
const END_LENGTH = 22;
const MAX_COMMENT_LENGTH = 0xffff;
export const ENTRY_SIGNATURE = 0x02014b50;
const ENTRY_HEADER_LENGTH = 46;
const EXTRA_HEADER_LENGTH = 4;
const UNICODE_PATH_EXTRA_ID = 0x7075;
const UNICODE_PATH_OFFSET = 5;

export const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_LENGTH = 20;
const ZIP64_END_LENGTH = 56;
export const ZIP64_EXTRA_ID = 0x0001;
/** The value of a 32-bit field whose real value is in the Zip64 extra field. */
export const ZIP64_MARKER = 0xffffffff;

export interface ZipEntry {
  /** Has U+FFFD in place of bytes that are not UTF-8. */
  path: string;
  isEncrypted: boolean;
  compressionMethod: number;
  /** CRC-32 as a signed integer. */
  checksum: number;
  size: number;
  compressedSize: number;
  headerOffset: number;
}

interface DirectoryLocation {
  entryCount: number;
  length: number;
  offset: number;
}

async function locateDirectory(archive: Archive): Promise<DirectoryLocation> {
  const tailLength = Math.min(
    archive.size,
    ZIP64_LOCATOR_LENGTH + END_LENGTH + MAX_COMMENT_LENGTH,
  );
  const tail = await ZipRecord.readRange(
    archive,
    archive.size - tailLength,
    tailLength,
  );
  let endOffset = tailLength - END_LENGTH;
  // Without an end record, the read before the first byte rejects the archive.
  while (tail.getUint32(endOffset) !== END_SIGNATURE) {
    endOffset -= 1;
  }

  const locatorOffset = endOffset - ZIP64_LOCATOR_LENGTH;
  if (
    locatorOffset >= 0 &&
    tail.getUint32(locatorOffset) === ZIP64_LOCATOR_SIGNATURE
  ) {
    const end = await ZipRecord.readRange(
      archive,
      tail.getUint64(locatorOffset + 8),
      ZIP64_END_LENGTH,
    );
    return {
      entryCount: end.getUint64(32),
      length: end.getUint64(40),
      offset: end.getUint64(48),
    };
  }
  return {
    entryCount: tail.getUint16(endOffset + 10),
    length: tail.getUint32(endOffset + 12),
    offset: tail.getUint32(endOffset + 16),
  };
}

function findExtraField(extras: ZipRecord, id: number): ZipRecord | null {
  let offset = 0;
  while (offset + EXTRA_HEADER_LENGTH <= extras.bytes.length) {
    const length = extras.getUint16(offset + 2);
    if (extras.getUint16(offset) === id) {
      return extras.getRange(offset + EXTRA_HEADER_LENGTH, length);
    }
    offset += EXTRA_HEADER_LENGTH + length;
  }
  return null;
}

function parseEntry(
  header: ZipRecord,
  name: ZipRecord,
  extras: ZipRecord,
): ZipEntry {
  const unicodePath = findExtraField(extras, UNICODE_PATH_EXTRA_ID);
  const pathBytes =
    unicodePath?.bytes.subarray(UNICODE_PATH_OFFSET) ?? name.bytes;
  const entry: ZipEntry = {
    // Some Windows tools write backslashes as separators.
    path: utf8toStringLoose(pathBytes).replaceAll('\\', '/'),
    // Bit 0 of the general purpose flags.
    isEncrypted: header.getUint16(8) % 2 === 1,
    compressionMethod: header.getUint16(10),
    checksum: header.getInt32(16),
    compressedSize: header.getUint32(20),
    size: header.getUint32(24),
    headerOffset: header.getUint32(42),
  };

  const zip64 = findExtraField(extras, ZIP64_EXTRA_ID);
  let zip64Offset = 0;
  for (const key of ['size', 'compressedSize', 'headerOffset'] as const) {
    if (zip64 !== null && entry[key] === ZIP64_MARKER) {
      entry[key] = zip64.getUint64(zip64Offset);
      zip64Offset += 8;
    }
  }
  return entry;
}

/** Lists the archive's entries without reading their content. */
export async function readCentralDirectory(
  archive: Archive,
  maxEntryCount = MAX_ENTRY_COUNT,
): Promise<ZipEntry[]> {
  const location = await locateDirectory(archive);
  if (location.entryCount > maxEntryCount) {
    throw new ArchiveError(archive, 'tooManyEntries');
  }
  const directory = await ZipRecord.readRange(
    archive,
    location.offset,
    location.length,
  );

  const entries: ZipEntry[] = [];
  let offset = 0;
  while (entries.length < location.entryCount) {
    const header = directory.getRange(offset, ENTRY_HEADER_LENGTH);
    if (header.getUint32(0) !== ENTRY_SIGNATURE) {
      throw new ArchiveError(archive, 'damaged');
    }
    const nameOffset = offset + ENTRY_HEADER_LENGTH;
    const nameLength = header.getUint16(28);
    const extrasLength = header.getUint16(30);
    const commentLength = header.getUint16(32);
    const name = directory.getRange(nameOffset, nameLength);
    const extras = directory.getRange(nameOffset + nameLength, extrasLength);
    entries.push(parseEntry(header, name, extras));
    offset = nameOffset + nameLength + extrasLength + commentLength;
  }
  // An entry count that is too low would omit files without a message.
  if (offset !== location.length) {
    throw new ArchiveError(archive, 'damaged');
  }
  return entries;
}
