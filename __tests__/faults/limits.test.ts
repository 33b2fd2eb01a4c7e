import { createMemoryDocument } from '../../dev/node/MemoryDocumentPicker';
import { ZipWriter } from '../../src/services/export/ZipWriter';
import { listZipFiles } from '../../src/services/import/zip/listZipFiles';
import { createAutomationContext } from '../support/createAutomationContext';
import { createTestContext } from '../support/createTestContext';
import { createZip } from '../support/importFiles';
import { createTableContext } from '../services/tables/createTableContext';

const MAX_FILE_BYTES = 100 * 1024 * 1024;
const ENTRY_SIZE_OFFSET = 24;

async function createObjectOfSize(byteCount: number) {
  const { createObject } = await createTestContext();
  const emptyObject = await createObject('text', 'Long');
  const text = ' '.repeat(byteCount - JSON.stringify(emptyObject).length);
  return createObject('text', 'Long', { body: { text } });
}

function listZipWithDeclaredSize(size: number) {
  const bytes = Buffer.from(createZip({ 'A.md': 'clay' }));
  bytes.writeUInt32LE(size, bytes.indexOf('PK\x01\x02') + ENTRY_SIZE_OFFSET);
  return listZipFiles(createMemoryDocument('Vault.zip', bytes));
}

async function createStoredZip(entryCount: number, entrySize: number) {
  const chunks = [];
  let length = 0;
  const zip = new ZipWriter({
    getLength: () => length,
    writeBytes: async bytes => {
      chunks.push(bytes);
      length += bytes.length;
    },
  });
  const content = new Uint8Array(entrySize);
  for (let index = 0; index < entryCount; index += 1) {
    await zip.addFile(`${index}.md`, content);
  }
  await zip.finishArchive();
  return createMemoryDocument('Vault.zip', Buffer.concat(chunks));
}

test('accepts an object of 1,000,000 bytes', async () => {
  const object = await createObjectOfSize(1_000_000);

  expect(JSON.stringify(object)).toHaveLength(1_000_000);
});

test('rejects an object of 1,000,001 bytes', async () => {
  await expect(createObjectOfSize(1_000_001)).rejects.toMatchObject({
    messageKey: 'storage.objectTooLarge',
  });
});

test('accepts a table of 200 columns', async () => {
  const columns = Array.from({ length: 200 }, (_, index) => ({
    label: `C${index}`,
  }));
  const rows = [Array(200).fill('clay')];

  const { readCells } = await createTableContext({ columns, rows });

  expect(await readCells()).toEqual(rows);
});

test('runs an automation of 200 steps', async () => {
  const { runSteps } = await createAutomationContext();

  const result = await runSteps(...Array(200).fill(['getCurrentDate']));

  expect(result.steps.map(step => step.status)).toEqual(Array(200).fill('ok'));
});

test('accepts a zip of 100 MB', async () => {
  const { size: headerSize } = await createStoredZip(1, 0);
  const document = await createStoredZip(1, MAX_FILE_BYTES - headerSize);

  expect(await listZipFiles(document)).toHaveLength(1);
});

test('accepts a zip of 50,000 entries', async () => {
  const document = await createStoredZip(50_000, 0);

  expect(await listZipFiles(document)).toHaveLength(50_000);
});

test('accepts a zip that expands to 1 GB', async () => {
  expect(await listZipWithDeclaredSize(2 ** 30)).toHaveLength(1);
});

test('rejects a zip that expands to one byte more than 1 GB', async () => {
  await expect(listZipWithDeclaredSize(2 ** 30 + 1)).rejects.toMatchObject({
    messageKey: 'fileImport.archive.expandedTooLarge',
  });
});

test.each(['Pots.csv', 'Pots.md'])(
  'skips %s over 100 MB without reading it',
  async name => {
    const { importService } = await createTestContext();
    const readRange = jest.fn();

    const plan = await importService.planImport([
      { name, size: MAX_FILE_BYTES + 1, readRange },
    ]);

    expect(plan.skippedFiles[0].messageKey).toMatch(/tooLarge$/i);
    expect(readRange).not.toHaveBeenCalled();
  },
);

test('offers no suggestions for a query of 4,001 characters', async () => {
  const { queryService } = await createTestContext();

  const suggestions = await queryService.listSuggestions({
    text: 'SELECT * WHERE '.padEnd(4001, '('),
    universeId: null,
    cursorOffset: 4001,
  });

  expect(suggestions).toEqual([]);
});
