import {
  createDirectoryContext,
  DIRECTORY,
} from '../../../support/createDirectoryContext';
import { EMAIL } from '../../../support/createSyncContext';

const OTHER_EMAIL = 'noor@example.com';

async function switchAccount(device, email) {
  await device.accountService.signOut();
  await device.signIn(email);
  await device.accountService.confirmAccountSwitch();
}

test('a signed-out device writes nothing', async () => {
  const { phone, files, pushTitle } = await createDirectoryContext();
  await phone.accountService.signOut();

  await pushTitle('Edited');

  expect(files.size).toBe(1);
});

test('another account in the same directory gets none of the data', async () => {
  const { addDevice } = await createDirectoryContext();

  const otherDevice = await addDevice(OTHER_EMAIL);

  expect(await otherDevice.universeService.listUniverses()).toEqual([]);
});

test('a different account does not inherit the directory', async () => {
  const { phone } = await createDirectoryContext();
  await switchAccount(phone, OTHER_EMAIL);

  await phone.syncNow();

  expect(phone.syncService.getStatus().state).toBe('needsDirectory');
});

test('a returning account reads the files that this device wrote', async () => {
  const { phone, note } = await createDirectoryContext();
  await switchAccount(phone, OTHER_EMAIL);
  await switchAccount(phone, EMAIL);

  await phone.syncService.setDirectory(DIRECTORY);
  await phone.syncNow();

  expect(await phone.findTitle(note.id)).toBe('Draft');
});

test('a returning account keeps an erased edit that only the directory holds', async () => {
  const { phone, tablet, pushTitle } = await createDirectoryContext();
  await tablet.syncService.setMode('cloud');
  await tablet.syncNow();
  await pushTitle('Only in the directory');
  await switchAccount(phone, OTHER_EMAIL);
  await switchAccount(phone, EMAIL);
  await phone.syncService.setMode('cloud');
  await phone.syncNow();
  phone.clock.advanceTime(1000);
  await pushTitle('Based on the cloud');

  await phone.syncService.setDirectory(DIRECTORY);
  await phone.syncNow();

  expect(await phone.conflictService.listConflicts()).toMatchObject([
    { title: 'Only in the directory' },
  ]);
});

test('a re-created account still syncs with its other devices', async () => {
  const { phone, tablet, note, pushTitle } = await createDirectoryContext();
  await phone.accountService.deleteAccount();
  await phone.signIn();

  await pushTitle('Edited');
  await tablet.syncNow();

  expect(await tablet.findTitle(note.id)).toBe('Edited');
});

test('changing the directory queues every record again', async () => {
  const { phone } = await createDirectoryContext();

  await phone.syncService.setDirectory({ name: 'Other', handle: 'Other' });

  expect(phone.syncService.getStatus().pendingCount).toBe(2);
});

test('changing the directory discards the page in flight', async () => {
  const { tablet, note, files, pushTitle } = await createDirectoryContext();
  const bytes = files.get(await pushTitle('Edited'));
  jest.spyOn(files, 'get').mockImplementationOnce(async () => {
    await tablet.syncService.setDirectory({ name: 'Other', handle: 'Other' });
    return bytes;
  });

  await tablet.syncNow();

  expect(await tablet.findTitle(note.id)).toBe('Draft');
});

test('records from the directory reach the cloud after a mode switch', async () => {
  const { phone, tablet, note, pushTitle } = await createDirectoryContext();
  await tablet.syncService.setMode('cloud');
  await pushTitle('Edited');

  await phone.syncService.setMode('cloud');
  await phone.syncNow();
  await tablet.syncNow();

  expect(await tablet.findTitle(note.id)).toBe('Edited');
});

test('lost access keeps the edit waiting', async () => {
  const { phone, pushTitle } = await createDirectoryContext();
  phone.platform.externalStorage.hasAccess = false;

  await pushTitle('Edited');

  expect(phone.syncService.getStatus()).toMatchObject({
    state: 'needsDirectory',
    pendingCount: 1,
  });
});

test('syncs without a network', async () => {
  const { phone, pushTitle } = await createDirectoryContext();
  phone.networkStatus.setOnline(false);

  await pushTitle('Edited');

  expect(phone.syncService.getStatus().state).toBe('synced');
});
