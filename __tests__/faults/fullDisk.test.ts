import {
  rethrowAsStorageError,
  StorageError,
} from '../../src/models/storageErrors';
import { AutomationDraft } from '../../src/services/automations/editing/AutomationDraft';
import { createServices } from '../../src/services/createServices';
import { createAutomationContext } from '../support/createAutomationContext';
import { createFillableDatabase } from '../support/createFillableDatabase';
import { createTestContext } from '../support/createTestContext';
import {
  openSession,
  typeText,
  waitUntilIdle,
} from '../support/editingSessions';
import { createImage } from '../support/exportFiles';
import { PNG_BYTES } from '../support/sampleImage';

const FULL_ERROR = { messageKey: 'storage.device.full' };
const LONG_TEXT = 'clay '.repeat(20_000);

afterEach(() => jest.restoreAllMocks());

/** SQLite itself reports SQLITE_FULL, because the page limit is lowered to the file's size. */
async function typeOnFullDisk() {
  const context = await createTestContext();
  const { id } = await context.createObject('task', 'Shopping');
  const { session } = await openSession(context, { objectId: id });
  await context.selectRows('PRAGMA max_page_count = 1');
  typeText(session, LONG_TEXT);
  await session.flushDraft();
  return { ...context, id, session };
}

async function createFillableContext() {
  const { disk, sqlDriver } = createFillableDatabase();
  return {
    ...(await createAutomationContext({ platform: { sqlDriver } })),
    disk,
  };
}

/** Each file write stores one byte and then fails. */
async function createFullFileContext() {
  const context = await createTestContext();
  const { fileStorage } = context.platform;
  jest
    .spyOn(fileStorage, 'writeFile')
    .mockImplementation(async (path, bytes) => {
      await fileStorage.appendFile(path, bytes.subarray(0, 1));
      throw new StorageError('full');
    });
  return { ...context, fileStorage };
}

test('an editor keeps the typed text and names the cause', async () => {
  const { session } = await typeOnFullDisk();

  expect(await waitUntilIdle(session)).toMatchObject({
    error: FULL_ERROR,
    object: { body: { text: LONG_TEXT } },
  });
});

test('an editor saves the typed text once there is space', async () => {
  const { id, session, selectRows, objectService } = await typeOnFullDisk();
  await selectRows('PRAGMA max_page_count = 100000');

  await session.flushDraft();

  expect((await objectService.findObject(id)).body).toEqual({
    text: LONG_TEXT,
  });
});

test('an automation draft keeps the typed name and names the cause', async () => {
  const { automationService, createWorkflow, disk } =
    await createFillableContext();
  const draft = new AutomationDraft(automationService, {
    content: { ...createWorkflow([]), name: '' },
  });
  disk.remainingWriteCount = 0;

  draft.applyEdit(() => ({ name: 'Morning' }));
  await draft.closeDraft();

  expect(draft.state.getValue()).toMatchObject({
    error: FULL_ERROR,
    content: { name: 'Morning' },
  });
});

test('a run names the step that met the full disk', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { automationService, createAutomation, disk } =
    await createFillableContext();
  const { id } = await createAutomation([
    ['getCurrentDate'],
    ['createObject', { type: 'task', title: 'Glaze' }],
  ]);
  disk.remainingWriteCount = 0;

  const result = await automationService.runAutomation(id);

  expect(result.failure).toMatchObject({ stepNumber: 2, ...FULL_ERROR });
});

test('a run whose log cannot be stored still succeeds', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { automationService, createAutomation, disk } =
    await createFillableContext();
  const { id } = await createAutomation([['getCurrentDate']]);
  disk.remainingWriteCount = 0;

  const result = await automationService.runAutomation(id);

  expect(result.status).toBe('ok');
});

test('the app opens after the system has emptied its cache', async () => {
  const { platform, createObject, disk } = await createFillableContext();
  const { id } = await createObject('task', 'Glaze');
  await platform.fileStorage.deleteFile('cache/sync/checkpoint');
  disk.remainingWriteCount = 0;

  const { objectService } = await createServices(platform);

  expect((await objectService.findObject(id)).title).toBe('Glaze');
});

test('a new image that does not fit leaves no file', async () => {
  const context = await createFullFileContext();

  await expect(createImage(context)).rejects.toMatchObject(FULL_ERROR);

  expect(await context.assetService.listStoredKeys()).toEqual([]);
});

test('a download that does not fit leaves no file', async () => {
  const { assetService, fileStorage } = await createFullFileContext();

  await expect(
    assetService.storeDownloadedAsset('kiln', PNG_BYTES),
  ).rejects.toMatchObject(FULL_ERROR);

  expect(await fileStorage.hasFile('cache/sync/kiln')).toBe(false);
});

test.each([
  ['full', { message: 'write failed: ENOSPC (No space left on device)' }],
  ['full', { message: 'Das Volume ist voll.', code: 'NSCocoaErrorDomain:640' }],
  [
    'full',
    { userInfo: { ExceptionReason: 'writeData: No space left on device' } },
  ],
  ['damaged', { message: 'file is not a database (code 26 SQLITE_NOTADB)' }],
  ['ioFailed', { message: 'disk I/O error' }],
])('reports the reason %s for %j', async (reason, error) => {
  const result = Promise.reject(error).catch(rethrowAsStorageError);

  await expect(result).rejects.toMatchObject({ reason });
});
