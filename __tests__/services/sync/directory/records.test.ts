import { strFromU8, strToU8 } from 'fflate';
import { truncateBytes } from '../../../../dev/node/MemoryExternalStorage';
import { entitlementPreference } from '../../../../src/models/preferences';
import { createDirectoryContext } from '../../../support/createDirectoryContext';

const OTHER_ID = '00000000-0000-4000-8000-000000000009';

/** Adds a changed copy of the file's first record. */
function addRecord(files, key, changes) {
  const content = JSON.parse(strFromU8(files.get(key)));
  content.records.unshift({ ...content.records[0], ...changes });
  files.set(key, strToU8(JSON.stringify(content)));
}

test('an edit reaches the other device', async () => {
  const { tablet, note, pushTitle } = await createDirectoryContext();
  await pushTitle('Glaze 釉薬 🏺');

  await tablet.syncNow();

  expect(await tablet.findTitle(note.id)).toBe('Glaze 釉薬 🏺');
});

test('a run without changes writes no file', async () => {
  const { phone, tablet, files } = await createDirectoryContext();

  await phone.syncNow();
  await tablet.syncNow();

  expect(files.size).toBe(1);
});

test('concurrent edits give both devices one conflict', async () => {
  const { phone, tablet, note, pushTitle } = await createDirectoryContext();
  await tablet.renameObject(note.id, 'Later');
  await pushTitle('Earlier');

  await tablet.syncNow();
  await phone.syncNow();

  expect([
    await phone.conflictService.listConflicts(),
    await tablet.conflictService.listConflicts(),
  ]).toMatchObject([[{ title: 'Earlier' }], [{ title: 'Earlier' }]]);
});

test('a new device reads more than one page', async () => {
  const { phone, note, addDevice } = await createDirectoryContext();
  await phone.preferenceService.setPreference(entitlementPreference, 'full');
  await phone.dataStore.runWrite(transaction =>
    transaction.saveObjects(
      Array.from({ length: 1100 }, () => ({
        ...note,
        ...transaction.createBaseRecord(),
      })),
    ),
  );
  await phone.syncNow();

  const laptop = await addDevice();

  expect(
    await laptop.selectRows('SELECT count(*) AS count FROM objects'),
  ).toEqual([{ count: 1101 }]);
});

test('a file that arrives after a later one is still read', async () => {
  const { phone, tablet, note, files, createNote, pushTitle } =
    await createDirectoryContext();
  const key = await pushTitle('Late');
  await createNote('Second');
  await phone.syncNow();
  const tabletFiles = new Map(files);
  tabletFiles.delete(key);
  tablet.platform.externalStorage.files = tabletFiles;
  await tablet.syncNow();

  tabletFiles.set(key, files.get(key));
  await tablet.syncNow();

  expect(await tablet.findTitle(note.id)).toBe('Late');
});

test('a partly copied file is read once it is complete', async () => {
  const { tablet, note, files, pushTitle } = await createDirectoryContext();
  const key = await pushTitle('Complete');
  const bytes = files.get(key);
  files.set(key, truncateBytes(bytes));
  await tablet.syncNow();

  files.set(key, bytes);
  await tablet.syncNow();

  expect(await tablet.findTitle(note.id)).toBe('Complete');
});

test('an empty directory deletes nothing', async () => {
  const { tablet, note, files } = await createDirectoryContext();
  files.clear();

  await tablet.syncNow();

  expect(await tablet.findTitle(note.id)).toBe('Draft');
});

test.each(['phone', 'tablet'])(
  'the %s writes every record again when a file of the phone is missing',
  async deviceName => {
    const context = await createDirectoryContext();
    context.files.clear();

    await context[deviceName].syncNow();

    const laptop = await context.addDevice();
    expect(await laptop.findTitle(context.note.id)).toBe('Draft');
  },
);

test('file numbers continue in an emptied directory', async () => {
  const { phone, files, getNewestKey } = await createDirectoryContext();
  files.clear();
  await phone.restartApp();

  await phone.syncNow();

  expect(getNewestKey()).toMatch(/\/000000002\.json$/);
});

test.each(['reject', 'interrupt', 'truncate'])(
  'an edit stays waiting after the write fault "%s"',
  async writeFault => {
    const { phone, pushTitle } = await createDirectoryContext();
    phone.platform.externalStorage.writeFault = writeFault;

    await pushTitle('Edited');

    expect(phone.syncService.getStatus()).toMatchObject({
      state: 'failed',
      pendingCount: 1,
    });
  },
);

test('an interrupted write leaves no partial file', async () => {
  const { phone, files, pushTitle } = await createDirectoryContext();
  phone.platform.externalStorage.writeFault = 'interrupt';

  await pushTitle('Edited');

  expect(files.size).toBe(1);
});

test('an unreadable file blocks no other file', async () => {
  const { tablet, note, pushTitle } = await createDirectoryContext();
  await pushTitle('Readable');
  tablet.platform.externalStorage.unreadableKeys.add(await pushTitle('Newer'));

  await tablet.syncNow();

  expect(await tablet.findTitle(note.id)).toBe('Readable');
});

test('an unreadable file fails the run', async () => {
  const { tablet, pushTitle } = await createDirectoryContext();
  await pushTitle('Readable');
  tablet.platform.externalStorage.unreadableKeys.add(await pushTitle('Newer'));

  await tablet.syncNow();

  expect(tablet.syncService.getStatus().state).toBe('failed');
});

test('a conflict copy made by a sync tool is ignored', async () => {
  const { tablet, note, files, pushTitle } = await createDirectoryContext();
  const key = await pushTitle('Edited');
  files.set(key.replace('.json', ' (conflicted copy).json'), files.get(key));
  files.delete(key);

  await tablet.syncNow();

  expect(await tablet.findTitle(note.id)).toBe('Draft');
});

test.each([
  { id: 'not an id' },
  { id: OTHER_ID, versionVector: null },
  { id: OTHER_ID, assetKeys: ['../secret'] },
  { id: OTHER_ID, kind: 'conflict' },
  { id: OTHER_ID, payload: '{' },
])('the record %j blocks no other record', async changes => {
  const { tablet, note, files, pushTitle } = await createDirectoryContext();
  addRecord(files, await pushTitle('Edited'), changes);

  await tablet.syncNow();

  expect(await tablet.findTitle(note.id)).toBe('Edited');
});

test('a record of an unknown kind is kept as unsupported', async () => {
  const { tablet, files, pushTitle } = await createDirectoryContext();
  addRecord(files, await pushTitle('Edited'), { id: OTHER_ID, kind: 'widget' });

  await tablet.syncNow();

  expect(tablet.syncService.getStatus().unsupportedCount).toBe(1);
});
