import { strFromU8 } from 'fflate';
import { createFixedParameter } from '../../../src/models/automations/parameters';
import { exportDirectoryPreference } from '../../../src/models/exports';
import { OperationCancelledError } from '../../../src/models/operations';
import { pickWritableDirectory } from '../../../src/services/directories/pickWritableDirectory';
import { createTestContext } from '../../support/createTestContext';
import {
  exportBytes,
  exportObjectText,
  planRestore,
} from '../../support/exportFiles';

function createBackupRequest({ universe }) {
  return {
    subject: { kind: 'universe', universeId: universe.id },
    format: 'backup',
  };
}

test.each([
  ['text', { text: '=1+1' }, `Title,"Text"\r\nA,"'=1+1"\r\n`],
  [
    'checklist',
    { items: [{ id: 'a', text: 'Clay', done: true, order: 0 }] },
    'Item,"Done"\r\nClay,TRUE\r\n',
  ],
  [
    'keyvalue',
    { pairs: [{ id: 'a', key: 'Cone', value: 'ten' }] },
    'Key,"Value"\r\nCone,"ten"\r\n',
  ],
  [
    'timelog',
    { sessions: [{ id: 'a', start: 0, end: 5_400_000 }] },
    'Start,"End","Hours","Text"\r\n1970-01-01T00:00:00.000Z,1970-01-01T01:30:00.000Z,1.5,""\r\n',
  ],
  ['list', { itemIds: [] }, 'Title\r\n'],
])('a %s exports as CSV', async (typeId, body, expected) => {
  const context = await createTestContext();
  const { id } = await context.createObject(typeId, 'A', { body });

  expect(await exportObjectText(context, id, 'csv')).toBe(expected);
});

test('query results have a column for each field of any match', async () => {
  const context = await createTestContext();
  await context.createObject('note', 'A', { fields: { cone: 10 } });
  await context.createObject('record', 'B', { fields: { glaze: 'Ash' } });

  const bytes = await exportBytes(
    context,
    { kind: 'query', text: 'SELECT * ORDER BY title', universeId: null },
    'csv',
  );

  expect(strFromU8(bytes).trim()).toBe(
    'Title,"cone","Type","glaze"\r\nA,10,"Note",\r\nB,,"Record","Ash"',
  );
});

test('a shared backup is named after its universe and the time', async () => {
  const context = await createTestContext();

  await context.exportService.shareExport(createBackupRequest(context));

  expect(context.platform.shareSheet.sharedFiles).toMatchObject([
    {
      fileName: 'Studio backup 2027-03-05 12.00.zip',
      mimeType: 'application/zip',
    },
  ]);
});

test('a backup counts the images that the device lacks', async () => {
  const context = await createTestContext();
  await context.createObject('image', 'Kiln', {
    body: { assetKey: 'missing', width: 1, height: 1 },
  });

  const outcome = await context.exportService.shareExport(
    createBackupRequest(context),
  );

  expect(outcome.missingImageCount).toBe(1);
});

test('saving leaves no temporary file', async () => {
  const context = await createTestContext();

  await context.exportService.saveExport(createBackupRequest(context));

  expect(
    await context.platform.fileStorage.listFileNames('cache/exports'),
  ).toEqual([]);
});

test('a cancelled export is not shared', async () => {
  const context = await createTestContext();
  const controller = new AbortController();

  const result = context.exportService.shareExport(
    createBackupRequest(context),
    { signal: controller.signal, onProgress: () => controller.abort() },
  );

  await expect(result).rejects.toThrow(OperationCancelledError);
  expect(context.platform.shareSheet.sharedFiles).toEqual([]);
});

describe('steps', () => {
  async function runStep(
    { automationService, dataStore, universe },
    kind,
    params = {},
  ) {
    const [{ id }] = await dataStore.runWrite(transaction =>
      transaction.saveAutomations([
        {
          ...transaction.createBaseRecord(),
          universeId: universe.id,
          name: 'Nightly',
          trigger: { kind: 'manual' },
          steps: [{ id: 'a', kind, category: 'files', params }],
          snoozeUntil: null,
        },
      ]),
    );
    return automationService.runAutomation(id, []);
  }

  async function createContextWithDirectory() {
    const context = await createTestContext();
    const { platform, preferenceService } = context;
    platform.externalStorage.enqueueSelection('Backups');
    await preferenceService.setPreference(
      exportDirectoryPreference,
      await pickWritableDirectory(platform),
    );
    return { ...context, files: platform.externalStorage.files };
  }

  test('"Back up universe" writes a backup that can be restored', async () => {
    const context = await createContextWithDirectory();
    await context.createObject('note', 'Glazes');

    await runStep(context, 'backUpUniverse');

    const plan = await planRestore(
      context,
      context.files.get('Backups/Studio backup 2027-03-05 12.00.zip'),
    );
    expect(plan.contents.objectIds.size).toBe(1);
  });

  test('an interrupted backup leaves no partial file', async () => {
    const { exportService, files, platform, universe } =
      await createContextWithDirectory();
    platform.externalStorage.writeFault = 'interrupt';

    const result = exportService.storeExport({
      subject: { kind: 'universe', universeId: universe.id },
      format: 'backup',
    });

    await expect(result).rejects.toThrow('interrupt');
    expect([...files.keys()]).toEqual([]);
  });

  test('"Export universe" never replaces an earlier file', async () => {
    const context = await createContextWithDirectory();
    const params = { fileFormat: createFixedParameter('json') };

    await runStep(context, 'exportUniverse', params);
    await runStep(context, 'exportUniverse', params);

    expect([...context.files.keys()]).toEqual([
      'Backups/Studio 2027-03-05 12.00.json',
      'Backups/Studio 2027-03-05 12.00 (2).json',
    ]);
  });

  test('a step fails with a message while no directory is chosen', async () => {
    const { failure } = await runStep(
      await createTestContext(),
      'backUpUniverse',
    );

    expect(failure.messageKey).toBe('fileExport.directory.missing');
  });
});
