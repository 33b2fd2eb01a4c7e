import { MILLISECONDS_PER_DAY } from '../../../src/models/dates';
import { createSyncContext } from '../../support/createSyncContext';

async function deleteForever(device, id) {
  await device.trashService.deleteObjects([id]);
  await device.trashService.purgeEntry({ kind: 'object', id });
}

/** The note is in the Trash of both devices. */
async function createDeletedContext() {
  const context = await createSyncContext();
  await context.phone.trashService.deleteObjects([context.note.id]);
  await context.syncDevices();
  return context;
}

/** The phone's title "Offline edit" has lost to the tablet's permanent deletion. */
async function createPurgedConflictContext() {
  const context = await createSyncContext();
  await context.phone.renameObject(context.note.id, 'Offline edit');
  await deleteForever(context.tablet, context.note.id);
  await context.syncDevices();
  return context;
}

test('a deletion reaches the Trash of the other device', async () => {
  const { tablet } = await createDeletedContext();

  expect(await tablet.trashService.countEntries()).toBe(1);
});

test('deleting forever purges the object on the other device', async () => {
  const { phone, tablet, note, syncDevices } = await createDeletedContext();

  await phone.trashService.purgeEntry({ kind: 'object', id: note.id });
  await syncDevices();

  expect(await tablet.findTitle(note.id)).toBeNull();
});

test('a pulled tombstone removes a live object from the derived tables', async () => {
  const { phone, tablet, note, syncDevices } = await createSyncContext();

  await deleteForever(phone, note.id);
  await syncDevices();

  expect(
    await tablet.selectRows(
      'SELECT 1 FROM type_counts UNION SELECT 1 FROM title_search',
    ),
  ).toEqual([]);
});

test('emptying Trash loses to an earlier restore that had not synced', async () => {
  const { phone, tablet, note, syncDevices } = await createDeletedContext();
  await tablet.trashService.restoreObjects([note.id]);
  phone.clock.advanceTime(MILLISECONDS_PER_DAY);

  await phone.trashService.emptyTrash();
  await syncDevices();

  expect(await phone.objectService.findObject(note.id)).toMatchObject({
    deletedAt: null,
  });
});

test('the 30-day purge waits until the device has synced', async () => {
  const { phone, note } = await createDeletedContext();
  phone.clock.advanceTime(31 * MILLISECONDS_PER_DAY);

  await phone.trashService.purgeExpiredData();

  expect(await phone.findTitle(note.id)).toBe('Draft');
});

test('the 30-day purge pushes nothing', async () => {
  const { phone, note } = await createDeletedContext();
  phone.clock.advanceTime(31 * MILLISECONDS_PER_DAY);
  await phone.syncNow();

  await phone.trashService.purgeExpiredData();

  expect(await phone.findTitle(note.id)).toBeNull();
  expect(await phone.syncService.countUnsyncedChanges()).toBe(0);
});

test('an edit that lost to a permanent deletion can be restored', async () => {
  const { phone, tablet, note, syncDevices } =
    await createPurgedConflictContext();
  const [conflict] = await phone.conflictService.listConflicts();

  await phone.conflictService.restoreConflict(conflict.id);
  await syncDevices();

  expect(await tablet.findTitle(note.id)).toBe('Offline edit');
});

test.each([
  [29, 1],
  [30, 0],
])('on day %d a purged object has %d conflicts', async (dayCount, expected) => {
  const { phone } = await createPurgedConflictContext();
  phone.clock.advanceTime(dayCount * MILLISECONDS_PER_DAY);

  await phone.trashService.purgeExpiredData();

  expect(await phone.conflictService.listConflicts()).toHaveLength(expected);
});

test('an object that is revived in a purged universe stays reachable', async () => {
  const { phone, tablet, universe, note, syncDevices } =
    await createSyncContext();
  await phone.universeService.deleteUniverse(universe.id);
  await phone.trashService.emptyTrash();
  await tablet.renameObject(note.id, 'Offline edit');

  await syncDevices();

  expect(await phone.universeService.listUniverses()).toMatchObject([
    { name: 'Recovered', objectCount: 1 },
  ]);
});

test('a purged universe disappears when its objects arrive on a later page', async () => {
  const { account, phone, tablet, universe, syncDevices } =
    await createSyncContext();
  account.recordStore.pageSize = 1;
  await phone.universeService.deleteUniverse(universe.id);
  await phone.trashService.emptyTrash();

  await syncDevices();

  expect(await tablet.selectRows('SELECT id FROM universes')).toEqual([]);
});
