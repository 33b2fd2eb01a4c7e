import {
  pickDirectory,
  revokeDirectoryAccess,
  selectDirectoryMode,
  shareDirectories,
} from './support/directories';
import { openRecentObject, seedObject } from './support/objectEditor';
import { expect, test } from './support/serverFixtures';

test('an object reaches a second device while the server is unreachable', async ({
  device,
  openDevice,
  memoryServer,
}) => {
  const files = new Map<string, Uint8Array>();
  const tablet = await openDevice(memoryServer);
  for (const driver of [device, tablet]) {
    await shareDirectories(driver.page, files);
    await driver.signIn();
    await selectDirectoryMode(driver.app);
    await driver.getButton(/Documents Change/).waitFor();
  }
  memoryServer.setSwitches({ isOffline: true });

  await seedObject(device.app, {
    typeId: 'text',
    title: 'Supplies',
    body: { text: 'Clay' },
  });
  await device.syncNow();
  await tablet.app.reload();

  await openRecentObject(tablet.app, 'Supplies');
  await expect(tablet.getTextbox('Text')).toHaveValue('Clay');
});

test('the indicator leads to Choose folder when access is lost', async ({
  app,
  device,
}) => {
  await device.signIn();
  await selectDirectoryMode(app);
  await device.getButton(/Documents Change/).waitFor();
  await app.openTab('Universes');

  await revokeDirectoryAccess(app);
  await device.getButton('Sync status: Folder needed').tap();
  await device.getButton('Choose folder').tap();
  await pickDirectory(app.page);

  await app.openTab('Universes');
  await device.expectIndicator('Synced');
});
