import { expect, test } from '../support/serverFixtures';

test('a purchase allows a fourth universe', async ({
  openDevice,
  realServer,
  uniqueEmail,
}) => {
  const phone = await openDevice(realServer);
  await phone.signIn(uniqueEmail);
  await phone.app.evaluate(async ({ services }) => {
    for (const name of ['A', 'B', 'C']) {
      await services.universeService.createUniverse(name);
    }
  });

  await phone.getButton('Create universe').tap();
  await phone.getButton('Unlock Asterism').tap();
  await phone.getTextbox('Name').fill('D');
  await phone.getButton('Create').tap();

  await expect(phone.getButton(/0 objects/)).toHaveText([
    /^A/,
    /^B/,
    /^C/,
    /^D/,
  ]);
  await phone.app.openTab('Settings');
  await phone.page.getByText(uniqueEmail).tap();
  await expect(phone.page.getByText('Linked to your account')).toBeVisible();
});
