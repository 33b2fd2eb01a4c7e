import { createImageFile } from '../support/containers';
import { getPin, waitForMap } from '../support/map';
import { expect, test } from '../support/serverFixtures';
import { UserDriver } from '../support/UserDriver';

/** Opens the only object of a type, from Universe Home. */
async function openObject(user: UserDriver, typeName: string, title: string) {
  await user.tapButtons(`1 ${typeName}`);
  await user.getButton(`New ${typeName}`).waitFor();
  await user.tapButtons(new RegExp(`^${title}`));
  await expect(user.getTextbox('Title')).toHaveValue(title);
}

/** Returns to Universe Home after `openObject`. */
async function closeObject(user: UserDriver, typeName: string) {
  await user.tapButtons('Back');
  await user.getButton(`New ${typeName}`).waitFor();
  await user.tapButtons('Back');
}

async function appendToPlan(user: UserDriver, text: string) {
  await openObject(user, 'note', 'Plan');
  await expect(user.noteText).toHaveText('Day 1:');
  await user.noteText.tap();
  await user.page.keyboard.press('ControlOrMeta+End');
  await user.page.keyboard.insertText(text);
  await expect(user.getButton('Undo')).toBeEnabled();
  await closeObject(user, 'note');
}

test('a trip is planned on two devices, and the losing edit is recovered', async ({
  openDevice,
  realServer,
  uniqueEmail,
}) => {
  const phone = await openDevice(realServer);
  const tablet = await openDevice(realServer);
  const phoneUser = new UserDriver(phone.page);
  const tabletUser = new UserDriver(tablet.page);

  await test.step('start the plan on the tablet', async () => {
    await tablet.signIn(uniqueEmail);
    await tabletUser.createUniverse('Japan');
    await tabletUser.createObject('Note', 'Plan');
    await tabletUser.typeText(tabletUser.noteText, 'Day 1:');
    await tabletUser.tapButtons('Back');
  });

  await test.step('take the plan offline on the phone', async () => {
    await phone.signIn(uniqueEmail);
    await phoneUser.tapButtons(/^Japan/, /^Plan/);
    await expect(phoneUser.noteText).toHaveText('Day 1:');
    await phone.setOffline(true);
    await phoneUser.tapButtons('Back');
  });

  await test.step('put a checklist on an event', async () => {
    await phoneUser.createObject('Event', 'Flight');
    await phoneUser.tapButtons('Add link', 'New object');
    await phoneUser.submitDialog('Checklist');
    await phoneUser.page.getByRole('heading', { name: 'Checklist' }).waitFor();
    await phoneUser.typeText('Title', 'Packing\n');
    await phoneUser.typeText('Item 1', 'Passport');
    await phoneUser.tapButtons('Back');

    await expect(phoneUser.getButton('Packing, reference')).toBeVisible();
    await phoneUser.tapButtons('Back');
  });

  await test.step('pin the hotel on a map', async () => {
    await phoneUser.createObject('Map', 'Route');
    await waitForMap(phone.page);
    await phoneUser.tapButtons('Add pin');
    await phone.page.locator('iframe').tap();
    await phoneUser.tapButtons('Label');
    await phoneUser.typeText('Label', 'Hotel');
    await phoneUser.submitDialog('Save');
    await phoneUser.tapButtons('Back');
  });

  await test.step('add three photos to a grid at once', async () => {
    const file = await createImageFile(phone.page);
    await phoneUser.createObject('Grid', 'Photos');
    const fileChooser = phone.page.waitForEvent('filechooser');
    await phoneUser.tapButtons('Image');
    await (await fileChooser).setFiles([file, file, file]);

    await expect(phoneUser.getButton(/^Image, row/)).toHaveCount(3);
    await phoneUser.tapButtons('Back');
  });

  await test.step('edit the note on both devices', async () => {
    await appendToPlan(phoneUser, ' Nara');
    await appendToPlan(tabletUser, ' Osaka');
  });

  await test.step('reconnect, and restore the edit that lost', async () => {
    await openObject(phoneUser, 'note', 'Plan');
    await phone.setOffline(false);
    await expect(phoneUser.noteText).toHaveText('Day 1: Osaka');
    await phoneUser.tapButtons('Compare versions');
    await phoneUser.submitDialog('Restore');

    await expect(phoneUser.noteText).toHaveText('Day 1: Nara');
  });

  await test.step('find the offline work on the tablet', async () => {
    await openObject(tabletUser, 'note', 'Plan');
    await expect(tabletUser.noteText).toHaveText('Day 1: Nara');
    await closeObject(tabletUser, 'note');

    await openObject(tabletUser, 'map', 'Route');
    await expect(getPin(tablet.page, 'Hotel')).toBeVisible();
    await closeObject(tabletUser, 'map');

    await openObject(tabletUser, 'grid', 'Photos');
    await expect(
      tabletUser.getButton('Image, row 2, column 1').locator('img'),
    ).toHaveJSProperty('naturalWidth', 600);
    await closeObject(tabletUser, 'grid');

    await openObject(tabletUser, 'event', 'Flight');
    await tabletUser.tapButtons('Packing, reference');
    await expect(tabletUser.getTextbox('Item 1')).toHaveValue('Passport');
  });
});
