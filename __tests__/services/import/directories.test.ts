import { strToU8 } from 'fflate';
import {
  DirectoryAccessError,
  DirectoryIoError,
} from '../../../src/models/directories';
import { OperationCancelledError } from '../../../src/models/operations';
import { createTestContext } from '../../support/createTestContext';
import {
  createZip,
  createZipDocument,
  listStoredObjects,
} from '../../support/importFiles';
import { NOTION_FILES } from '../../support/notionExport';
import { PNG_BYTES } from '../../support/sampleImage';

const VAULT = { name: 'Vault', handle: 'Vault' };

const VAULT_FILES = {
  '.DS_Store': '',
  '.obsidian/app.json': '{}',
  'Attachments/kiln.png': PNG_BYTES,
  'Attachments/old.zip': createZip({ 'Old.md': '' }),
  'Firings/Spring/Bisque.md': 'In the [[Kiln]].',
  'Kiln.md': '![[kiln.png]]',
  'Long.md': 'x'.repeat(2 ** 20 + 1),
  'Orders.csv': 'Item,Price\nClay,12',
};

async function createVault(files) {
  const context = await createTestContext({ entitlement: 'full' });
  const { externalStorage } = context.platform;
  for (const [path, content] of Object.entries(files)) {
    externalStorage.files.set(
      `Vault/${path}`,
      typeof content === 'string' ? strToU8(content) : content,
    );
  }
  return { ...context, externalStorage };
}

function summarizePlan({ objects, tables, images, ...plan }) {
  return {
    ...plan,
    notePaths: objects.map(object => object.path),
    previews: tables.map(table => table.preview),
    imagePaths: images.map(image => image.path),
  };
}

test.each([
  ['a vault', VAULT_FILES],
  ['a Notion export', { 'Part-1.zip': createZip(NOTION_FILES) }],
])('plans the directory of %s like its zip', async (_name, files) => {
  const { importService } = await createVault(files);
  const zipPlan = await importService.planImport([createZipDocument(files)]);

  const plan = await importService.planDirectoryImport(VAULT);

  expect(summarizePlan(plan)).toEqual(summarizePlan(zipPlan));
});

test('links notes across subdirectories', async () => {
  const context = await createVault(VAULT_FILES);
  const plan = await context.importService.planDirectoryImport(VAULT);

  await context.importService.runImport(plan, { newUniverseName: 'Vault' });

  const [bisque, kiln] = await listStoredObjects(context);
  expect(bisque.body.links).toEqual([{ target: 'Kiln', objectId: kiln.id }]);
});

test.each([
  ['tooLarge', [{ name: 'A.mov', isDirectory: false, size: 2 ** 30 + 1 }]],
  [
    'tooManyEntries',
    Array(50_001).fill({ name: 'A.md', isDirectory: false, size: 0 }),
  ],
])('rejects a directory as %s', async (code, entries) => {
  const { importService, externalStorage } = await createVault({});
  externalStorage.openDirectory = () => ({ listEntries: async () => entries });

  const result = importService.planDirectoryImport(VAULT);

  await expect(result).rejects.toMatchObject({
    messageKey: `fileImport.directory.${code}`,
    messageValues: { name: 'Vault' },
  });
});

test('does not count a hidden repository towards the limits', async () => {
  const { importService, externalStorage } = await createVault({});
  const entriesByPath = {
    '': [
      { name: 'Kiln.md', isDirectory: false, size: 0 },
      { name: '.git', isDirectory: true, size: 0 },
    ],
    '.git': [{ name: 'objects', isDirectory: true, size: 0 }],
    '.git/objects': [{ name: 'pack', isDirectory: false, size: 2 ** 31 }],
  };
  externalStorage.openDirectory = () => ({
    listEntries: async (path = '') => entriesByPath[path],
    readFile: async () => new Uint8Array(),
  });

  const plan = await importService.planDirectoryImport(VAULT);

  expect(plan.objects).toMatchObject([{ path: 'Kiln.md' }]);
});

test('can be cancelled while the directory is listed', async () => {
  const { importService } = await createVault({ 'Scans/A.pdf': '' });
  const controller = new AbortController();

  const result = importService.planDirectoryImport(VAULT, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(result).rejects.toThrow(OperationCancelledError);
});

test('rejects a directory with an unreadable note', async () => {
  const { importService, externalStorage } = await createVault(VAULT_FILES);
  externalStorage.unreadableKeys.add('Vault/Kiln.md');

  const result = importService.planDirectoryImport(VAULT);

  await expect(result).rejects.toThrow(DirectoryIoError);
});

test('rejects a directory whose access is lost while its notes are read', async () => {
  const { importService, externalStorage } = await createVault({
    'A.md': '',
    'B.md': '',
  });

  const result = importService.planDirectoryImport(VAULT, {
    onProgress: ({ totalCount }) =>
      (externalStorage.hasAccess = totalCount < 2),
  });

  await expect(result).rejects.toThrow(DirectoryAccessError);
});

test('stores nothing when a file is deleted after the preview', async () => {
  const context = await createVault(VAULT_FILES);
  const plan = await context.importService.planDirectoryImport(VAULT);
  context.externalStorage.files.delete('Vault/Orders.csv');

  const result = context.importService.runImport(plan, {
    newUniverseName: 'Vault',
  });

  await expect(result).rejects.toMatchObject({
    messageKey: 'fileImport.directory.missingFile',
  });
  expect(await listStoredObjects(context)).toEqual([]);
});
