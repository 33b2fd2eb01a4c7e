import { openRecentObject, seedObject } from './support/objectEditor';
import { expect, test } from './support/serverFixtures';

test('an edit that lost a conflict is restored on both devices', async ({
  openDevice,
  realServer,
  uniqueEmail,
}) => {
  const phone = await openDevice(realServer);
  const tablet = await openDevice(realServer);
  await seedObject(phone.app, { typeId: 'text', title: 'Shopping' });
  await phone.signIn(uniqueEmail);
  await tablet.signIn(uniqueEmail);
  await phone.setOffline(true);
  await openRecentObject(phone.app, 'Shopping');
  await phone.getTextbox('Text').fill('lentils');
  await phone.getButton('Back').tap();
  await expect.poll(() => phone.countDirtyRecords()).toBe(1);
  await openRecentObject(tablet.app, 'Shopping');
  await tablet.getTextbox('Text').fill('rice');
  await tablet.syncNow();
  await phone.setOffline(false);

  await phone.app.openTab('Settings');
  await phone.getButton(/Conflicts 1 new/).tap();
  await phone.getButton(/Shopping This device/).tap();
  await expect(phone.page.getByRole('dialog')).toContainText(
    /This version\s*lentils\s*Current version\s*rice/,
  );
  await phone.getButton('Restore').tap();

  await expect(phone.getTextbox('Text')).toHaveValue('lentils');
  await expect(tablet.getTextbox('Text')).toHaveValue('lentils');
});
