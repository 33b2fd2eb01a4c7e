import { AppDriver } from './support/AppDriver';
import { seedObject } from './support/objectEditor';
import { expect, test } from './support/serverFixtures';

test('makes no network call after sign-in is skipped', async ({
  openDevice,
  memoryServer,
  baseURL,
}) => {
  const phone = await openDevice(memoryServer);
  const { app, page } = phone;
  const urls: string[] = [];
  page.on('request', request => urls.push(request.url()));
  page.on('websocket', socket => urls.push(socket.url()));
  await app.reload();

  await app.skipSignIn();
  await seedObject(app, { typeId: 'text', title: 'Shopping' });
  await phone.setOffline(true);
  await phone.setOffline(false);
  await app.reload();
  await app.openTab('Settings');
  await phone.syncNow();

  const origins = new Set(urls.map(url => new URL(url).origin));
  expect([...origins]).toEqual([baseURL]);
});

test('the e-mailed link signs in from a cold start', async ({
  openDevice,
  realServer,
  uniqueEmail,
}) => {
  const phone = await openDevice(realServer);
  const { link } = await phone.requestCode(uniqueEmail);
  const linkPage = await (await fetch(link)).text();
  const [appLink] = /asterism:\/\/[^"]+/.exec(linkPage)!;

  await AppDriver.launchApp(
    phone.page,
    `/?link=${encodeURIComponent(appLink)}`,
  );

  await phone.expectIndicator('Synced');
});

test('a different account starts without the previous account’s data', async ({
  app,
  device,
  page,
}) => {
  await device.signIn();
  await device.setOffline(true);
  await seedObject(app, { typeId: 'text', title: 'Shopping' });
  await device.signOut();
  await device.getTextbox('E-mail').waitFor();
  await device.setOffline(false);

  await device.submitValidCode('noor@example.com');
  await expect(page.getByText('2 changes haven’t synced')).toBeVisible();
  await device.confirmDialog('Remove data');

  await device.expectIndicator('Synced');
  await expect(page.getByText('Start your first universe')).toBeVisible();
});

test('deleting the account returns a second device to sign-in', async ({
  openDevice,
  realServer,
  uniqueEmail,
}) => {
  const phone = await openDevice(realServer);
  const tablet = await openDevice(realServer);
  await phone.signIn(uniqueEmail);
  await tablet.signIn(uniqueEmail);

  await phone.app.openTab('Settings');
  await phone.getButton(/Delete account/).tap();
  await phone.getTextbox(/to confirm$/).fill(uniqueEmail);
  await phone.confirmDialog('Delete');

  await expect(phone.page.getByText('Sign in to sync')).toBeVisible();
  await expect(tablet.page.getByText('Sign in again')).toBeVisible();
});

test('a universe can be backed up before its account’s data is removed', async ({
  app,
  device,
  page,
}) => {
  await device.signIn();
  await seedObject(app, { typeId: 'text', title: 'Shopping' });
  await device.signOut();
  await device.submitValidCode('noor@example.com');

  await device.getButton('Back up first').tap();
  await page.getByRole('dialog').last().getByRole('radio').tap();
  await device.getButton('Save to a file').tap();

  await expect(page.getByText(/^Saved as .* backup .*\.zip/)).toBeVisible();
});
