import { strFromU8, unzipSync } from 'fflate';
import { createMemoryDocument } from '../../../dev/node/MemoryDocumentPicker';
import { concatenateBytes } from '../../../src/models/bytes';
import { openBackupFile } from '../../../src/services/backup/backupFile';
import {
  encodeDirectoryHeader,
  encodeEndRecords,
} from '../../../src/services/export/zipRecords';
import { ZipWriter } from '../../../src/services/export/ZipWriter';
import { readCentralDirectory } from '../../../src/services/import/zip/centralDirectory';
import { readEntry } from '../../../src/services/import/zip/readEntry';

/** Returns the bytes from `startOffset`, as if that many had been written before. */
async function writeZip(addEntries, startOffset = 0) {
  const chunks = [];
  let length = startOffset;
  const zip = new ZipWriter({
    getLength: () => length,
    writeBytes: async bytes => {
      chunks.push(bytes);
      length += bytes.length;
    },
  });
  await addEntries(zip);
  await zip.finishArchive();
  return concatenateBytes(chunks);
}

test('another reader expands a streamed entry with a UTF-8 name', async () => {
  const bytes = await writeZip(zip =>
    zip.addTextStream('会议.md', writeText => writeText('Hélène')),
  );

  expect(strFromU8(unzipSync(bytes)['会议.md'])).toBe('Hélène');
});

test('a backup of more than 65,535 entries opens', async () => {
  const [jsonHeader, imageHeader] = ['universe.json', 'images/a.png'].map(
    path =>
      encodeDirectoryHeader({
        path,
        compressionMethod: 0,
        hasDescriptor: false,
        checksum: 0,
        size: 0,
        compressedSize: 0,
        headerOffset: 0,
      }),
  );
  const directory = concatenateBytes(
    [jsonHeader].concat(Array(65_536).fill(imageHeader)),
  );
  const bytes = concatenateBytes([
    directory,
    encodeEndRecords(65_537, 0, directory.length),
  ]);

  const { images } = await openBackupFile(createMemoryDocument('a.zip', bytes));

  expect(images).toHaveLength(65_536);
});

test('an entry beyond 4 GB is read back', async () => {
  const startOffset = 5e9;
  const content = new Uint8Array(70_000).fill(7);
  const bytes = await writeZip(zip => zip.addFile('a', content), startOffset);
  const archive = {
    name: 'a.zip',
    size: startOffset + bytes.length,
    readRange: async (offset, length) =>
      bytes.subarray(offset - startOffset).subarray(0, length),
  };

  const [entry] = await readCentralDirectory(archive);

  expect(await readEntry(archive, entry)).toEqual(content);
});
