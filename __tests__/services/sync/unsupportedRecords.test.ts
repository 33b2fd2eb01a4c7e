import { randomUUID } from 'node:crypto';
import { UnsupportedRecordError } from '../../../src/models/errors';
import { RECORD_DEFINITIONS } from '../../../src/services/sync/recordDefinitions';
import { createSyncContext } from '../../support/createSyncContext';

const NEWER_FORMAT = ['"formatVersion":1', '"formatVersion":2'];

afterEach(() => jest.restoreAllMocks());

/** Another app has renamed the note to "Newer", and replaced `searchText` in its payload. */
async function createUnsupportedContext([
  searchText,
  replacement,
] = NEWER_FORMAT) {
  const context = await createSyncContext();
  const { account, note, phone } = context;
  const findServerNote = () =>
    account.recordStore.listRecords().find(({ id }) => id === note.id);
  const restoreBackup = account.recordStore.createBackup();
  const stored = findServerNote();
  const record = {
    ...stored,
    revisionId: randomUUID(),
    updatedAt: stored.updatedAt + 1,
    payload: stored.payload
      .replace('Draft', 'Newer')
      .replace(searchText, replacement),
  };
  account.syncRecords({ cursor: null, records: [record] });
  await phone.syncNow();
  return { ...context, record, findServerNote, restoreBackup };
}

describe.each([
  ['a newer format', NEWER_FORMAT],
  ['an unknown built-in type', ['"typeId":"note"', '"typeId":"hologram"']],
  ['an invalid attribute', ['"isPinned":false', '"isPinned":7']],
  ['malformed JSON', ['{', '']],
])('a record with %s', (_description, replacement) => {
  test('does not fail the sync', async () => {
    const { phone } = await createUnsupportedContext(replacement);

    expect(phone.syncService.getStatus()).toMatchObject({
      state: 'synced',
      unsupportedCount: 1,
    });
  });

  test('cannot be edited', async () => {
    const { phone, note } = await createUnsupportedContext(replacement);

    await expect(phone.renameObject(note.id, 'Edited')).rejects.toThrow(
      UnsupportedRecordError,
    );
  });
});

test('is pushed again untouched', async () => {
  const { phone, record, findServerNote, restoreBackup } =
    await createUnsupportedContext();

  restoreBackup();
  await phone.syncNow();

  expect(findServerNote()).toEqual(record);
});

test('is deleted with its universe, and keeps its payload', async () => {
  const { phone, universe, record, findServerNote } =
    await createUnsupportedContext();

  await phone.universeService.deleteUniverse(universe.id);
  await phone.syncNow();

  expect(findServerNote()).toMatchObject({
    deletedAt: phone.clock.getTime(),
    payload: record.payload,
  });
});

test('is applied once the app reads its format', async () => {
  const { phone, note } = await createUnsupportedContext();
  jest.replaceProperty(RECORD_DEFINITIONS.object, 'formatVersion', 2);

  await phone.syncService.retryUnsupportedRecords();

  expect(await phone.findTitle(note.id)).toBe('Newer');
  expect(await phone.syncService.isRecordUnsupported(note.id)).toBe(false);
});

test('becomes editable when a readable revision replaces it', async () => {
  const { phone, tablet, note, syncDevices } = await createUnsupportedContext();

  await tablet.renameObject(note.id, 'Readable');
  await syncDevices();

  expect(await phone.syncService.isRecordUnsupported(note.id)).toBe(false);
});
