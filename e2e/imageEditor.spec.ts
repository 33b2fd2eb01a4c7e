import type { Page } from '@playwright/test';
import type { AppDriver } from './support/AppDriver';
import { tapButtons } from './support/buttons';
import { pickImage, reopenSample } from './support/containers';
import { openRecentObject, seedObject } from './support/objectEditor';
import { expect, test } from './support/serverFixtures';
import { getCell, seedTable } from './support/table';

async function addImage(app: AppDriver) {
  await seedObject(app, { typeId: 'image', title: 'Fuji' });
  await openRecentObject(app, 'Fuji');
  await pickImage(app.page, 'Choose photo');
  await app.page.getByText('600 × 400 px').last().waitFor();
}

function getImage(page: Page) {
  return page.getByTestId('viewport').locator('img');
}

async function getImageFrame(page: Page) {
  const { x, width } = (await getImage(page).boundingBox())!;
  return { x: Math.round(x), width: Math.round(width) };
}

test('a cropped image survives a reload', async ({ app, page, touch }) => {
  await addImage(app);

  await tapButtons(page, 'Crop', 'Square');
  await touch.swipe(page.getByTestId('crop-frame'), { x: 40, y: 400 });
  await tapButtons(page, /^Choose$/);

  await expect(getImage(page)).toHaveJSProperty('naturalWidth', 400);
  await reopenSample(app, 'Studio', 'Fuji');
  await expect(getImage(page)).toHaveJSProperty('naturalWidth', 400);
});

test('a zoomed image pans no further than its edge', async ({
  app,
  page,
  touch,
}) => {
  await addImage(app);
  await expect.poll(() => getImageFrame(page)).toEqual({ x: 0, width: 390 });

  await touch.pinch(page.getByTestId('viewport'), 2);
  await touch.swipe({ x: 20, y: 400 }, { x: 370, y: 400 });

  const frame = await getImageFrame(page);
  expect(frame.width).toBeGreaterThan(600);
  expect(frame.x).toBe(0);
});

test('an image in a table cell survives a reload', async ({ app, page }) => {
  await seedTable(
    app,
    [['Fuji', null]],
    [{ label: 'Name' }, { label: 'Photo', kind: 'image' }],
  );
  await openRecentObject(app, 'Invoices');

  await getCell(page, 'Photo', 1).tap();
  await tapButtons(page, 'Edit Photo');
  await pickImage(page, 'Choose photo');

  await page.getByRole('button', { name: 'Replace' }).waitFor();
  await reopenSample(app, 'Studio', 'Invoices');
  await expect(page.locator('img')).toHaveJSProperty('naturalWidth', 600);
});

test('an image added on one device shows on a second', async ({
  openDevice,
  realServer,
  uniqueEmail,
}) => {
  const phone = await openDevice(realServer);
  const tablet = await openDevice(realServer);
  await phone.signIn(uniqueEmail);
  await tablet.signIn(uniqueEmail);

  await addImage(phone.app);

  await openRecentObject(tablet.app, 'Fuji');
  await expect(getImage(tablet.page)).toHaveJSProperty('naturalWidth', 600);
});
