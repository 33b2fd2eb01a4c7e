import { randomBytes } from 'node:crypto';
import { createMemoryDocument } from '../../../dev/node/MemoryDocumentPicker';
import { listZipFiles } from '../../../src/services/import/zip/listZipFiles';
import { createZip, createZipDocument } from '../../support/importFiles';

const ENTRY_SIGNATURE = 'PK\x01\x02';
const END_SIGNATURE = 'PK\x05\x06';

/** Returns a zip of one file, with a 16-bit field of the record at `signature` replaced. */
function createPatchedZip(
  signature: string,
  fieldOffset: number,
  value: number,
) {
  const bytes = Buffer.from(createZip({ 'A.md': 'clay '.repeat(100) }));
  bytes.writeUInt16LE(value, bytes.indexOf(signature) + fieldOffset);
  return bytes;
}

async function readFirstFile(bytes: string | Uint8Array) {
  const [file] = await listZipFiles(createMemoryDocument('Vault.zip', bytes));
  return file.readBytes();
}

test.each([
  ['no content', 'damaged', ''],
  ['a missing end', 'damaged', createZip({ 'A.md': 'clay' }).slice(0, -30)],
  ['a wrong checksum', 'damaged', createPatchedZip(ENTRY_SIGNATURE, 16, 0)],
  ['an understated size', 'damaged', createPatchedZip(ENTRY_SIGNATURE, 24, 9)],
  [
    'an understated entry count',
    'damaged',
    createPatchedZip(END_SIGNATURE, 10, 0),
  ],
  ['a password', 'encrypted', createPatchedZip(ENTRY_SIGNATURE, 8, 1)],
  [
    'LZMA data',
    'unsupportedCompression',
    createPatchedZip(ENTRY_SIGNATURE, 10, 14),
  ],
  [
    'over 1 GB of content',
    'expandedTooLarge',
    createPatchedZip(ENTRY_SIGNATURE, 26, 0x4000),
  ],
  [
    '50,001 entries',
    'tooManyEntries',
    createPatchedZip(END_SIGNATURE, 10, 50_001),
  ],
  ['a ../ path', 'unsafePath', createZip({ 'a/../../A.md': '' })],
  ['a ..\\ path', 'unsafePath', createZip({ '..\\A.md': '' })],
])('rejects a zip with %s as %s', async (_description, code, bytes) => {
  await expect(readFirstFile(bytes)).rejects.toMatchObject({
    messageKey: `fileImport.archive.${code}`,
  });
});

test('rejects a zip over 100 MB', async () => {
  const document = { ...createZipDocument({}), size: 100 * 1024 * 1024 + 1 };

  await expect(listZipFiles(document)).rejects.toMatchObject({
    messageKey: 'fileImport.archive.tooLarge',
  });
});

test('expands an entry that spans several reads', async () => {
  const content = randomBytes(200_000);

  const bytes = await readFirstFile(createZip({ 'noise.png': content }));

  expect(content.equals(bytes)).toBe(true);
});

test('reads backslashes as path separators', async () => {
  const files = await listZipFiles(createZipDocument({ 'Notes\\A.md': '' }));

  expect(files).toMatchObject([{ path: 'Notes/A.md' }]);
});
