import { strToU8 } from 'fflate';
import { concatenateBytes } from '../../models/bytes';
import {
  END_SIGNATURE,
  ENTRY_SIGNATURE,
  ZIP64_EXTRA_ID,
  ZIP64_LOCATOR_SIGNATURE,
  ZIP64_MARKER,
  type ZipEntry,
} from '../import/zip/centralDirectory';

// The records follow section 4.3 of the zip format (PKWARE's APPNOTE.TXT).

const LOCAL_SIGNATURE = 0x04034b50;
const DESCRIPTOR_SIGNATURE = 0x08074b50;
const ZIP64_END_SIGNATURE = 0x06064b50;
/** Excludes the signature and this field. */
const ZIP64_END_SIZE = 44;
const BASE_VERSION = 20;
const ZIP64_VERSION = 45;
/** Unix, version 4.5. Some tools ignore the UTF-8 flag of an entry that claims to be from MS-DOS. */
const CREATOR_VERSION = 0x032d;
/** The Unix mode of a regular file, in the upper 16 bits. */
const FILE_ATTRIBUTES = 0o100644 * 2 ** 16;
const UTF8_FLAG = 0x800;
const DESCRIPTOR_FLAG = 0x8;
const MAX_UINT16 = 0xffff;
/** Midnight on 1 January 1980, the first date of the format. Equal content gives equal bytes. */
const DOS_TIMESTAMP = 0x00210000;

export interface WrittenEntry extends Omit<ZipEntry, 'isEncrypted'> {
  /** The checksum and sizes follow the data, because they were unknown at its start. */
  hasDescriptor: boolean;
}

type IntegerField = [byteCount: 2 | 4 | 8, value: number];

/** Little-endian. A negative value is written in two's complement. */
function packIntegers(...fields: IntegerField[]): Uint8Array {
  const bytes: number[] = [];
  for (const [byteCount, value] of fields) {
    for (let index = 0; index < byteCount; index += 1) {
      bytes.push(Math.floor(value / 256 ** index) % 256);
    }
  }
  return new Uint8Array(bytes);
}

function listZip64Values({
  size,
  compressedSize,
  headerOffset,
}: WrittenEntry): number[] {
  return [size, compressedSize, headerOffset].filter(
    value => value >= ZIP64_MARKER,
  );
}

/** The fields that the local header and the directory's header share. */
function listEntryFields(
  entry: WrittenEntry,
  name: Uint8Array,
  extrasLength: number,
): IntegerField[] {
  return [
    [2, listZip64Values(entry).length > 0 ? ZIP64_VERSION : BASE_VERSION],
    [2, UTF8_FLAG + (entry.hasDescriptor ? DESCRIPTOR_FLAG : 0)],
    [2, entry.compressionMethod],
    [4, DOS_TIMESTAMP],
    [4, entry.checksum],
    [4, Math.min(entry.compressedSize, ZIP64_MARKER)],
    [4, Math.min(entry.size, ZIP64_MARKER)],
    [2, name.length],
    [2, extrasLength],
  ];
}

export function encodeLocalHeader(entry: WrittenEntry): Uint8Array {
  const name = strToU8(entry.path);
  return concatenateBytes([
    packIntegers([4, LOCAL_SIGNATURE], ...listEntryFields(entry, name, 0)),
    name,
  ]);
}

export function encodeDescriptor({
  checksum,
  compressedSize,
  size,
}: WrittenEntry): Uint8Array {
  const byteCount = Math.max(size, compressedSize) >= ZIP64_MARKER ? 8 : 4;
  return packIntegers(
    [4, DESCRIPTOR_SIGNATURE],
    [4, checksum],
    [byteCount, compressedSize],
    [byteCount, size],
  );
}

export function encodeDirectoryHeader(entry: WrittenEntry): Uint8Array {
  const name = strToU8(entry.path);
  const zip64Fields = listZip64Values(entry).map(
    (value): IntegerField => [8, value],
  );
  const extras =
    zip64Fields.length === 0
      ? new Uint8Array()
      : packIntegers(
          [2, ZIP64_EXTRA_ID],
          [2, zip64Fields.length * 8],
          ...zip64Fields,
        );
  const header = packIntegers(
    [4, ENTRY_SIGNATURE],
    [2, CREATOR_VERSION],
    ...listEntryFields(entry, name, extras.length),
    [2, 0], // Comment length
    [2, 0], // Disk number
    [2, 0], // Internal attributes
    [4, FILE_ATTRIBUTES],
    [4, Math.min(entry.headerOffset, ZIP64_MARKER)],
  );
  return concatenateBytes([header, name, extras]);
}

/** `offset` and `length` locate the central directory. */
export function encodeEndRecords(
  entryCount: number,
  offset: number,
  length: number,
): Uint8Array {
  const zip64Fields: IntegerField[] = [
    [4, ZIP64_END_SIGNATURE],
    [8, ZIP64_END_SIZE],
    [2, CREATOR_VERSION],
    [2, ZIP64_VERSION],
    [8, 0], // Two disk numbers
    [8, entryCount],
    [8, entryCount],
    [8, length],
    [8, offset],
    [4, ZIP64_LOCATOR_SIGNATURE],
    [4, 0], // Disk number
    [8, offset + length],
    [4, 1], // Disk count
  ];
  const needsZip64 =
    entryCount >= MAX_UINT16 || offset + length >= ZIP64_MARKER;
  return packIntegers(
    ...(needsZip64 ? zip64Fields : []),
    [4, END_SIGNATURE],
    [4, 0], // Two disk numbers
    [2, Math.min(entryCount, MAX_UINT16)],
    [2, Math.min(entryCount, MAX_UINT16)],
    [4, Math.min(length, ZIP64_MARKER)],
    [4, Math.min(offset, ZIP64_MARKER)],
    [2, 0], // Comment length
  );
}
