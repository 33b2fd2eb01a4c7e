import { NoteDriver } from '../support/NoteDriver';
import { openRecentObject } from '../support/objectEditor';
import { expect, test } from '../support/serverFixtures';

test('a note edited offline reaches a second device after reconnecting', async ({
  openDevice,
  realServer,
  uniqueEmail,
}) => {
  const phone = await openDevice(realServer);
  const tablet = await openDevice(realServer);
  await phone.signIn(uniqueEmail);
  await tablet.signIn(uniqueEmail);
  const note = await NoteDriver.openNote(phone.app, 'Buy clay');
  await openRecentObject(tablet.app, 'Draft');
  const tabletText = tablet.page
    .frameLocator('iframe')
    .getByRole('textbox', { name: 'Text' });
  await expect.poll(() => phone.countDirtyRecords()).toBe(0);

  await phone.setOffline(true);
  await expect(phone.page.getByRole('status')).toContainText('Offline.');
  await note.focusEnd();
  await phone.page.keyboard.type(' and glaze');
  await note.expectStoredText('Buy clay and glaze');
  expect(await phone.countDirtyRecords()).toBe(1);
  await expect(tabletText).toHaveText('Buy clay');
  await phone.setOffline(false);

  await expect.poll(() => phone.countDirtyRecords()).toBe(0);
  await expect(tabletText).toHaveText('Buy clay and glaze');
});
